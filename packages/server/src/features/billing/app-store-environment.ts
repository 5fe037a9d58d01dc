import { readFile } from 'node:fs/promises';

import type { Environment } from '@apple/app-store-server-library';
import type { z } from 'zod';

import type { appStoreSettings } from './settings';
import {
  STORE_TIMEOUT_MS,
  type Subscription,
  unknownPurchase,
} from './store-client';

type Settings = z.infer<typeof appStoreSettings>;

interface AppStoreEnvironment {
  /** Undefined unless Apple signed this transaction, for this app, in this environment. */
  subscriptionIdOf(token: string): Promise<string | undefined>;
  lookUp(id: string): Promise<Subscription>;
}

const API_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

export async function openEnvironment(
  settings: Settings,
  name: Settings['APP_STORE_ENVIRONMENT'],
): Promise<AppStoreEnvironment> {
  const { AppStoreServerAPIClient, SignedDataVerifier, Status } =
    await import('@apple/app-store-server-library');

  // The library has no option for a timeout or an address.
  class Client extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | undefined,
      headers: Record<string, string>,
    ): Promise<never> {
      const url = new URL(
        `${path}?${query}`,
        settings.APP_STORE_URL ?? API_URLS[name],
      );
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      // Declared as node-fetch's response, of which the library reads only the standard parts.
      return (await fetch(url, { method, body, headers, signal })) as never;
    }
  }
  const client = new Client(
    await readFile(settings.APP_STORE_KEY_FILE, 'utf8'),
    settings.APP_STORE_KEY_ID,
    settings.APP_STORE_ISSUER_ID,
    settings.APP_STORE_BUNDLE_ID,
    name as Environment,
  );
  // No revocation check of certificates: a subscription's state always comes from Apple's own API.
  const verifier = new SignedDataVerifier(
    [await readFile(settings.APP_STORE_ROOT_FILE)],
    false,
    name as Environment,
    settings.APP_STORE_BUNDLE_ID,
    settings.APP_STORE_APP_ID,
  );

  return {
    subscriptionIdOf: token =>
      verifier.verifyAndDecodeTransaction(token).then(
        transaction => transaction.originalTransactionId,
        () => undefined,
      ),
    async lookUp(id) {
      const { data = [] } = await client.getAllSubscriptionStatuses(id);
      const latest = data
        .flatMap(group => group.lastTransactions ?? [])
        .find(one => one.originalTransactionId === id);
      if (!latest?.signedTransactionInfo) throw unknownPurchase();
      const transaction = await verifier.verifyAndDecodeTransaction(
        latest.signedTransactionInfo,
      );
      let until =
        latest.status === Status.ACTIVE ? transaction.expiresDate : undefined;
      if (
        latest.status === Status.BILLING_GRACE_PERIOD &&
        latest.signedRenewalInfo
      ) {
        const renewal = await verifier.verifyAndDecodeRenewalInfo(
          latest.signedRenewalInfo,
        );
        until = renewal.gracePeriodExpiresDate;
      }
      return {
        productId: transaction.productId ?? '',
        accountId: transaction.appAccountToken,
        paidUntil: until ? new Date(until) : null,
      };
    },
  };
}
