const DAY_MS = 24 * 60 * 60 * 1000;

const PRODUCTS = [
  {id: 'app.dayleaf.plus.monthly', period: 'month', displayPrice: '£2.99'},
  {id: 'app.dayleaf.plus.annual', period: 'year', displayPrice: '£19.99'},
];

export function createBilling(registry, {entitlement} = {}) {
  const listeners = new Set();
  const getEntitlementState = registry.addState({
    name: 'entitlement',
    label: 'Subscription',
    values: ['none', 'active', 'expired'],
    initialValue: entitlement,
    onChange: () => listeners.forEach(listener => listener()),
  });

  async function currentEntitlement() {
    const active = getEntitlementState() === 'active';
    return {
      active,
      productId: active ? PRODUCTS[0].id : null,
      expiresAt: active ? Date.now() + 30 * DAY_MS : null,
      isPending: false,
    };
  }

  return {
    storeName: 'App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getProducts: async () => PRODUCTS,
    async buy() {
      registry.setState('entitlement', 'active');
      return {status: 'purchased'};
    },
    restore: currentEntitlement,
    currentEntitlement,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
