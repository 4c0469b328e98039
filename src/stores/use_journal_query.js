import {NavigationContext} from '@react-navigation/native';
import {getEnv} from 'mobx-state-tree';
import {useCallback, useContext, useEffect, useState} from 'react';
import {useStores} from './stores_context';

/**
 * Runs `query(session)`, which must be memoised, and again after each commit.
 * Returns `{data, error, retry}`; `data` is undefined until this query's first
 * result. It keeps its last result and runs nothing while `isEnabled` is false
 * or its screen is covered, so it costs the editor's saves no time.
 */
export function useJournalQuery(query, {isEnabled = true} = {}) {
  const {database} = getEnv(useStores());
  // Undefined in a sheet. `useIsFocused` would render the caller on each blur.
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    let isQueued = false;
    let isDeferred = false;
    async function runQuery() {
      isDeferred = navigation?.isFocused() === false;
      if (isQueued || isDeferred) {
        return;
      }
      isQueued = true;
      const outcome = await database
        .read(session => {
          isQueued = false;
          return isCurrent ? query(session) : undefined;
        })
        .then(
          data => ({data}),
          error => ({error}),
        );
      if (isCurrent) {
        setResult({query, ...outcome});
      }
    }
    runQuery();
    const unsubscribe = database.subscribe(runQuery);
    const removeFocusListener = navigation?.addListener(
      'focus',
      () => isDeferred && runQuery(),
    );
    return () => {
      isCurrent = false;
      unsubscribe();
      removeFocusListener?.();
    };
  }, [database, navigation, query, isEnabled, attemptCount]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  const {data, error} = result?.query === query ? result : {};
  return {data, error, retry};
}
