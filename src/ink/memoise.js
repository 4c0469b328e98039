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
