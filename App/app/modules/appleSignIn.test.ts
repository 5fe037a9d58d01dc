import { appleAuth } from '@invertase/react-native-apple-authentication';

import { phone } from '../../test/phone';

import { signInWithApple } from './appleSignIn';

test('gives the token with the nonce that was sent, a new one each time', async () => {
  phone.appleAccount = { identityToken: 'jwt', givenName: 'Test' };
  const first = await signInWithApple();
  const { nonce } = jest.mocked(appleAuth.performRequest).mock.lastCall[0];
  expect(first).toEqual({
    identityToken: 'jwt',
    authorizationCode: 'code',
    name: 'Test',
    nonce,
  });
  expect((await signInWithApple()).nonce).not.toBe(nonce);
});

test('tells cancelling from failing', async () => {
  expect(await signInWithApple()).toBeNull();
  phone.appleAccount = { identityToken: '' };
  await expect(signInWithApple()).rejects.toMatchObject({ reason: 'failed' });
});
