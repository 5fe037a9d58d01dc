import { Platform } from 'react-native';
import {
  ErrorCode,
  type EventSubscription,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
  restorePurchases,
} from 'react-native-iap';

import { DeviceError } from './DeviceError';
import type {
  PurchaseOutcome,
  StorePurchase,
  StorePurchases,
} from './storePurchases.types';

async function withStore<T>(action: () => Promise<T>): Promise<T> {
  try {
    await initConnection();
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
  return ((await fetchProducts({ skus, type: 'subs' })) ??
    []) as ProductSubscription[];
}

function paidPurchaseOf(purchase: Purchase): StorePurchase | undefined {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken)
    return undefined;
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    productId: purchase.productId,
    token: purchase.purchaseToken,
    finish: () =>
      withStore(() => finishTransaction({ purchase, isConsumable: false })),
  };
}

async function owned(): Promise<StorePurchase[]> {
  return (await getAvailablePurchases()).flatMap(
    purchase => paidPurchaseOf(purchase) ?? [],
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

async function buy(
  productId: string,
  accountToken: string,
): Promise<PurchaseOutcome> {
  const [product] = await subscriptions([productId]);
  if (!product)
    throw new DeviceError(
      'unavailable',
      'The store does not offer this plan here.',
    );
  const request =
    Platform.OS === 'ios'
      ? { apple: { sku: productId, appAccountToken: accountToken } }
      : { google: await googleRequest(product, accountToken) };

  // The result comes as an event, not from the request.
  const listeners: EventSubscription[] = [];
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    const settle = (error: { code?: string }): void => {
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
      purchaseErrorListener(settle),
      purchaseUpdatedListener(update => {
        const purchase = paidPurchaseOf(update);
        // Apple answers a downgrade with the current subscription, and switches at its renewal.
        if (update.productId !== productId || !purchase)
          resolve({ status: 'pending' });
        else resolve({ status: 'purchased', purchase });
      }),
    );
    requestPurchase({ type: 'subs', request }).catch(settle);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}

export const storePurchases: StorePurchases = {
  isAvailable: true,
  products: ids =>
    withStore(async () =>
      (await subscriptions(ids)).map(({ id, title, displayPrice }) => ({
        id,
        title,
        displayPrice,
      })),
    ),
  buy: (productId, accountToken) =>
    withStore(() => buy(productId, accountToken)),
  owned: () => withStore(owned),
  restore: () => withStore(() => restorePurchases().then(owned)),
};
