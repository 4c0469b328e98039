import {CodedError} from '../../src/utils/coded_error';
import {DAY_MS} from '../../src/utils/dates';
import {readStoredJson} from '../../src/utils/stored_json';

const STORAGE_KEY = 'fakeBilling';
const DAY_COUNTS = {month: 30, year: 365};

const PRODUCTS = [
  {id: 'app.dayleaf.plus.monthly', period: 'month', displayPrice: '£2.99'},
  {id: 'app.dayleaf.plus.annual', period: 'year', displayPrice: '£19.99'},
];

/**
 * A fake store. `entitlement` is the initial subscription state; without it,
 * the state of the last run applies. A 'restorable' subscription appears only
 * after `restore`.
 */
export function createBilling(registry, {storage, entitlement}) {
  const listeners = new Set();
  let product = PRODUCTS[0];

  const getSubscription = registry.addState({
    name: 'entitlement',
    label: 'Subscription',
    values: ['none', 'active', 'expired', 'pending', 'refunded', 'restorable'],
    initialValue: entitlement,
    onChange(subscription) {
      listeners.forEach(listener => listener());
      return storage.setItem(
        STORAGE_KEY,
        JSON.stringify({subscription, product}),
      );
    },
  });
  const getPurchaseOutcome = registry.addState({
    name: 'purchase',
    label: 'Next purchase',
    values: ['success', 'cancelled', 'pending', 'refused'],
  });
  const getConnection = registry.addState({
    name: 'billing',
    label: 'Billing store',
    values: ['available', 'unreachable'],
  });

  const stateLoaded = readStoredJson(storage, STORAGE_KEY).then(stored => {
    product = stored?.product ?? product;
    if (stored && !entitlement && getSubscription() === 'none') {
      registry.setState('entitlement', stored.subscription);
    }
  });

  async function connect() {
    await stateLoaded;
    if (getConnection() === 'unreachable') {
      throw new CodedError('unreachable', 'The billing state is "unreachable"');
    }
  }

  async function currentEntitlement() {
    await connect();
    const subscription = getSubscription();
    const active = subscription === 'active';
    return {
      active,
      productId: active || subscription === 'expired' ? product.id : null,
      expiresAt: active
        ? Date.now() + DAY_COUNTS[product.period] * DAY_MS
        : null,
      isPending: subscription === 'pending',
    };
  }

  return {
    storeName: 'App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    currentEntitlement,

    async getProducts() {
      await connect();
      return PRODUCTS;
    },

    async buy(productId) {
      await connect();
      const outcome = getPurchaseOutcome();
      if (outcome === 'refused') {
        throw new CodedError('refused', 'The purchase state is "refused"');
      }
      if (outcome === 'cancelled') {
        return {status: 'cancelled'};
      }
      const isPending = outcome === 'pending';
      product = PRODUCTS.find(({id}) => id === productId);
      await registry.setState('entitlement', isPending ? 'pending' : 'active');
      return {status: isPending ? 'pending' : 'purchased'};
    },

    async restore() {
      await connect();
      if (getSubscription() === 'restorable') {
        await registry.setState('entitlement', 'active');
      }
      return currentEntitlement();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
