import { readFile } from 'node:fs/promises';

import type { Environment as AppleEnvironment } from '@apple/app-store-server-library';

import { type Environment, readSettings } from '../../settings';

import { appStoreSettings } from './settings';
import { type StoreClient, unknownPurchase } from './store-client';

export async function openAppStore(env: Environment): Promise<StoreClient> {
  const settings = readSettings(appStoreSettings, env);
  const { AppStoreServerAPIClient, SignedDataVerifier, Status } =
    await import('@apple/app-store-server-library');
  const environment = settings.APP_STORE_ENVIRONMENT as AppleEnvironment;
  const client = new AppStoreServerAPIClient(
    await readFile(settings.APP_STORE_KEY_FILE, 'utf8'),
    settings.APP_STORE_KEY_ID,
    settings.APP_STORE_ISSUER_ID,
    settings.APP_STORE_BUNDLE_ID,
    environment,
  );
  // The library has no option for its address.
  if (settings.APP_STORE_URL)
    Object.assign(client, { urlBase: new URL(settings.APP_STORE_URL).origin });
  // No revocation check of certificates: a subscription's state always comes from Apple's own API.
  const verifier = new SignedDataVerifier(
    [await readFile(settings.APP_STORE_ROOT_FILE)],
    false,
    environment,
    settings.APP_STORE_BUNDLE_ID,
    settings.APP_STORE_APP_ID,
  );

  return {
    async referenceOf(token) {
      const transaction = await verifier
        .verifyAndDecodeTransaction(token)
        .catch(() => undefined);
      if (!transaction?.originalTransactionId) throw unknownPurchase();
      return transaction.originalTransactionId;
    },
    async lookUp(reference) {
      const { data = [] } = await client.getAllSubscriptionStatuses(reference);
      const latest = data
        .flatMap(group => group.lastTransactions ?? [])
        .find(one => one.originalTransactionId === reference);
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
