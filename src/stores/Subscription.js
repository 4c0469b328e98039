import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {Entitlement} from './models/prompts/Entitlement';

/** The entitlement, and the plans, purchases and restores that change it. */
export const Subscription = Entitlement.named('Subscription')
  .props({
    products: types.frozen([]),
    productsStatus: types.optional(
      types.enumeration(['loading', 'loaded', 'unreachable', 'refused']),
      'loading',
    ),
    /** The store dialogue that is in progress. */
    activity: types.maybeNull(types.enumeration(['buy', 'restore'])),
  })
  .views(self => ({
    /** Undefined without a subscription, and until `products` have loaded. */
    get activeProduct() {
      const {productId} = self.entitlement;
      return self.products.find(({id}) => self.isEntitled && id === productId);
    },
  }))
  .actions(self => {
    const {billing} = getEnv(self).services;

    const getFailureCode = error =>
      error.code === 'unreachable' ? 'unreachable' : 'refused';

    /** Runs one store dialogue at a time. Resolves to its outcome, or null if one is open. */
    const runActivity = flow(function* (activity, task) {
      if (self.activity) {
        return null;
      }
      self.activity = activity;
      try {
        return yield getRoot(self).lock.runWithoutLocking(task);
      } catch (error) {
        return getFailureCode(error);
      } finally {
        self.activity = null;
      }
    });

    return {
      loadProducts: flow(function* () {
        self.productsStatus = 'loading';
        try {
          self.products = yield billing.getProducts();
          self.productsStatus = 'loaded';
        } catch (error) {
          self.productsStatus = getFailureCode(error);
        }
      }),

      /** Resolves to 'purchased', 'pending', 'cancelled', 'refused' or 'unreachable'. */
      buy: productId =>
        runActivity('buy', async () => {
          const {status} = await billing.buy(productId);
          if (status !== 'cancelled') {
            // The purchase counts even if the check for its expiry fails.
            const active = status === 'purchased';
            self.applyAnswer({
              active,
              productId: active ? productId : null,
              expiresAt: null,
              isPending: !active,
            });
            self.checkEntitlement();
          }
          return status;
        }),

      /** Resolves to 'restored', 'pending', 'nothingToRestore', 'refused' or 'unreachable'. */
      restore: () =>
        runActivity('restore', async () => {
          const answer = await billing.restore();
          self.applyAnswer(answer);
          if (answer.active) {
            return 'restored';
          }
          return answer.isPending ? 'pending' : 'nothingToRestore';
        }),
    };
  });
