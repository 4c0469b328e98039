// Long computations are generators that yield between short steps, so that one
// implementation runs either at once or without blocking the stylus.
import {CodedError} from './coded_error';
import {yieldToEventLoop} from './yield_to_event_loop';

const TASK_DURATION_MS = 6;

/** Like `items.map(convert)`, with one step for each item. */
export function* mapInSteps(items, convert) {
  const results = [];
  for (let index = 0; index < items.length; index++) {
    results.push(convert(items[index], index));
    yield;
  }
  return results;
}

/** Runs the generator `steps` to its end, and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/**
 * Runs the generator `steps` in short tasks, and resolves to its result. Rejects
 * with the code 'cancelled' if `canContinue()` is false before a task.
 */
export async function runStepsInTasks(steps, canContinue) {
  let step;
  do {
    await yieldToEventLoop();
    if (!canContinue()) {
      throw new CodedError('cancelled', 'canContinue() returned false');
    }
    const endTime = performance.now() + TASK_DURATION_MS;
    do {
      step = steps.next();
    } while (!step.done && performance.now() < endTime);
  } while (!step.done);
  return step.value;
}
