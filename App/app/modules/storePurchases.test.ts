import { Platform } from 'react-native';

import { nativeStore } from '../../test/mocks/inAppPurchases';
import { phone } from '../../test/phone';

import { storePurchases } from './storePurchases';

const PRO = { id: 'pro', title: 'PRO', displayPrice: '$1' };
const FLEET = { id: 'fleet', title: 'Fleet', displayPrice: '$2' };

beforeEach(() => {
  phone.storeProducts = [PRO, FLEET];
});
afterEach(() => jest.restoreAllMocks());

test('lists and sells only what the store knows', async () => {
  expect(await storePurchases.products(['pro', 'other'])).toEqual([
    { id: 'pro', title: 'PRO', price: '$1 a month' },
  ]);
  await expect(storePurchases.buy('other', 'me')).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

test.each([
  ['ios', { months: 6 }, '$1 every 6 months'],
  ['android', {}, '$1 a month'],
  [
    'android',
    { months: 3, freeWeeks: 2 },
    'Free for 2 weeks, then $1 every 3 months',
  ],
] as const)('on %s, %j costs %s', async (system, terms, price) => {
  jest.replaceProperty(Platform, 'OS', system);
  phone.storeProducts = [{ ...PRO, ...terms }];
  expect(await storePurchases.products(['pro'])).toMatchObject([{ price }]);
});

test('a downgrade at Apple waits for the next renewal', async () => {
  await storePurchases.buy('fleet', 'me');
  expect(await storePurchases.buy('pro', 'me')).toEqual({ status: 'pending' });
});

test('leaves a purchase unfinished until told, and restores it', async () => {
  const outcome = await storePurchases.buy('pro', 'me');
  expect(outcome).toMatchObject({
    status: 'purchased',
    purchase: { store: 'apple', token: 'token-pro' },
  });
  expect(phone.purchases).toMatchObject([
    { accountToken: 'me', finished: false },
  ]);
  const [restored] = await storePurchases.restore();
  await restored.finish();
  expect(phone.purchases[0].finished).toBe(true);
});

test('tells cancelling, waiting and failing apart', async () => {
  phone.storeAnswer = 'cancel';
  expect(await storePurchases.buy('pro', 'me')).toEqual({
    status: 'cancelled',
  });
  phone.storeAnswer = 'defer';
  expect(await storePurchases.buy('pro', 'me')).toEqual({ status: 'pending' });
  phone.storeAnswer = 'fail';
  await expect(storePurchases.buy('pro', 'me')).rejects.toMatchObject({
    reason: 'failed',
  });
});

test('replaces the current subscription on Google Play', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await storePurchases.buy('pro', 'me');
  await storePurchases.buy('fleet', 'me');
  expect(nativeStore.requestPurchase.mock.lastCall[0].google).toMatchObject({
    obfuscatedAccountId: 'me',
    subscriptionOffers: [{ sku: 'fleet', offerToken: 'offer-fleet' }],
    purchaseToken: 'token-pro',
    subscriptionProductReplacementParams: { oldProductId: 'pro' },
  });
});

test("an earlier call's error is not taken for this purchase's", async () => {
  phone.missedStoreErrors = [{ code: 'network-error' }];
  expect((await storePurchases.buy('pro', 'me')).status).toBe('purchased');
});

test('buying again what Apple has sold already ends with that purchase', async () => {
  phone.purchases = [{ productId: 'pro', token: 'earlier' }];
  expect(await storePurchases.buy('pro', 'me')).toMatchObject({
    purchase: { token: 'earlier' },
  });
});

test('gives up on a store that never answers', async () => {
  jest.useFakeTimers();
  nativeStore.initConnection.mockReturnValueOnce(new Promise(() => {}));
  const asking = storePurchases.products(['pro']);
  jest.advanceTimersByTime(30_000);
  jest.useRealTimers();
  await expect(asking).rejects.toThrow('did not answer');
});
