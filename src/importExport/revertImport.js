import { getReferencedExerciseIds } from '../training/exerciseEdits';
import { listItems } from '../training/routineEdits';
import { assignOrder, indexById, unionById } from '../utils/collections';
import { sortCheckIns, sortSessions } from '../utils/sessionRecords';
import { unarchiveExercises } from './unarchiveExercises';

/**
 * Reverts one collection. A record that the import added is removed unless
 * `isInUse(record, importedRecord)`. One that it replaced or removed comes back, unless it has
 * changed since.
 */
function revertRecords({ before, after, current }, collection, isInUse) {
  const beforeById = indexById(before[collection]);
  const afterById = indexById(after[collection]);
  const records = current[collection].flatMap((record) => {
    const previous = beforeById.get(record.id);
    const imported = afterById.get(record.id);
    if (!imported) return [record];
    if (!previous) return isInUse(record, imported) ? [record] : [];
    return [record === imported ? previous : record];
  });
  const removedRecords = before[collection].filter(({ id }) => !afterById.has(id));
  return unionById(records, removedRecords);
}

function hasNewRecord(records, importedRecords) {
  const importedById = indexById(importedRecords);
  return records.some(({ id }) => !importedById.has(id));
}

function revertSessions(snapshots) {
  const listSets = (session) => session.exercises.flatMap(({ sets }) => sets);
  const hasNewSet = (session, imported) =>
    session !== imported && hasNewRecord(listSets(session), listSets(imported));
  return sortSessions(revertRecords(snapshots, 'sessions', hasNewSet));
}

/** The imported days stay or go together, so that no partial routine is left. */
function revertRoutineDays(snapshots, sessions) {
  const { before, after, current } = snapshots;
  const previousDaysById = indexById(before.routineDays);
  const importedDaysById = indexById(
    after.routineDays.filter(({ id }) => !previousDaysById.has(id)),
  );
  const previousSessionsById = indexById(before.sessions);
  const isTrained = sessions.some(
    ({ id, routineDayId }) => !previousSessionsById.has(id) && importedDaysById.has(routineDayId),
  );
  const isExtended = hasNewRecord(
    listItems(current.routineDays.filter(({ id }) => importedDaysById.has(id))),
    listItems(after.routineDays),
  );
  return assignOrder(revertRecords(snapshots, 'routineDays', () => isTrained || isExtended));
}

function revertExercises(snapshots, { sessions, routineDays }) {
  const usedIds = getReferencedExerciseIds({ routineDays, sessions });
  const exercises = revertRecords(snapshots, 'exercises', ({ id }) => usedIds.has(id));
  return unarchiveExercises(exercises, routineDays);
}

function revertSettings({ before, after, current }) {
  if (before.settings === after.settings) return current.settings;
  const entries = Object.entries(current.settings).map(([name, value]) => [
    name,
    value === after.settings[name] ? before.settings[name] : value,
  ]);
  return Object.fromEntries(entries);
}

/**
 * Returns the data `current` without the import that turned `before` into `after`, where
 * `snapshots` is `{ before, after, current }`. Later records stay, with all that they refer to.
 */
export function revertImport(snapshots) {
  const sessions = revertSessions(snapshots);
  const routineDays = revertRoutineDays(snapshots, sessions);
  const checkInIds = new Set(sessions.map(({ checkInId }) => checkInId));
  return {
    settings: revertSettings(snapshots),
    exercises: revertExercises(snapshots, { sessions, routineDays }),
    routineDays,
    checkIns: sortCheckIns(revertRecords(snapshots, 'checkIns', ({ id }) => checkInIds.has(id))),
    sessions,
  };
}
