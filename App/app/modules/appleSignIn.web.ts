import type { AppleCredential } from './appleSignIn.types';
import { DeviceError } from './DeviceError';

export async function signInWithApple(): Promise<AppleCredential | null> {
  throw new DeviceError(
    'unavailable',
    'Sign in with Apple works in the iPhone app.',
  );
}
