/** Caches `compute(object)` for as long as the immutable `object` lives. */
export function memoiseByObject(compute) {
  const results = new WeakMap();
  return object => {
    let result = results.get(object);
    if (result === undefined) {
      result = compute(object);
      results.set(object, result);
    }
    return result;
  };
}

const RUN_LENGTH = 64;

/**
 * Returns a function that splits a list of immutable objects into runs, and
 * returns `compute(run, parameter)` for each. Unchanged runs are cached, so
 * appending to a long list computes only its last run.
 */
export function memoiseByRun(compute) {
  const entriesByFirstObject = new WeakMap();
  return (objects, parameter) => {
    const results = [];
    for (let start = 0; start < objects.length; start += RUN_LENGTH) {
      const run = objects.slice(start, start + RUN_LENGTH);
      let entry = entriesByFirstObject.get(run[0]);
      if (
        entry?.run.length !== run.length ||
        entry.parameter !== parameter ||
        run.some((object, index) => object !== entry.run[index])
      ) {
        entry = {run, parameter, result: compute(run, parameter)};
        entriesByFirstObject.set(run[0], entry);
      }
      results.push(entry.result);
    }
    return results;
  };
}
