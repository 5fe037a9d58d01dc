import { Platform, Pressable } from 'react-native';

import { phone } from '../phone';

export const appleAuth = {
  get isSupported() {
    return Platform.OS === 'ios';
  },
  Operation: { LOGIN: 1 },
  Scope: { EMAIL: 0, FULL_NAME: 1 },
  Error: { CANCELED: '1001' },
  performRequest: jest.fn(async ({ nonce }) => {
    if (!phone.appleAccount)
      throw Object.assign(new Error('canceled'), { code: '1001' });
    const { identityToken, ...fullName } = phone.appleAccount;
    return { identityToken, authorizationCode: 'code', fullName, nonce };
  }),
};

export const AppleButton = Object.assign(
  ({ onPress }) => (
    <Pressable aria-label="Sign in with Apple" onPress={onPress} />
  ),
  { Type: { SIGN_IN: 'SignIn' }, Style: { WHITE: 'White', BLACK: 'Black' } },
);
