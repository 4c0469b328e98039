import {DeviceEventEmitter, NativeModules} from 'react-native';

import {CodedError} from '../../utils/coded_error';
import {
  createEntitlement,
  createSubscribe,
  listProducts,
  PERIOD_BY_PRODUCT_ID,
  PRODUCT_IDS,
} from './billing_contract';
import {estimateExpiry} from './play_expiry';

/** BillingClient.BillingResponseCode, as the `code` of a native rejection. */
const RESPONSE_CODE = {
  serviceTimeout: '-3',
  serviceDisconnected: '-1',
  userCancelled: '1',
  serviceUnavailable: '2',
  error: '6',
  itemAlreadyOwned: '7',
  networkError: '12',
};

const UNREACHABLE_CODES = [
  RESPONSE_CODE.serviceTimeout,
  RESPONSE_CODE.serviceDisconnected,
  RESPONSE_CODE.serviceUnavailable,
  RESPONSE_CODE.error,
  RESPONSE_CODE.networkError,
];

/** Purchase.PurchaseState. */
const PURCHASE_STATE = {purchased: 1, pending: 2};

function rethrowAsBillingError({code, message}) {
  throw new CodedError(
    UNREACHABLE_CODES.includes(code) ? 'unreachable' : 'refused',
    `Play Billing failed with response code ${code}: ${message}`,
  );
}

function convertToEntitlement(purchases) {
  const subscriptions = purchases
    .filter(
      ({state, isSuspended}) =>
        state === PURCHASE_STATE.purchased && !isSuspended,
    )
    .map(({productId, purchaseTime}) => ({
      productId,
      expiresAt: estimateExpiry({
        purchaseTime,
        period: PERIOD_BY_PRODUCT_ID[productId],
        now: Date.now(),
      }),
    }));
  return createEntitlement(
    subscriptions,
    purchases.some(({state}) => state === PURCHASE_STATE.pending),
  );
}

/** Billing on the Play Billing Library. */
export function createPlayBilling() {
  const playBilling = NativeModules.DayleafPlayBilling;

  /** Offers are left out, since the paywall states the recurring price only. */
  async function fetchBasePlans() {
    const offers = await playBilling
      .getOffers(PRODUCT_IDS)
      .catch(rethrowAsBillingError);
    return offers.filter(({offerId}) => offerId === null);
  }

  /**
   * Play refunds a purchase that is not acknowledged within three days. A
   * failure here keeps the entitlement, and the next check tries again.
   */
  function acknowledgePurchases(purchases) {
    return Promise.allSettled(
      purchases
        .filter(
          ({state, isAcknowledged}) =>
            state === PURCHASE_STATE.purchased && !isAcknowledged,
        )
        .map(({token}) => playBilling.acknowledgePurchase(token)),
    );
  }

  async function processPurchases(allPurchases) {
    const purchases = allPurchases.filter(({productId}) =>
      PRODUCT_IDS.includes(productId),
    );
    await acknowledgePurchases(purchases);
    return convertToEntitlement(purchases);
  }

  async function currentEntitlement() {
    return processPurchases(
      await playBilling.getPurchases().catch(rethrowAsBillingError),
    );
  }

  /** Resolves with the resulting entitlement, or null if the user cancels. */
  async function launchPurchase(productId) {
    const basePlan = (await fetchBasePlans()).find(({id}) => id === productId);
    if (!basePlan) {
      throw new CodedError('refused', `${productId} has no base plan`);
    }
    return playBilling
      .purchase(productId, basePlan.offerToken)
      .then(processPurchases, error => {
        switch (error.code) {
          case RESPONSE_CODE.userCancelled:
            return null;
          case RESPONSE_CODE.itemAlreadyOwned:
            return currentEntitlement();
          default:
            return rethrowAsBillingError(error);
        }
      });
  }

  async function buy(productId) {
    // Play would bill the two products side by side.
    const existing = await currentEntitlement();
    const entitlement =
      existing.active || existing.isPending
        ? existing
        : await launchPurchase(productId);
    if (!entitlement) {
      return {status: 'cancelled'};
    }
    if (!entitlement.active && !entitlement.isPending) {
      throw new CodedError(
        'refused',
        `The purchase of ${productId} granted no subscription`,
      );
    }
    return {status: entitlement.active ? 'purchased' : 'pending'};
  }

  return {
    storeName: 'Google Play',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
    getProducts: async () => listProducts(await fetchBasePlans()),
    buy,
    restore: currentEntitlement,
    currentEntitlement,
    subscribe: createSubscribe(DeviceEventEmitter),
  };
}
