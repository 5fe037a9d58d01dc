import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ActionSheetProvider } from '@expo/react-native-action-sheet';

import useTheme from '@app/hooks/useTheme';
import type { IconName } from '@app/theme';

import Icon from './Icon';
import PromptProvider from './PromptProvider';
import ToastProvider from './ToastProvider';

const PAPER_SETTINGS = {
  icon: ({
    name,
    size,
    color,
  }: {
    name: string;
    size: number;
    color?: string;
  }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Everything that the shared components need above them. */
export default function InterfaceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { dark, colors } = useTheme();
  const paperTheme = useMemo(() => {
    const base = dark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary: colors.accent,
        background: colors.ground,
        surface: colors.ground,
        onSurface: colors.text,
        onSurfaceVariant: colors.neutral,
        error: colors.danger,
      },
    };
  }, [dark, colors]);
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.ground }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <ActionSheetProvider>
            <PromptProvider>
              <ToastProvider>{children}</ToastProvider>
            </PromptProvider>
          </ActionSheetProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
