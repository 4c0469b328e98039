import {isAlive} from 'mobx-state-tree';
import {useEffect} from 'react';
import {useStores} from '../../../stores/stores_context';

/** Returns the Exports store, and cancels its job when the sheet closes. */
export function useExports() {
  const {exports: store} = useStores();
  useEffect(
    () => () => {
      if (isAlive(store)) {
        store.reset();
      }
    },
    [store],
  );
  return store;
}
