import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {
  cachedEntitlementSchema,
  getNextCheckDelay,
  isCachedEntitlementValid,
  NO_ENTITLEMENT,
} from '../../../utils/entitlement';
import {readStoredJson} from '../../../utils/stored_json';

const STORAGE_KEY = 'entitlement';

/** Whether the user may start responses: the store's answer, else the cached one. */
export const Entitlement = types
  .model('Entitlement', {
    entitlement: types.frozen(NO_ENTITLEMENT),
    isEntitled: false,
    isPending: false,
    isStoreUnreachable: false,
  })
  .views(self => ({
    /** 'active', 'pending', 'unconfirmed' (the grace period has ended), 'ended' or 'none'. */
    get status() {
      if (self.isEntitled) {
        return 'active';
      }
      if (self.isPending) {
        return 'pending';
      }
      if (self.entitlement.active) {
        return 'unconfirmed';
      }
      return self.entitlement.productId ? 'ended' : 'none';
    },
  }))
  .actions(self => {
    const {billing, settingsStorage} = getEnv(self).services;
    let requestCount = 0;
    let answeredRequestIndex = 0;
    let checkTimer;

    function scheduleCheck() {
      clearTimeout(checkTimer);
      if (self.entitlement.active) {
        const delay = getNextCheckDelay(self.entitlement, Date.now());
        checkTimer = setTimeout(self.checkEntitlement, delay);
      }
    }

    return {
      applyCache(entitlement, {isStoreUnreachable}) {
        self.entitlement = entitlement;
        self.isEntitled = isCachedEntitlementValid(entitlement, Date.now());
        self.isStoreUnreachable = isStoreUnreachable;
        scheduleCheck();
      },

      /** Applies the store's answer, unless a later request has been answered. */
      applyAnswer(
        {active, productId, expiresAt, isPending},
        requestIndex = ++requestCount,
      ) {
        if (requestIndex < answeredRequestIndex) {
          return;
        }
        answeredRequestIndex = requestIndex;
        self.entitlement = {
          active,
          // The last product tells an ended subscription from none.
          productId: productId ?? self.entitlement.productId,
          expiresAt,
          lastCheckedAt: Date.now(),
        };
        self.isEntitled = active;
        self.isPending = isPending;
        self.isStoreUnreachable = false;
        scheduleCheck();
        // If the write fails, the next check writes again.
        settingsStorage
          .setItem(STORAGE_KEY, JSON.stringify(self.entitlement))
          .catch(() => {});
      },

      /** Never rejects. */
      async checkEntitlement() {
        const requestIndex = ++requestCount;
        const answer = await billing.currentEntitlement().catch(() => null);
        if (!isAlive(self)) {
          return;
        }
        if (answer) {
          self.applyAnswer(answer, requestIndex);
        } else if (requestIndex > answeredRequestIndex) {
          self.applyCache(self.entitlement, {isStoreUnreachable: true});
        }
      },

      async load() {
        const cache = await readStoredJson(settingsStorage, STORAGE_KEY);
        self.applyCache(cachedEntitlementSchema.parse(cache), {
          isStoreUnreachable: false,
        });
      },

      start() {
        const {lifecycle} = getRoot(self);
        self.checkEntitlement();
        addDisposer(self, billing.subscribe(self.checkEntitlement));
        addDisposer(
          self,
          reaction(
            () => lifecycle.isActive,
            isActive => isActive && self.checkEntitlement(),
          ),
        );
      },

      beforeDestroy() {
        clearTimeout(checkTimer);
      },
    };
  });
