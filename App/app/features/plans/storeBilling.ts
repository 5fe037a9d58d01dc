import {
  getStores,
  PAID_PLANS,
  recordPurchase,
  type Store,
  switchDemoPlan,
} from '@home-equipment/data/api/billing';
import { type Plan, PLANS } from '@home-equipment/data/entities/account';

import type { Device } from '@app/data';
import { storePurchases } from '@app/modules/storePurchases';
import type { StorePurchase } from '@app/modules/storePurchases.types';

import type { Billing } from './billing';

/** Nothing is sold that the server could not verify. */
const hasOurStore = (stores: Store[]): boolean =>
  stores.some(store => store === storePurchases.store);

/** One that the server refuses holds up no other. */
async function record(
  device: Device,
  purchases: StorePurchase[],
): Promise<void> {
  const results = await Promise.allSettled(
    purchases.map(async ({ store, token, finish }) => {
      await device.callApi(recordPurchase, { body: { store, token } });
      await finish();
    }),
  );
  await device.syncNow();
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Records what was paid for while the app was closed or the server out of reach. */
export async function claimUnfinished(device: Device): Promise<void> {
  if (!storePurchases.store) return;
  const { stores } = await device.callApi(getStores, {});
  if (!hasOurStore(stores)) return;
  const purchases = await storePurchases.unfinished();
  if (purchases.length) await record(device, purchases);
}

export function createStoreBilling(device: Device): Billing {
  const getPlan = async (): Promise<Plan> => device.account.get().user.plan;

  return {
    getPlan,
    async getOffer() {
      const { stores, productIds, isDemo, termsUrl, privacyUrl } =
        await device.callApi(getStores, {});
      if (isDemo) {
        const prices = PLANS.map(plan => [plan, 'No charge']);
        return { prices: Object.fromEntries(prices), isDemo };
      }
      if (!hasOurStore(stores)) return null;
      const products = await storePurchases.products(Object.values(productIds));
      const prices = PAID_PLANS.map(plan => [
        plan,
        products.find(({ id }) => id === productIds[plan])?.price,
      ]);
      const links = {
        manage: storePurchases.manageUrl,
        terms: termsUrl,
        privacy: privacyUrl,
      };
      return { prices: Object.fromEntries(prices), isDemo, links };
    },
    async purchase(plan) {
      const { productIds, isDemo } = await device.callApi(getStores, {});
      if (isDemo) {
        await device.callApi(switchDemoPlan, { body: { plan } });
        await device.syncNow();
        return 'purchased';
      }
      if (plan === 'free')
        throw new Error('Cancel your subscription in the store.');
      const outcome = await storePurchases.buy(
        productIds[plan],
        device.account.get().user.id,
      );
      if (outcome.status === 'purchased')
        await record(device, [outcome.purchase]);
      return outcome.status;
    },
    async restore() {
      await record(device, await storePurchases.restore());
      return getPlan();
    },
  };
}
