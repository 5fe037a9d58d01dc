import { phone } from '../phone';

export const appleAuth = {
  isSupported: true,
  Operation: { LOGIN: 1 },
  Scope: { EMAIL: 0, FULL_NAME: 1 },
  Error: { CANCELED: '1001' },
  performRequest: jest.fn(async ({ nonce }) => {
    if (!phone.appleAccount)
      throw Object.assign(new Error('canceled'), { code: '1001' });
    const { identityToken, ...fullName } = phone.appleAccount;
    return { identityToken, fullName, nonce };
  }),
};
