import { Refusal } from '@home-equipment/data/refusal';

export const STORE_TIMEOUT_MS = 20_000;

export interface Subscription {
  productId: string;
  /** The account that the app named when it was bought. */
  accountId: string | undefined;
  /** Null unless it is paid for, or in the store's grace period. */
  paidUntil: Date | null;
  /** Paused, or waiting for a payment: the store may bill it again, however long ago it ended. */
  isSuspended?: boolean;
}

export interface StoreClient {
  /** What the store knows a purchase's subscription by, across renewals. */
  referenceOf(token: string, buyerEmail: string): Promise<string>;
  lookUp(reference: string): Promise<Subscription>;
}

export function unknownPurchase(): Refusal {
  return new Refusal(
    422,
    'unknown_purchase',
    'The store does not confirm this purchase.',
  );
}
