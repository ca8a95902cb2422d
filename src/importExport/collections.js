/** Returns the most frequent value, the earliest on a tie, or undefined for no values. */
export function findMostFrequent(values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

export function sumBy(values, getNumber) {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}
