import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastOptions } from '@app/hooks/overlays';
import useTheme from '@app/hooks/useTheme';
import { DARK_THEME, METRICS } from '@app/theme';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props extends ToastOptions {
  message: string;
  onDone: () => void;
}

const TAB_BAR_CLEARANCE = 68;

export default function Toast({
  message,
  tone,
  action,
  onDone,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboard =
    Platform.OS === 'web' ? 0 : (Keyboard.metrics()?.height ?? 0);
  return (
    <View
      style={[
        styles.stage,
        { bottom: Math.max(insets.bottom, keyboard) + TAB_BAR_CLEARANCE },
      ]}
    >
      <View
        role="alert"
        style={[
          styles.toast,
          {
            backgroundColor: colors.toast,
            pointerEvents: action ? 'auto' : 'none',
          },
        ]}
      >
        {tone && (
          <Icon
            name={tone === 'success' ? 'check-circle' : 'alert-circle'}
            size={20}
            color={DARK_THEME.colors[tone]}
          />
        )}
        <AppText
          variant="subhead"
          weight="500"
          style={[styles.message, { color: colors.onSolid }]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => {
              onDone();
              action.onPress();
            }}
          >
            <AppText
              variant="subhead"
              weight="600"
              centered
              style={{ color: colors.toastAction }}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: METRICS.margin,
    right: METRICS.margin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    borderRadius: 22,
    paddingHorizontal: 18,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  message: { flexShrink: 1, paddingVertical: 12 },
});
