import {AppRegistry, NativeModules} from 'react-native';

const TASK_KEY = 'keepTimersRunning';
const TASK_DURATION_MS = 30 * 1000;

function waitForTaskDuration() {
  return new Promise(resolve => setTimeout(resolve, TASK_DURATION_MS));
}

AppRegistry.registerHeadlessTask(TASK_KEY, () => waitForTaskDuration);

/**
 * Android only. React Native suspends timers in the background unless a headless
 * task is running, and `fetch` settles through a timer. This runs a task for
 * TASK_DURATION_MS. The system may still freeze the process sooner.
 */
export function keepTimersRunning() {
  NativeModules.DayleafHeadlessTask.startTask(TASK_KEY);
}
