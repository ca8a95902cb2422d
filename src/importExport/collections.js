/** Returns the most frequent value, the earliest on a tie, or undefined for no values. */
export function findMostFrequent(values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

export function sumBy(values, getNumber) {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}

/**
 * Caches `compute` by its only argument, which must be defined. An export repeats a few cell texts
 * thousands of times, mostly in consecutive rows.
 */
export function memoize(compute) {
  const results = new Map();
  let lastKey;
  let lastResult;
  return (key) => {
    if (key === lastKey) return lastResult;
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    lastKey = key;
    lastResult = result;
    return result;
  };
}
