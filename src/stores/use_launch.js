import {destroy} from 'mobx-state-tree';
import {useEffect, useState} from 'react';
import {openDatabase} from '../database/database';
import {Root} from './Root';

/** Opens the journal and launches its stores. Returns `{root, close}`. */
export async function launchStores(services) {
  const database = await openDatabase(services.database);
  const root = Root.create({}, {services, database});
  function close() {
    destroy(root);
    return database.close();
  }
  try {
    await root.launch();
  } catch (error) {
    await close();
    throw error;
  }
  return {root, close};
}

/** Returns `{root, error, retry}`; `root` and `error` are both unset while launching. */
export function useLaunch(services) {
  const [state, setState] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const launch = launchStores(services).catch(error => ({error}));
    launch.then(setState);
    return () => {
      launch.then(({close}) => close?.());
    };
  }, [services, attemptCount]);

  function retry() {
    setState({});
    setAttemptCount(count => count + 1);
  }

  return {root: state.root, error: state.error, retry};
}
