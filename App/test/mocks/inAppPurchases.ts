// The native half of react-native-iap, after its RnIap.nitro.ts. The library's own JavaScript runs on top.
import { Platform } from 'react-native';

import { phone } from '../phone';

const updateListeners = new Set<(purchase: object) => void>();
const errorListeners = new Set<(error: object) => void>();
const REFUSALS = {
  cancel: 'user-cancelled',
  defer: 'deferred-payment',
  fail: 'service-error',
};

const purchaseOf = ({ productId, token, finished }) => ({
  id: token,
  transactionId: token,
  transactionDate: 1,
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  platform: Platform.OS,
  productId,
  quantity: 1,
  isAutoRenewing: true,
  purchaseToken: token,
  purchaseState: 'purchased',
  isAcknowledgedAndroid: !!finished,
});

function productOf({ months = 1, freeWeeks, ...product }) {
  const phases = [
    ...(freeWeeks
      ? [
          {
            billingPeriod: `P${freeWeeks}W`,
            formattedPrice: 'Free',
            recurrenceMode: 2,
            billingCycleCount: 1,
          },
        ]
      : []),
    {
      billingPeriod: `P${months}M`,
      formattedPrice: product.displayPrice,
      recurrenceMode: 1,
      billingCycleCount: 0,
    },
  ];
  return {
    ...product,
    description: '',
    type: 'subs',
    platform: Platform.OS,
    subscriptionPeriodNumberIOS: months,
    subscriptionPeriodUnitIOS: 'month',
    subscriptionOffers: JSON.stringify([
      {
        offerTokenAndroid: `offer-${product.id}`,
        pricingPhasesAndroid: { pricingPhaseList: phases },
      },
    ]),
  };
}

export const nativeStore = {
  initConnection: jest.fn(async () => true),
  syncIOS: async () => true,
  addPurchaseUpdatedListener(listener) {
    updateListeners.add(listener);
    return 1;
  },
  removePurchaseUpdatedListener: () => updateListeners.clear(),
  addPurchaseErrorListener: listener => void errorListeners.add(listener),
  removePurchaseErrorListener: listener => errorListeners.delete(listener),
  getAvailablePurchases: async ({ android }) =>
    android?.type === 'in-app' ? [] : phone.purchases.map(purchaseOf),
  getPendingTransactionsIOS: async () =>
    phone.purchases.filter(one => !one.finished).map(purchaseOf),

  async fetchProducts(skus) {
    for (const error of phone.missedStoreErrors.splice(0))
      errorListeners.forEach(listener => listener(error));
    return phone.storeProducts
      .filter(({ id }) => skus.includes(id))
      .map(productOf);
  },

  requestPurchase: jest.fn(async ({ apple, google }) => {
    await Promise.resolve();
    if (phone.storeAnswer !== 'purchase') {
      const error = { code: REFUSALS[phone.storeAnswer], message: '' };
      return errorListeners.forEach(listener => listener(error));
    }
    const productId = apple?.sku ?? google.skus[0];
    // Apple announces each transaction once, and a downgrade only at the next renewal.
    if (
      apple &&
      phone.purchases.some(one => [productId, 'fleet'].includes(one.productId))
    )
      return;
    const purchase = {
      productId,
      accountToken: apple?.appAccountToken ?? google?.obfuscatedAccountId,
      token: `token-${productId}`,
      finished: false,
    };
    phone.purchases = [purchase];
    updateListeners.forEach(listener => listener(purchaseOf(purchase)));
  }),

  async finishTransaction({ ios, android }) {
    const finished = ios?.transactionId ?? android.purchaseToken;
    phone.purchases.find(({ token }) => token === finished).finished = true;
    return true;
  },
};
