import { appleAuth } from '@invertase/react-native-apple-authentication';
import { v4 as uuid } from 'uuid';

import type { AppleCredential } from './appleSignIn.types';
import { DeviceError } from './DeviceError';

/** Null if the user cancels. Throws a `DeviceError`. */
export async function signInWithApple(
  nonce: string = uuid(),
): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        // In the other order, Apple leaves the name out.
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
        nonce,
      });
    if (!identityToken) throw new Error('Apple returned no identity token');
    const name = [fullName?.givenName, fullName?.familyName]
      .filter(Boolean)
      .join(' ');
    return { identityToken, authorizationCode, nonce, name: name || null };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED)
      return null;
    throw new DeviceError(
      'failed',
      'Apple could not sign you in. Try again, or use your e-mail address.',
      error,
    );
  }
}
