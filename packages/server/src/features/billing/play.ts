import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { type Environment, readSettings } from '../../settings';

import { playSettings } from './settings';
import {
  STORE_TIMEOUT_MS,
  type StoreClient,
  unknownPurchase,
} from './store-client';

// A cancelled subscription runs to the end of what was paid for.
const PAID_STATES = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
const SUSPENDED_STATES = /^SUBSCRIPTION_STATE_(PAUSED|ON_HOLD)$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string(),
});
const purchase = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }),
  ),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

export async function openPlay(env: Environment): Promise<StoreClient> {
  const settings = readSettings(playSettings, env);
  const account = serviceAccount.parse(
    JSON.parse(await readFile(settings.PLAY_KEY_FILE, 'utf8')),
  );
  const { JWT } = await import('google-auth-library');
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: STORE_TIMEOUT_MS },
  });
  // The library has no option for a service account's token address.
  client.transporter.interceptors.request.add({
    resolved: async request =>
      request.url.hostname === 'oauth2.googleapis.com'
        ? { ...request, url: new URL(settings.PLAY_TOKEN_URL) }
        : request,
  });
  const purchases = `/androidpublisher/v3/applications/${settings.PLAY_PACKAGE_NAME}/purchases/subscriptionsv2/tokens`;

  return {
    async referenceOf(token) {
      if (!/^\w[\w.-]{0,2000}$/.test(token)) throw unknownPurchase();
      return token;
    },
    async lookUp(token) {
      const { status, data } = await client.request({
        url: new URL(`${purchases}/${token}`, settings.PLAY_URL),
        validateStatus: code =>
          code === 200 || UNKNOWN_TOKEN_STATUSES.includes(code),
      });
      if (status !== 200) throw unknownPurchase();
      const { subscriptionState, lineItems, externalAccountIdentifiers } =
        purchase.parse(data);
      const [item] = lineItems.sort(
        (a, b) => Number(b.expiryTime ?? 0) - Number(a.expiryTime ?? 0),
      );
      if (!item) throw unknownPurchase();
      return {
        productId: item.productId,
        accountId: externalAccountIdentifiers?.obfuscatedExternalAccountId,
        isSuspended: SUSPENDED_STATES.test(subscriptionState),
        paidUntil:
          (PAID_STATES.test(subscriptionState) && item.expiryTime) || null,
      };
    },
  };
}
