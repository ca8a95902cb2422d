/** Returns a Map from each key to its values, in their original order. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Returns the most frequent value, the earliest on a tie, or undefined for no values. */
export function findMostFrequent(values) {
  let largestGroup = [];
  for (const group of groupBy(values, (value) => value).values()) {
    if (group.length > largestGroup.length) largestGroup = group;
  }
  return largestGroup[0];
}

export function sumBy(values, getNumber) {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}

/** Caches `compute` by its only argument. An export repeats a few cell texts thousands of times. */
export function memoize(compute) {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
