import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {addDisposer, types} from 'mobx-state-tree';
import {AppState} from 'react-native';
import {toCalendarDate} from '../utils/dates';

const getToday = () => toCalendarDate(Date.now());

/** The app's foreground state and the local date, for other stores to react to. */
export const Lifecycle = types
  .model('Lifecycle', {
    appState: 'active',
    today: types.optional(types.string, getToday),
  })
  .views(self => ({
    get isActive() {
      return self.appState === 'active';
    },
  }))
  .actions(self => {
    let midnightTimer;
    return {
      refreshToday() {
        self.today = getToday();
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(
          self.refreshToday,
          startOfTomorrow() - Date.now(),
        );
      },

      setAppState(appState) {
        self.appState = appState;
        self.refreshToday();
      },

      start() {
        self.refreshToday();
        const subscription = AppState.addEventListener(
          'change',
          self.setAppState,
        );
        addDisposer(self, () => {
          subscription.remove();
          clearTimeout(midnightTimer);
        });
      },
    };
  });
