/**
 * Caches `compute` by its only argument, which must be defined. An export repeats a few cell texts
 * thousands of times, mostly in consecutive rows.
 */
export function memoize(compute, maxSize = Infinity) {
  const results = new Map();
  let lastKey;
  let lastResult;
  return (key) => {
    if (key === lastKey) return lastResult;
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      if (results.size < maxSize) results.set(key, result);
    }
    lastKey = key;
    lastResult = result;
    return result;
  };
}
