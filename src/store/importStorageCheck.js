import { createErrorResult } from '../importExport/results';
import { getKeyMonth } from '../storage/documentFormat';
import { EMPTY_DATA, findOversizedDocument, getChangedDocuments } from '../storage/documents';
import { ALL_KEYS } from '../storage/readDocuments';
import { getMonth } from '../utils/calendar';
import { areSameElements, groupBy } from '../utils/collections';

function groupByMonth(sessions) {
  return groupBy(sessions, ({ startedAt }) => getMonth(startedAt));
}

/** Splits a change into `[before, after]` pairs: one per month of sessions, and one for the rest. */
function splitChange(previousData, data) {
  const previousMonths = groupByMonth(previousData.sessions);
  const monthChanges = [...groupByMonth(data.sessions)]
    .filter(([month, sessions]) => !areSameElements(sessions, previousMonths.get(month) ?? []))
    .map(([, sessions]) => [EMPTY_DATA, { ...EMPTY_DATA, sessions }]);
  const otherChange = [previousData, { ...data, sessions: previousData.sessions }];
  return [otherChange, ...monthChanges];
}

export function isKeyWritable({ unreadableKeys, hasNewerFormat }, key) {
  return !hasNewerFormat && !unreadableKeys.includes(ALL_KEYS) && !unreadableKeys.includes(key);
}

/**
 * Checks that storage can take the change from `previousData` to `data`. The generator yields its
 * progress, from 0 to 1, and returns `{ error }` or null.
 */
export function* checkStorageInSteps({ previousData, data, storageStatus }) {
  const changes = splitChange(previousData, data);
  for (const [index, [before, after]] of changes.entries()) {
    yield index / changes.length;
    const keys = [...getChangedDocuments(before, after).keys()];
    if (!keys.every((key) => isKeyWritable(storageStatus, key))) {
      return createErrorResult('storageUnreadable');
    }
    const oversizedKey = findOversizedDocument(before, after);
    if (oversizedKey === null) continue;
    const month = getKeyMonth(oversizedKey);
    return month
      ? createErrorResult('monthTooLarge', { month })
      : createErrorResult('libraryTooLarge');
  }
  return null;
}
