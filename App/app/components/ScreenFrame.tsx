import {
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useKeyboardHeight from '@app/hooks/useKeyboardHeight';
import usePending from '@app/hooks/usePending';
import useTheme from '@app/hooks/useTheme';
import { COLUMN, METRICS } from '@app/theme';

import AppText from './AppText';
import Banner from './Banner';
import DrawnHeader from './DrawnHeader';
import Hairline from './Hairline';
import MaterialHeader from './MaterialHeader';
import NativeHeader from './NativeHeader';
import SearchField from './SearchField';
import type { HeaderProps } from './types';

export interface FrameProps extends HeaderProps {
  /** Pull to refresh; the spinner stays until the promise settles. */
  onRefresh?: () => unknown;
  /** Pinned under the header, where it cannot be scrolled out of sight. */
  notice?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
}

interface Body {
  scrollProps: Pick<
    ScrollViewProps,
    | 'contentInsetAdjustmentBehavior'
    | 'automaticallyAdjustKeyboardInsets'
    | 'keyboardShouldPersistTaps'
    | 'keyboardDismissMode'
    | 'refreshControl'
    | 'onScroll'
    | 'scrollEventThrottle'
    | 'tabIndex'
  >;
  /** The part of the header that scrolls away with the content. */
  heading: ReactElement;
  bottomInset: number;
}

interface Props extends FrameProps {
  scrolls: boolean;
  children: (body: Body) => ReactNode;
}

const LARGE_TITLE_HEIGHT = 40;

/** The header, safe areas and keyboard handling that Page and ListPage share. */
export default function ScreenFrame({
  onRefresh,
  notice,
  footer,
  scrolls,
  children,
  ...header
}: Props): ReactElement {
  const { title, search } = header;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const inStack = useNavigationState(state => state.type === 'stack');
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [scrolled, setScrolled] = useState(false);
  const refresh = usePending(onRefresh);

  const native = Platform.OS === 'ios' && inStack;
  const material = Platform.OS === 'android';
  const largeTitle = (header.largeTitle ?? true) && scrolls && !material;
  const onBack = inStack && !isFirst ? () => navigation.goBack() : undefined;
  useLayoutEffect(() => {
    if (!native) navigation.setOptions({ headerShown: false, title });
  }, [navigation, native, title]);

  // A scroll view avoids the iOS keyboard by itself; pinned content does not.
  const pinned = !!footer || !scrolls;
  const keyboard = useKeyboardHeight(pinned);
  const homeBar = tabBarHeight === undefined ? insets.bottom : 0;
  const pinnedInset = Math.max(homeBar, keyboard - (tabBarHeight ?? 0));

  const body = children({
    scrollProps: {
      contentInsetAdjustmentBehavior: 'automatic',
      automaticallyAdjustKeyboardInsets: !pinned,
      keyboardShouldPersistTaps: 'handled',
      keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
      refreshControl:
        onRefresh && Platform.OS !== 'web' ? (
          <RefreshControl
            refreshing={refresh.pending}
            onRefresh={refresh.run}
          />
        ) : undefined,
      // So that a keyboard can scroll a page that has only text.
      tabIndex: Platform.OS === 'web' ? 0 : undefined,
      scrollEventThrottle: 32,
      onScroll: event =>
        setScrolled(
          event.nativeEvent.contentOffset.y >
            (largeTitle ? LARGE_TITLE_HEIGHT : 8),
        ),
    },
    heading: (
      <View style={styles.heading}>
        {!native && largeTitle && (
          <AppText
            role="heading"
            variant="largeTitle"
            maxFontSizeMultiplier={1.5}
            style={styles.largeTitle}
          >
            {title}
          </AppText>
        )}
        {!native && search && <SearchField {...search} />}
        {!!refresh.error && (
          <Banner
            tone="danger"
            message={refresh.error}
            style={styles.refreshError}
          />
        )}
      </View>
    ),
    bottomInset: pinned || Platform.OS === 'ios' ? 0 : homeBar,
  });

  return (
    <KeyboardAvoidingView
      role="main"
      testID={`screen-${name}`}
      behavior={material ? 'padding' : undefined}
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      {native && <NativeHeader {...header} largeTitle={largeTitle} />}
      {material && <MaterialHeader {...header} onBack={onBack} />}
      {!native && !material && (
        <DrawnHeader
          {...header}
          largeTitle={largeTitle}
          scrolled={scrolled}
          onBack={onBack}
        />
      )}
      <View
        style={[
          styles.fill,
          {
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: pinned ? pinnedInset : 0,
          },
        ]}
      >
        {notice && <View style={COLUMN}>{notice}</View>}
        {body}
        {footer && (
          <View>
            <Hairline />
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { ...COLUMN, paddingBottom: METRICS.gap },
  largeTitle: { marginHorizontal: METRICS.margin, marginBottom: 4 },
  refreshError: { marginTop: 8, marginBottom: 0 },
  footer: {
    ...COLUMN,
    gap: 8,
    paddingHorizontal: METRICS.margin,
    paddingVertical: 10,
  },
});
