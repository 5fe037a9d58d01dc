import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useTheme from '@app/hooks/useTheme';
import { COLUMN, METRICS } from '@app/theme';

import AppText from './AppText';
import HeaderActions from './HeaderActions';
import Icon from './Icon';
import Touchable from './Touchable';
import type { HeaderProps } from './types';

interface Props extends HeaderProps {
  scrolled: boolean;
  onBack?: () => void;
}

/** The iOS navigation bar, drawn where no native one exists. */
export default function DrawnHeader({
  title,
  largeTitle,
  actions = [],
  dismiss,
  scrolled,
  onBack,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: top,
          backgroundColor: scrolled ? colors.surface : colors.ground,
          borderColor: scrolled ? colors.separator : colors.ground,
        },
      ]}
    >
      <View style={styles.bar}>
        <View style={styles.side}>
          {dismiss && <HeaderActions actions={[dismiss]} />}
          {!dismiss && onBack && (
            <Touchable aria-label="Back" onPress={onBack} style={styles.back}>
              <Icon name="chevron-left" size={34} tone="accent" />
              <AppText tone="accent" style={styles.backLabel}>
                Back
              </AppText>
            </Touchable>
          )}
        </View>
        {(!largeTitle || scrolled) && (
          <AppText
            role="heading"
            aria-hidden={largeTitle}
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={[styles.side, styles.end]}>
          <HeaderActions actions={actions} boldLast={!!dismiss} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: METRICS.hairline },
  bar: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    gap: 4,
    paddingHorizontal: 8,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 'auto', flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -6,
    paddingRight: 8,
  },
  backLabel: { marginLeft: -5 },
  title: { flexShrink: 1 },
});
