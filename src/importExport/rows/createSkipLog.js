const EXAMPLE_COUNT = 3;

/** Counts skipped rows by reason and keeps the first row numbers of each. */
export function createSkipLog() {
  const entries = new Map();
  return {
    add(reason, rowNumber) {
      if (!entries.has(reason)) entries.set(reason, { reason, count: 0, rowNumbers: [] });
      const entry = entries.get(reason);
      entry.count += 1;
      if (entry.rowNumbers.length < EXAMPLE_COUNT) entry.rowNumbers.push(rowNumber);
    },
    /** Returns `[{ reason, count, rowNumbers }]`, the most frequent reason first. */
    getEntries: () => [...entries.values()].sort((first, second) => second.count - first.count),
  };
}
