import {getEnv} from 'mobx-state-tree';
import {useCallback, useEffect, useState} from 'react';
import {useStores} from './stores_context';

/**
 * Runs `query(session)`, which must be memoised, and again after each commit.
 * Returns `{data, error, retry}`; `data` is undefined until this query's first
 * result. With `isEnabled` false it keeps its last result and runs nothing, so
 * pass `useIsFocused()` from a screen that the editor can cover.
 */
export function useJournalQuery(query, {isEnabled = true} = {}) {
  const {database} = getEnv(useStores());
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    let isQueued = false;
    async function runQuery() {
      if (isQueued) {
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
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, query, isEnabled, attemptCount]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  const {data, error} = result?.query === query ? result : {};
  return {data, error, retry};
}
