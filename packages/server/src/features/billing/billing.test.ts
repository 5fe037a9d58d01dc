import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import {
  getStores,
  recordPurchase,
  switchDemoPlan,
} from '@home-equipment/data/api/billing';

import { makeSigner, startFakeStores } from '../../../test/fake-stores';
import { startTestServer } from '../../../test/harness';
import { log } from '../../log';
import { getUser } from '../../records/users';

import { openShop } from '.';
import { recheckSubscriptions } from './subscriptions';

const inDays = days => Date.now() + days * 86_400_000;
let stores, server, shop;
const planOf = async user =>
  (await getUser(server.services.db, user.id, server.services.now())).plan;

beforeAll(async () => {
  stores = await startFakeStores();
  server = await startTestServer({
    ...stores.env,
    APP_STORE_TESTERS: 'one@example.com, Two@example.com',
    REVIEW_EMAIL: 'review@example.com',
    REVIEW_CODE: '8301745592610473',
  });
  shop = await openShop(stores.env);
}, 120_000);
afterEach(() => {
  server.setDaysAhead(0);
  stores.isDown = stores.isSilent = false;
  jest.restoreAllMocks();
});
afterAll(async () => {
  await server.stop();
  stores.stop();
});

async function sell(store, fields = {}, buyer = undefined) {
  const user = buyer ?? (await server.newUser());
  const reference = randomUUID();
  const sale = {
    productId: 'pro',
    accountId: user.id,
    endsAt: inDays(10),
    ...fields,
  };
  stores.sold.set(reference, sale);
  const body = { store, token: await stores.tokenOf(store, reference) };
  return {
    user,
    sale,
    claim: (by = user) => by.send(recordPurchase, { body }),
  };
}

describe.each(['apple', 'google'])('%s', store => {
  test('a purchase gives its plan until it ends, and a renewal extends it', async () => {
    const { user, sale, claim } = await sell(store, { productId: 'fleet' });
    expect((await claim()).body).toEqual({ plan: 'fleet' });
    server.setDaysAhead(11);
    expect(await planOf(user)).toBe('free');
    sale.endsAt = inDays(40);
    await recheckSubscriptions(server.services, shop);
    expect(await planOf(user)).toBe('fleet');
  }, 60_000);

  test('a refund ends the plan, and the old token does not bring it back', async () => {
    const { user, sale, claim } = await sell(store);
    expect((await claim()).body).toEqual({ plan: 'pro' });
    sale.refunded = true;
    server.setDaysAhead(2);
    await recheckSubscriptions(server.services, shop);
    expect(await planOf(user)).toBe('free');
    expect((await claim()).body).toEqual({ plan: 'free' });
  }, 60_000);

  test('a purchase belongs to one account', async () => {
    const other = await server.newUser();
    expect((await (await sell(store)).claim(other)).status).toBe(409);
    const unnamed = await sell(store, { accountId: undefined });
    expect((await unnamed.claim()).status).toBe(200);
    expect((await unnamed.claim(other)).status).toBe(409);
    expect(await planOf(other)).toBe('free');
  }, 60_000);

  test('what the store did not sell is refused', async () => {
    const { user, claim } = await sell(store, { productId: 'something-else' });
    expect((await claim()).status).toBe(422);
    const token =
      store === 'apple'
        ? await makeSigner().sign({
            environment: 'Production',
            originalTransactionId: [...stores.sold.keys()][0],
          })
        : 'never-sold';
    expect(
      (await user.send(recordPurchase, { body: { store, token } })).status,
    ).toBe(422);
  }, 60_000);

  test("a store's outage is reported, and takes no plan away", async () => {
    const { user, claim } = await sell(store);
    await claim();
    stores.isDown = true;
    expect((await claim()).body.reason).toBe('store_unavailable');
    expect(await planOf(user)).toBe('pro');
  }, 60_000);
});

