import {
  getStores,
  recordPurchase,
  switchDemoPlan,
} from '@home-equipment/data/api/billing';

import { limitRate } from '../../database/rate-limit';
import type { Api } from '../../http/api';
import { getUser } from '../../records/users';
import type { Services } from '../../services';
import { type Environment, readSettings } from '../../settings';

import { openAppStore } from './app-store';
import { openPlay } from './play';
import { billingSettings } from './settings';
import {
  checkSubscription,
  clientFor,
  recheckSubscriptions,
  type Shop,
} from './subscriptions';

const CHECKS = { what: 'purchase checks', most: 60, perMinutes: 60 };

export async function openShop(env: Environment): Promise<Shop> {
  const settings = readSettings(billingSettings, env);
  const clients: Shop['clients'] = new Map();
  if (settings.APP_STORE_KEY_FILE)
    clients.set('apple', await openAppStore(env));
  if (settings.PLAY_KEY_FILE) clients.set('google', await openPlay(env));
  return {
    clients,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    productIds: {
      pro: settings.STORE_PRODUCT_PRO,
      fleet: settings.STORE_PRODUCT_FLEET,
    },
  };
}

export async function addBilling(api: Api, services: Services): Promise<void> {
  const shop = await openShop(services.env);

  api.route(getStores, async () => ({
    stores: [...shop.clients.keys()],
    productIds: shop.productIds,
    termsUrl: shop.termsUrl,
    privacyUrl: shop.privacyUrl,
    isDemo: api.endpoints.includes(switchDemoPlan),
  }));

  api.route(recordPurchase, async ({ userId, body: { store, token } }) => {
    await limitRate(services, CHECKS, userId);
    const { email } = await getUser(services.db, userId, services.now());
    const reference = await clientFor(shop, store).referenceOf(token, email);
    await checkSubscription(services, shop, { store, reference, userId });
    return { plan: (await getUser(services.db, userId, services.now())).plan };
  });

  if (shop.clients.size) {
    await services.jobs.define(
      'recheck-subscriptions',
      { schedule: '17 * * * *' },
      () => recheckSubscriptions(services, shop),
    );
  }
}
