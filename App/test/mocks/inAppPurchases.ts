import { phone } from '../phone';

export const { ErrorCode } = jest.requireActual(
  '../../../node_modules/react-native-iap/src/types',
);

const updateListeners = new Set<(purchase: object) => void>();
const errorListeners = new Set<(error: object) => void>();
const listenTo = listeners => listener => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
const purchaseOf = ({ productId, token }) => ({
  id: token,
  productId,
  purchaseToken: token,
  purchaseState: 'purchased',
});
const REFUSALS = {
  cancel: ErrorCode.UserCancelled,
  defer: ErrorCode.DeferredPayment,
  fail: ErrorCode.ServiceError,
};

export const purchaseUpdatedListener = listenTo(updateListeners);
export const purchaseErrorListener = listenTo(errorListeners);
export const initConnection = async () => true;
export const restorePurchases = async () => {};
export const getAvailablePurchases = async () =>
  phone.purchases.map(purchaseOf);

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
