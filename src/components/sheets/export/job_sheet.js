import {observer} from 'mobx-react';
import {isAlive} from 'mobx-state-tree';
import {useEffect} from 'react';
import {useStores} from '../../../stores/stores_context';
import {Sheet} from '../sheet';

/**
 * A Sheet that cancels the Exports store's job when it closes. While a job
 * runs, a stray tap or swipe does not close it.
 */
export const JobSheet = observer(function JobSheetView(props) {
  const {exports: store} = useStores();
  useEffect(
    () => () => {
      if (isAlive(store)) {
        store.reset();
      }
    },
    [store],
  );
  return (
    <Sheet
      closeOnTouchBackdrop={!store.isRunning}
      gestureEnabled={!store.isRunning}
      {...props}
    />
  );
});
