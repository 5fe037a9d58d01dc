import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import {
  getStores,
  recordPurchase,
  switchDemoPlan,
} from '@home-equipment/data/api/billing';

import { makeSigner, startFakeStores } from '../../../test/fake-stores';
import { startTestServer } from '../../../test/harness';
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
    APP_STORE_TESTERS: 'one@example.com, Review@example.com',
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

test("Apple's sandbox gives a plan to named testers only, and is asked again later", async () => {
  const free = { environment: 'Sandbox' };
  const stranger = await sell('apple', free);
  expect((await stranger.claim()).body.reason).toBe('test_purchase');
  expect(await planOf(stranger.user)).toBe('free');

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
