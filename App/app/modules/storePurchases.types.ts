export interface StoreProduct {
  id: string;
  title: string;
  /** In the store's own currency, with its period, such as "$4.99 a month". */
  price: string;
}

export interface StorePurchase {
  store: 'apple' | 'google';
  productId: string;
  /** What the server verifies: Apple's signed transaction, or Google's purchase token. */
  token: string;
  /** Call once the server has recorded the purchase. Google refunds one left unfinished for three days. */
  finish(): Promise<void>;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'cancelled' }
  /** Waits for a payment or a parent's approval, and turns up in `unfinished` afterwards. */
  | { status: 'pending' };

/** Subscriptions in the App Store and Google Play. Failures are `DeviceError`s. */
export interface StorePurchases {
  /** Null in the browser. */
  store: StorePurchase['store'] | null;
  /** The store's page where a subscription is changed or cancelled. */
  manageUrl?: string;
  /** Leaves out ids that the store does not know. */
  products(ids: string[]): Promise<StoreProduct[]>;
  /** `accountToken` is a UUID that the store signs into the purchase, to tie it to one account. */
  buy(productId: string, accountToken: string): Promise<PurchaseOutcome>;
  /** Paid for, but not finished. Asks the user nothing. */
  unfinished(): Promise<StorePurchase[]>;
  /** Active subscriptions, after a refresh for which Apple may ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
}
