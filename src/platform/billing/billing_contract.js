import {CodedError} from '../../utils/coded_error';

/** The subscription products, with the same ids in both stores. */
export const PERIOD_BY_PRODUCT_ID = {
  'app.dayleaf.plus.monthly': 'month',
  'app.dayleaf.plus.annual': 'year',
};

export const PRODUCT_IDS = Object.keys(PERIOD_BY_PRODUCT_ID);

/** Emitted by both native modules when a transaction changes. */
export const PURCHASES_CHANGED_EVENT = 'dayleafPurchasesChanged';

/**
 * Lists the store's products in the order of PRODUCT_IDS. A store omits an id
 * that it cannot sell, instead of failing.
 *
 * @param {{id: string, displayPrice: string}[]} storeProducts
 */
export function listProducts(storeProducts) {
  const products = PRODUCT_IDS.flatMap(id =>
    storeProducts
      .filter(product => product.id === id)
      .map(({displayPrice}) => ({
        id,
        period: PERIOD_BY_PRODUCT_ID[id],
        displayPrice,
      })),
  );
  if (products.length === 0) {
    throw new CodedError(
      'refused',
      `The store sells none of ${PRODUCT_IDS.join(', ')}`,
    );
  }
  return products;
}

/**
 * @param {{productId: string, expiresAt: number}[]} subscriptions Those that
 *   grant access. The one that expires last is reported.
 * @param {boolean} hasPendingPurchase
 */
export function createEntitlement(subscriptions, hasPendingPurchase) {
  const [latest] = [...subscriptions].sort(
    (first, second) => second.expiresAt - first.expiresAt,
  );
  return {
    active: Boolean(latest),
    productId: latest?.productId ?? null,
    expiresAt: latest?.expiresAt ?? null,
    isPending: !latest && hasPendingPurchase,
  };
}

/** Returns the `subscribe` method of the billing service. */
export function createSubscribe(emitter) {
  return listener => {
    const subscription = emitter.addListener(PURCHASES_CHANGED_EVENT, () =>
      listener(),
    );
    return () => subscription.remove();
  };
}
