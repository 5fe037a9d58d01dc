import type { ReactElement } from 'react';

import {
  appleAuth,
  AppleButton as SystemButton,
} from '@invertase/react-native-apple-authentication';

import type { AppleButtonProps } from './AppleButton.types';

/** The system's Sign in with Apple button. Nothing where there is no such sign-in. */
export default function AppleButton({
  onPress,
  onDarkGround,
  ...looks
}: AppleButtonProps): ReactElement | null {
  if (!appleAuth.isSupported) return null;
  return (
    <SystemButton
      {...looks}
      buttonType={SystemButton.Type.SIGN_IN}
      buttonStyle={
        onDarkGround ? SystemButton.Style.WHITE : SystemButton.Style.BLACK
      }
      onPress={() => onPress()}
    />
  );
}