test('a Play subscription that was paused for three months, and then on hold, gives its plan again', async () => {
  const { user, sale, claim } = await sell('google');
  await claim();
  for (const [day, playState] of [
    [11, 'PAUSED'],
    [65, 'PAUSED'],
    [100, 'ON_HOLD'],
    [150, 'ON_HOLD'],
  ]) {
    sale.playState = playState;
    server.setDaysAhead(day);
    await recheckSubscriptions(server.services, shop);
    expect(await planOf(user)).toBe('free');
  }
  Object.assign(sale, { playState: 'ACTIVE', endsAt: inDays(180) });
  await recheckSubscriptions(server.services, shop);
  expect(await planOf(user)).toBe('pro');
}, 60_000);

test('a downgrade at Apple takes effect at the renewal', async () => {
  const { user, sale, claim } = await sell('apple', { productId: 'fleet' });
  await claim();
  Object.assign(sale, { productId: 'pro', endsAt: inDays(40) });
  server.setDaysAhead(10);
  await recheckSubscriptions(server.services, shop);
  expect(await planOf(user)).toBe('pro');
}, 60_000);

test('a downgrade at Google is a new purchase, and the old one ends', async () => {
  const { user, sale, claim } = await sell('google', { productId: 'fleet' });
  await claim();
  sale.playState = 'EXPIRED';
  await (await sell('google', {}, user)).claim();
  server.setDaysAhead(2);
  await recheckSubscriptions(server.services, shop);
  expect(await planOf(user)).toBe('pro');
}, 60_000);

test("the log says why Apple's verification failed, or its API", async () => {
  const logged = jest.spyOn(log, 'error').mockImplementation(() => {});
  const { user, claim } = await sell('apple');
  const foreign = await makeSigner().sign({ environment: 'Production' });
  await user.send(recordPurchase, { body: { store: 'apple', token: foreign } });
  expect(logged.mock.lastCall[0].fault).toContain('APP_STORE_ROOT_FILE');
  stores.isDown = true;
  await claim();
  expect(JSON.stringify(logged.mock.calls)).toContain('Apple answered 500');
  expect(JSON.stringify(logged.mock.calls)).not.toContain(foreign);
}, 60_000);

test('plans are sold only with terms and a privacy policy, and never to anyone for nothing', async () => {
  const { body } = await (await server.newUser()).send(getStores, {});
  expect(body).toMatchObject({
    termsUrl: stores.env.TERMS_URL,
    privacyUrl: stores.env.PRIVACY_URL,
  });
  await expect(openShop({ ...stores.env, PRIVACY_URL: '' })).rejects.toThrow(
    'PRIVACY_URL',
  );
  await expect(
    openShop({ ...stores.env, APP_STORE_TESTERS: '*' }),
  ).rejects.toThrow('REVIEW_EMAIL');
}, 60_000);

test("Apple's sandbox gives a plan to named testers and the review account only, and is asked again later", async () => {
  const free = { environment: 'Sandbox' };
  const stranger = await sell('apple', free);
  expect((await stranger.claim()).body.reason).toBe('test_purchase');
  expect(await planOf(stranger.user)).toBe('free');

  const tester = await server.newUser({ email: 'two@example.com' });
  expect((await (await sell('apple', free, tester)).claim()).status).toBe(200);

  const reviewer = await server.newUser({ email: 'review@example.com' });
  const { sale, claim } = await sell('apple', free, reviewer);
  expect((await claim()).body).toEqual({ plan: 'pro' });
  sale.refunded = true;
  server.setDaysAhead(2);
  await recheckSubscriptions(server.services, shop);
  expect(await planOf(reviewer)).toBe('free');
}, 60_000);

test('an App Store that never answers is given up on', async () => {
  const { claim } = await sell('apple');
  stores.isSilent = true;
  const timeout = AbortSignal.timeout.bind(AbortSignal);
  jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => timeout(100));
  expect((await claim()).body.reason).toBe('store_unavailable');
}, 60_000);

test("a server does not have the demo's plan switch", async () => {
  const user = await server.newUser();
  expect((await user.send(getStores, {})).body.isDemo).toBe(false);
  const body = { plan: 'fleet' };
  expect((await user.send(switchDemoPlan, { body })).status).toBe(404);
}, 60_000);
