import { readFile } from 'node:fs/promises';

import type {
  Environment,
  VerificationException,
} from '@apple/app-store-server-library';
import type { z } from 'zod';

import type { appStoreSettings } from './settings';
import {
  STORE_TIMEOUT_MS,
  type Subscription,
  unknownPurchase,
} from './store-client';

type Settings = z.infer<typeof appStoreSettings>;

interface AppStoreEnvironment {
  /** Fails, and says why, unless Apple signed this transaction, for this app, in this environment. */
  subscriptionIdOf(token: string): Promise<string>;
  lookUp(id: string): Promise<Subscription>;
}

const API_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const LIKELY_CAUSES: Record<string, string> = {
  VERIFICATION_FAILURE:
    'Apple did not sign it, or APP_STORE_ROOT_FILE is not Apple Root CA - G3',
  INVALID_APP_IDENTIFIER: 'it is for another app than APP_STORE_BUNDLE_ID',
  INVALID_ENVIRONMENT: 'it is from another environment',
};

export async function openEnvironment(
  settings: Settings,
  name: Settings['APP_STORE_ENVIRONMENT'],
): Promise<AppStoreEnvironment> {
  const {
    APIException,
    AppStoreServerAPIClient,
    SignedDataVerifier,
    Status,
    VerificationStatus,
  } = await import('@apple/app-store-server-library');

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

  // The library's errors have a number, and no message.
  function explain({ status }: VerificationException): never {
    const code = VerificationStatus[status];
    throw new Error(
      `${code}: ${LIKELY_CAUSES[code] ?? 'it is not a signed transaction'}.`,
    );
  }

  return {
    async subscriptionIdOf(token) {
      const { originalTransactionId } = await verifier
        .verifyAndDecodeTransaction(token)
        .catch(explain);
      if (!originalTransactionId) throw new Error('It names no subscription.');
      return originalTransactionId;
    },
    async lookUp(id) {
      const { data = [] } = await client
        .getAllSubscriptionStatuses(id)
        .catch((error: unknown) => {
          if (!(error instanceof APIException)) throw error;
          const { httpStatusCode, apiError } = error;
          throw new Error(
            `Apple answered ${httpStatusCode}, error code ${apiError ?? 'none'}. A 401 means that the key or its ids are wrong.`,
          );
        });
      const latest = data
        .flatMap(group => group.lastTransactions ?? [])
        .find(one => one.originalTransactionId === id);
      if (!latest?.signedTransactionInfo) throw unknownPurchase();
      const transaction = await verifier
        .verifyAndDecodeTransaction(latest.signedTransactionInfo)
        .catch(explain);
      let until =
        latest.status === Status.ACTIVE ? transaction.expiresDate : undefined;
      if (
        latest.status === Status.BILLING_GRACE_PERIOD &&
        latest.signedRenewalInfo
      ) {
        const renewal = await verifier
          .verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
          .catch(explain);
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
