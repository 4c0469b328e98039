import {NativeEventEmitter, NativeModules} from 'react-native';

import {CodedError} from '../../utils/coded_error';
import {
  createEntitlement,
  createSubscribe,
  listProducts,
  PRODUCT_IDS,
} from './billing_contract';

const UNREACHABLE_CODES = ['networkError', 'systemError'];

function rethrowAsBillingError({code, message}) {
  throw new CodedError(
    UNREACHABLE_CODES.includes(code) ? 'unreachable' : 'refused',
    `StoreKit failed with ${code}: ${message}`,
  );
}

/**
 * `expiresAt` is not compared with the clock: StoreKit lists a subscription
 * past that date only during its billing grace period, which still entitles.
 */
function isEntitling({productId, isVerified, isRevoked}) {
  return PRODUCT_IDS.includes(productId) && isVerified && !isRevoked;
}

/** Billing on StoreKit 2. */
export function createStoreKitBilling() {
  const storeKit = NativeModules.DayleafStoreKit;
  // StoreKit has no query for a purchase that awaits approval (Ask to Buy).
  let hasPendingPurchase = false;

  function fetchProducts() {
    return storeKit.getProducts(PRODUCT_IDS).catch(rethrowAsBillingError);
  }

  async function currentEntitlement() {
    const transactions = await storeKit
      .getCurrentEntitlements()
      .catch(rethrowAsBillingError);
    const subscriptions = transactions.filter(isEntitling);
    if (subscriptions.length > 0) {
      hasPendingPurchase = false;
    } else if (transactions.length === 0) {
      // The list is a local cache, which is also empty when a renewal happened
      // while the device was offline. It counts only if the store answers.
      await fetchProducts();
    }
    return createEntitlement(subscriptions, hasPendingPurchase);
  }

  async function buy(productId) {
    const outcome = await storeKit
      .purchase(productId)
      .catch(error =>
        error.code === 'userCancelled'
          ? 'userCancelled'
          : rethrowAsBillingError(error),
      );
    switch (outcome) {
      case 'verified':
        return {status: 'purchased'};
      case 'userCancelled':
        return {status: 'cancelled'};
      case 'pending':
        hasPendingPurchase = true;
        return {status: 'pending'};
      default:
        throw new CodedError(
          'refused',
          `The purchase of ${productId} ended as ${outcome}`,
        );
    }
  }

  async function restore() {
    // Declining the sign-in prompt leaves the local transactions to decide.
    await storeKit
      .synchronise()
      .catch(
        error => error.code === 'userCancelled' || rethrowAsBillingError(error),
      );
    return currentEntitlement();
  }

  return {
    storeName: 'App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getProducts: async () => listProducts(await fetchProducts()),
    buy,
    restore,
    currentEntitlement,
    subscribe: createSubscribe(new NativeEventEmitter(storeKit)),
  };
}
