import { createErrorResult } from './results';

export const MAX_FILE_MEGABYTES = 64;

/** A CSV import may not take the history past this many sets. */
export const MAX_HISTORY_SET_COUNT = 100_000;

export function createTooManySetsResult() {
  return createErrorResult('tooManySets', { maxSetCount: MAX_HISTORY_SET_COUNT });
}
