import { Platform } from 'react-native';
import {
  ErrorCode,
  type EventSubscription,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type ProductSubscription,
  type Purchase,
  type PurchaseAndroid,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
  type RequestSubscriptionPropsByPlatforms,
  restorePurchases,
} from 'react-native-iap';

import { DeviceError } from './DeviceError';
import { priceInWords } from './storePrices';
import type {
  PurchaseOutcome,
  StorePurchase,
  StorePurchases,
} from './storePurchases.types';

const TIMEOUT_MS = 30_000;
const MANAGE_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const ourStore = (): StorePurchase['store'] =>
  Platform.OS === 'ios' ? 'apple' : 'google';

/** For the calls that wait on the store alone. One that waits on the user may take any time. */
function inTime<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new DeviceError(
            'failed',
            'The store did not answer. Check your connection and try again.',
          ),
        ),
      TIMEOUT_MS,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function withStore<T>(action: () => Promise<T>): Promise<T> {
  try {
    await inTime(initConnection());
    return await action();
  } catch (error) {
    if (error instanceof DeviceError) throw error;
    throw new DeviceError(
      'failed',
      'The store could not complete this. Try again later.',
      error,
    );
  }
}

async function subscriptions(skus: string[]): Promise<ProductSubscription[]> {
  return ((await inTime(fetchProducts({ skus, type: 'subs' }))) ??
    []) as ProductSubscription[];
}

function paidPurchaseOf(purchase: Purchase): StorePurchase | undefined {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken)
    return undefined;
  return {
    store: ourStore(),
    productId: purchase.productId,
    token: purchase.purchaseToken,
    finish: () =>
      withStore(() =>
        inTime(finishTransaction({ purchase, isConsumable: false })),
      ),
  };
}

const paidOnes = (purchases: Purchase[]): StorePurchase[] =>
  purchases.flatMap(purchase => paidPurchaseOf(purchase) ?? []);

async function owned(): Promise<StorePurchase[]> {
  return paidOnes(await inTime(getAvailablePurchases()));
}

async function unfinished(): Promise<StorePurchase[]> {
  if (Platform.OS === 'ios')
    return paidOnes(await inTime(getPendingTransactionsIOS()));
  return paidOnes(
    (await inTime(getAvailablePurchases())).filter(
      purchase => !(purchase as PurchaseAndroid).isAcknowledgedAndroid,
    ),
  );
}

async function googleRequest(
  product: ProductSubscription,
  accountToken: string,
): Promise<RequestSubscriptionAndroidProps> {
  const offerToken = product.subscriptionOffers?.[0]?.offerTokenAndroid;
  // Unless it is told which subscription this one replaces, Google bills for both.
  const replaced = (await owned()).find(
    ({ productId }) => productId !== product.id,
  );
  return {
    skus: [product.id],
    obfuscatedAccountId: accountToken,
    subscriptionOffers: offerToken
      ? [{ sku: product.id, offerToken }]
      : undefined,
    ...(replaced && {
      purchaseToken: replaced.token,
      subscriptionProductReplacementParams: {
        oldProductId: replaced.productId,
        replacementMode: 'with-time-proration',
      },
    }),
  };
}

async function purchaseRequest(
  productId: string,
  accountToken: string,
): Promise<RequestSubscriptionPropsByPlatforms> {
  const [product] = await subscriptions([productId]);
  if (!product)
    throw new DeviceError(
      'unavailable',
      'The store does not offer this plan here.',
    );
  return Platform.OS === 'ios'
    ? { apple: { sku: productId, appAccountToken: accountToken } }
    : { google: await googleRequest(product, accountToken) };
}

function buy(
  productId: string,
  accountToken: string,
): Promise<PurchaseOutcome> {
  // The result comes as an event, not from the request.
  const listeners: EventSubscription[] = [];
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    // The library replays older events to its first listener, so these start early and skip them.
    let isRequested = false;
    const paid = (purchase: StorePurchase | undefined): void =>
      resolve(
        purchase ? { status: 'purchased', purchase } : { status: 'pending' },
      );
    const unpaid = (error: { code?: string }): void => {
      if (error.code === ErrorCode.UserCancelled)
        resolve({ status: 'cancelled' });
      else if (
        error.code === ErrorCode.DeferredPayment ||
        error.code === ErrorCode.Pending
      )
        resolve({ status: 'pending' });
      else reject(error);
    };
    listeners.push(
      purchaseErrorListener(error => isRequested && unpaid(error)),
      purchaseUpdatedListener(update => {
        if (isRequested && update.productId === productId)
          paid(paidPurchaseOf(update));
      }),
    );
    purchaseRequest(productId, accountToken)
      .then(async request => {
        isRequested = true;
        await requestPurchase({ type: 'subs', request });
        // Apple's sheet has closed. There is no event for a transaction that was
        // seen before, nor for a downgrade, which waits for the next renewal.
        if (Platform.OS === 'ios')
          paid((await owned()).find(one => one.productId === productId));
      })
      .catch(unpaid);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}

export const storePurchases: StorePurchases = {
  get store() {
    return ourStore();
  },
  get manageUrl() {
    return MANAGE_URLS[ourStore()];
  },
  products: ids =>
    withStore(async () =>
      (await subscriptions(ids)).map(product => ({
        id: product.id,
        title: product.title,
        price: priceInWords(product),
      })),
    ),
  buy: (productId, accountToken) =>
    withStore(() => buy(productId, accountToken)),
  unfinished: () => withStore(unfinished),
  restore: () => withStore(() => restorePurchases().then(owned)),
};
