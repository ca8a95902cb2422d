export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Groups `records` by `getKey(record)`, keeping their order within each group. */
export function groupBy(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}

/** Returns `records` with the one whose id is `id` replaced by `update(record)`. */
export function updateById(records, id, update) {
  return records.map((record) => (record.id === id ? update(record) : record));
}

/** Returns `records` followed by those of `otherRecords` whose id is not among them. */
export function unionById(records, otherRecords) {
  if (otherRecords.length === 0) return records;
  const ids = new Set(records.map((record) => record.id));
  return records.concat(otherRecords.filter((record) => !ids.has(record.id)));
}

/** Sets each record's `order` to its index, keeping the records that already have it. */
export function assignOrder(records) {
  return records.map((record, order) => (record.order === order ? record : { ...record, order }));
}

/** Orders strings by code unit, which is chronological for ISO dates and timestamps. */
export function compareText(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function areSameElements(a, b) {
  return a.length === b.length && a.every((element, index) => element === b[index]);
}

/** Returns how many elements at the end of `a` and `b` are the same references. */
export function countCommonSuffix(a, b) {
  const maxCount = Math.min(a.length, b.length);
  let count = 0;
  while (count < maxCount && a[a.length - 1 - count] === b[b.length - 1 - count]) count += 1;
  return count;
}
