import {reaction, when} from 'mobx';
import {addDisposer, flow, getEnv, getRoot, types} from 'mobx-state-tree';

const STORAGE_KEY = 'appLock';

// Android backgrounds the app for the share sheet, a purchase and the document
// picker. Someone who stays away longer than this has left the app.
const MAX_EXEMPT_ABSENCE_MS = 5 * 60 * 1000;

/** The optional app lock. Its setting belongs to this device: it is not synced or backed up. */
export const Lock = types
  .model('Lock', {
    isEnabled: false,
    isLocked: false,
    isAuthenticating: false,
  })
  .actions(self => {
    const {authentication, settingsStorage} = getEnv(self).services;
    let exemptionCount = 0;
    let backgroundTime = null;

    function* authenticate(reason) {
      self.isAuthenticating = true;
      try {
        return (yield authentication.isAvailable())
          ? yield authentication.authenticate(reason)
          : 'unavailable';
      } catch {
        return 'failed';
      } finally {
        self.isAuthenticating = false;
      }
    }

    return {
      load: flow(function* () {
        self.isEnabled = (yield settingsStorage.getItem(STORAGE_KEY)) === 'on';
        self.isLocked = self.isEnabled;
      }),

      start() {
        const {lifecycle} = getRoot(self);
        addDisposer(
          self,
          reaction(() => lifecycle.appState, self.handleAppState),
        );
        authentication.setContentHidden(self.isEnabled);
        self.unlock();
      },

      handleAppState(appState) {
        if (!self.isEnabled || self.isAuthenticating) {
          return;
        }
        if (appState === 'background') {
          backgroundTime = Date.now();
          self.isLocked ||= exemptionCount === 0;
        } else if (appState === 'active' && backgroundTime !== null) {
          // Absolute, so that setting the clock back does not shorten the absence.
          const absenceMs = Math.abs(Date.now() - backgroundTime);
          self.isLocked ||= absenceMs > MAX_EXEMPT_ABSENCE_MS;
          backgroundTime = null;
          self.unlock();
        }
      },

      unlock: flow(function* () {
        if (!self.isLocked || self.isAuthenticating) {
          return;
        }
        const outcome = yield* authenticate('Unlock your journal');
        // Removing the device's passcode took that passcode, so it was the owner.
        self.isLocked = outcome !== 'success' && outcome !== 'unavailable';
        if (outcome === 'unavailable') {
          getRoot(self).notices.show(
            'This device has no passcode, so Dayleaf can’t be locked.',
          );
        }
      }),

      setEnabled: flow(function* (isEnabled) {
        if (self.isAuthenticating) {
          return;
        }
        const {lifecycle, notices} = getRoot(self);
        const outcome = yield* authenticate(
          isEnabled ? 'Turn on the app lock' : 'Turn off the app lock',
        );
        if (outcome === 'unavailable' && isEnabled) {
          notices.show('Set a passcode for this device first.');
          return;
        }
        if (outcome !== 'success' && outcome !== 'unavailable') {
          // Leaving the app cancels the prompt, while changes of state are ignored.
          self.handleAppState(lifecycle.appState);
          return;
        }
        try {
          yield settingsStorage.setItem(STORAGE_KEY, isEnabled ? 'on' : 'off');
          self.isEnabled = isEnabled;
          authentication.setContentHidden(isEnabled);
        } catch {
          notices.show('The app lock couldn’t be changed. Please try again.');
        }
      }),

      /**
       * Runs `task`, which shows a system screen, without the lock engaging. If a
       * long absence engages it anyway, the result waits until it is unlocked.
       */
      runWithoutLocking: flow(function* (task) {
        exemptionCount += 1;
        let result;
        try {
          result = yield task();
        } finally {
          exemptionCount -= 1;
        }
        yield when(() => !self.isLocked);
        return result;
      }),
    };
  });
