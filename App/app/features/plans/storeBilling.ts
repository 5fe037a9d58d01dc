import { Platform } from 'react-native';

import {
  getStores,
  PAID_PLANS,
  recordPurchase,
} from '@home-equipment/data/api/billing';
import type { Plan } from '@home-equipment/data/entities/account';

import type { useDevice } from '@app/data';
import { storePurchases } from '@app/modules/storePurchases';
import type { StorePurchase } from '@app/modules/storePurchases.types';

import type { Billing } from './billing';

export function createStoreBilling(
  device: ReturnType<typeof useDevice>,
): Billing {
  const getPlan = async (): Promise<Plan> => device.account.get().user.plan;

  async function record(purchases: StorePurchase[]): Promise<void> {
    for (const { store, token, finish } of purchases) {
      await device.callApi(recordPurchase, { body: { store, token } });
      await finish();
    }
    await device.syncNow();
  }

  return {
    getPlan,
    async getPrices() {
      if (!storePurchases.isAvailable) return null;
      const { stores, productIds } = await device.callApi(getStores, {});
      // Nothing is sold that this server could not verify.
      if (!stores.includes(Platform.OS === 'ios' ? 'apple' : 'google'))
        return null;
      const products = await storePurchases.products(Object.values(productIds));
      return Object.fromEntries(
        PAID_PLANS.map(plan => [
          plan,
          products.find(({ id }) => id === productIds[plan])?.displayPrice,
        ]),
      );
    },
    async purchase(plan) {
      const { productIds } = await device.callApi(getStores, {});
      const outcome = await storePurchases.buy(
        productIds[plan],
        device.account.get().user.id,
      );
      if (outcome.status === 'purchased') await record([outcome.purchase]);
      return outcome.status;
    },
    async restore() {
      await record(await storePurchases.restore());
      return getPlan();
    },
  };
}
