import { phone } from '../phone';

export const { ErrorCode } = jest.requireActual(
  '../../../node_modules/react-native-iap/src/types',
);

const updateListeners = new Set<(purchase: object) => void>();
const errorListeners = new Set<(error: object) => void>();
const listenTo =
  (listeners, missed = () => []) =>
  listener => {
    listeners.add(listener);
    void Promise.resolve().then(() => missed().forEach(listener));
    return { remove: () => listeners.delete(listener) };
  };
const purchaseOf = ({ productId, token, finished }) => ({
  id: token,
  productId,
  purchaseToken: token,
  purchaseState: 'purchased',
  isAcknowledgedAndroid: !!finished,
});
const REFUSALS = {
  cancel: ErrorCode.UserCancelled,
  defer: ErrorCode.DeferredPayment,
  fail: ErrorCode.ServiceError,
};

export const purchaseUpdatedListener = listenTo(updateListeners);
export const purchaseErrorListener = listenTo(errorListeners, () =>
  phone.missedStoreErrors.splice(0),
);
export const initConnection = jest.fn(async () => true);
export const restorePurchases = async () => {};
export const getAvailablePurchases = async () =>
  phone.purchases.map(purchaseOf);
export const getPendingTransactionsIOS = async () =>
  phone.purchases.filter(one => !one.finished).map(purchaseOf);

export const fetchProducts = async ({ skus }) =>
  phone.storeProducts
    .filter(({ id }) => skus.includes(id))
    .map(product => ({
      ...product,
      subscriptionOffers: [{ offerTokenAndroid: `offer-${product.id}` }],
    }));

export const requestPurchase = jest.fn(
  async ({ request: { apple, google } }) => {
    await Promise.resolve();
    if (phone.storeAnswer !== 'purchase') {
      return errorListeners.forEach(listener =>
        listener({ code: REFUSALS[phone.storeAnswer] }),
      );
    }
    const productId = apple?.sku ?? google.skus[0];
    // On iOS the library announces each transaction once.
    if (apple && phone.purchases.some(one => one.productId === productId))
      return;
    const accountToken = apple?.appAccountToken ?? google?.obfuscatedAccountId;
    const purchase = {
      productId,
      accountToken,
      token: `token-${productId}`,
      finished: false,
    };
    phone.purchases = [purchase];
    updateListeners.forEach(listener => listener(purchaseOf(purchase)));
  },
);

export async function finishTransaction({ purchase }) {
  phone.purchases.find(
    ({ token }) => token === purchase.purchaseToken,
  ).finished = true;
}
