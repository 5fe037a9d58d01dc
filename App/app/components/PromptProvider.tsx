import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Alert, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActionSheet } from '@expo/react-native-action-sheet';

import {
  PromptContext,
  type PromptHost,
  type Question,
} from '@app/hooks/overlays';
import useTheme from '@app/hooks/useTheme';

function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
}: Question): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export default function PromptProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const prompts = useMemo<PromptHost>(
    () => ({
      confirm,
      choose: ({ title, message, options }) =>
        new Promise(resolve => {
          Keyboard.dismiss();
          showActionSheetWithOptions(
            {
              title,
              message,
              options: [...options.map(option => option.label), 'Cancel'],
              cancelButtonIndex: options.length,
              destructiveButtonIndex: options.flatMap((option, index) =>
                option.destructive ? [index] : [],
              ),
              // The rest styles the sheet that the library draws on Android.
              useModal: true,
              destructiveColor: colors.danger,
              containerStyle: {
                backgroundColor: colors.raised,
                paddingBottom: bottom,
              },
              textStyle: { color: colors.text },
              titleTextStyle: { color: colors.neutral },
              messageTextStyle: { color: colors.neutral },
            },
            index => resolve(options[index ?? options.length]?.value),
          );
        }),
    }),
    [showActionSheetWithOptions, colors, bottom],
  );
  return <PromptContext value={prompts}>{children}</PromptContext>;
}
