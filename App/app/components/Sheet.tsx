import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';

import useConfirm from '@app/hooks/useConfirm';
import useDiscardGuard, { DISCARD_QUESTION } from '@app/hooks/useDiscardGuard';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import ActionButton from './ActionButton';
import AppText from './AppText';
import { InSheetContext } from './sheetContext';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  /** While true, closing asks first. Setting `open` to false never asks. */
  dirty?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content. It lives in a Modal rather than a
 * portal, so its content keeps the screen's contexts and covers modal screens.
 */
export default function Sheet({
  open,
  onClose,
  title,
  dirty,
  children,
}: Props): ReactElement | null {
  const { dark, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const confirm = useConfirm();
  // A browser's Back button reaches the screen under the sheet.
  useDiscardGuard(open && Boolean(dirty));
  if (!open) return null;

  async function requestClose(): Promise<void> {
    if (!dirty || (await confirm(DISCARD_QUESTION))) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={requestClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={insets.top + METRICS.groupGap}
          enablePanDownToClose={!dirty}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          style={[
            styles.sheet,
            {
              marginHorizontal: Math.max(0, (width - METRICS.columnWidth) / 2),
              backgroundColor: colors.ground,
              borderColor: dark ? colors.separator : colors.ground,
            },
          ]}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          >
            <View
              style={[styles.grabber, { backgroundColor: colors.chevron }]}
            />
            <View style={styles.header}>
              <AppText
                role="heading"
                aria-level={2}
                variant="section"
                style={styles.fill}
              >
                {title}
              </AppText>
              <ActionButton
                label="Close"
                icon="close"
                tone="neutral"
                onPress={requestClose}
              />
            </View>
            <InSheetContext value>{children}</InSheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    borderTopWidth: 1,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 6,
    borderRadius: 3,
    opacity: 0.6,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 8,
    marginVertical: 8,
  },
});
