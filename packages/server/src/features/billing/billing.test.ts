import { randomUUID } from 'node:crypto';

import { recordPurchase } from '@home-equipment/data/api/billing';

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
  server = await startTestServer(stores.env);
  shop = await openShop(stores.env);
}, 120_000);
afterEach(() => {
  server.setDaysAhead(0);
  stores.isDown = false;
});
afterAll(async () => {
  await server.stop();
  stores.stop();
});

describe.each(['apple', 'google'])('%s', store => {
  async function sell(fields = {}) {
    const user = await server.newUser();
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

  test('a purchase gives its plan until it ends, and a renewal extends it', async () => {
    const { user, sale, claim } = await sell({ productId: 'fleet' });
    expect((await claim()).body).toEqual({ plan: 'fleet' });
    server.setDaysAhead(11);
    expect(await planOf(user)).toBe('free');
    sale.endsAt = inDays(40);
    await recheckSubscriptions(server.services, shop);
    expect(await planOf(user)).toBe('fleet');
  }, 60_000);

  test('a refund ends the plan, and the old token does not bring it back', async () => {
    const { user, sale, claim } = await sell();
    expect((await claim()).body).toEqual({ plan: 'pro' });
    sale.refunded = true;
    server.setDaysAhead(2);
    await recheckSubscriptions(server.services, shop);
    expect(await planOf(user)).toBe('free');
    expect((await claim()).body).toEqual({ plan: 'free' });
  }, 60_000);

  test('a purchase belongs to one account', async () => {
    const other = await server.newUser();
    expect((await (await sell()).claim(other)).status).toBe(409);
    const unnamed = await sell({ accountId: undefined });
    expect((await unnamed.claim()).status).toBe(200);
    expect((await unnamed.claim(other)).status).toBe(409);
    expect(await planOf(other)).toBe('free');
  }, 60_000);

  test('what the store did not sell is refused', async () => {
    const { user, claim } = await sell({ productId: 'something-else' });
    expect((await claim()).status).toBe(422);
    const token =
      store === 'apple'
        ? await makeSigner().sign({
            originalTransactionId: [...stores.sold.keys()][0],
          })
        : 'never-sold';
    expect(
      (await user.send(recordPurchase, { body: { store, token } })).status,
    ).toBe(422);
  }, 60_000);

  test("a store's outage is reported, and takes no plan away", async () => {
    const { user, claim } = await sell();
    await claim();
    stores.isDown = true;
    expect((await claim()).body.reason).toBe('store_unavailable');
    expect(await planOf(user)).toBe('pro');
  }, 60_000);
});
