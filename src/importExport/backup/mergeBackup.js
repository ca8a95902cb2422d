import { redirectReferences } from '../../training/redirectReferences';
import { listItems } from '../../training/routineEdits';
import { assignOrder, indexById } from '../../utils/collections';
import { sortCheckIns } from '../../utils/sessionRecords';
import { createUniqueNamer } from '../names';
import { countSets } from '../sessions/sessionQueries';
import { unarchiveExercises } from '../unarchiveExercises';
import { mergeExercises } from './mergeExercises';
import { mergeSessions } from './mergeSessions';

function getNewDays(storedDays, fileDays) {
  const storedById = indexById(storedDays);
  const storedItemsById = indexById(listItems(storedDays));
  const getUniqueName = createUniqueNamer(storedDays.map(({ name }) => name));
  return fileDays
    .filter(({ id }) => !storedById.has(id))
    .map((day) => ({
      ...day,
      name: getUniqueName(day.name),
      items: assignOrder(day.items.filter(({ id }) => !storedItemsById.has(id))),
    }));
}

/** A date that already has a check-in takes another only for a session that refers to it. */
function getNewCheckIns(storedCheckIns, fileCheckIns, sessions) {
  const storedById = indexById(storedCheckIns);
  const storedDates = new Set(storedCheckIns.map(({ date }) => date));
  const referencedIds = new Set(sessions.map(({ checkInId }) => checkInId));
  return fileCheckIns.filter(
    ({ id, date }) => !storedById.has(id) && (!storedDates.has(date) || referencedIds.has(id)),
  );
}

function countRecords({ exercises, routineDays, checkIns, sessions }) {
  return {
    exerciseCount: exercises.length,
    dayCount: routineDays.length,
    checkInCount: checkIns.length,
    sessionCount: sessions.length,
    setCount: countSets(sessions),
  };
}

const hasRecords = (counts) => Object.values(counts).some((count) => count > 0);

/**
 * Merges a `backup` from `parseBackup` into the store's `data` at time `now`, changing neither.
 * docs/backup.md gives the rules. Returns:
 * - `data`: the merged data;
 * - `contents`: what the file holds, `{ exportedAt, ...counts }`;
 * - `added`: the counts of what is new, `{ exerciseCount, dayCount, checkInCount, sessionCount,
 *   setCount }`, which include replaced placeholders and the sets of repaired sessions;
 * - `repairedSessionCount`, `isSettingsRestored` and `hasChanges`.
 */
export function mergeBackup({ data, backup, now }) {
  const merged = mergeExercises(data.exercises, backup.data.exercises);
  const stored = redirectReferences(data, merged.storedRedirects);
  const file = redirectReferences(backup.data, merged.fileRedirects);

  const newDays = getNewDays(stored.routineDays, file.routineDays);
  const { sessions, newSessions, repairedSessionCount } = mergeSessions(
    stored.sessions,
    file.sessions,
    now,
  );
  const newCheckIns = getNewCheckIns(stored.checkIns, file.checkIns, sessions);

  const storedCounts = countRecords(data);
  const isSettingsRestored = !hasRecords(storedCounts);
  const { disclaimerAccepted } = data.settings;
  const settings = isSettingsRestored
    ? { ...file.settings, disclaimerAccepted, lastExportedAt: backup.exportedAt }
    : data.settings;

  const added = {
    exerciseCount: merged.newExercises.length,
    dayCount: newDays.length,
    checkInCount: newCheckIns.length,
    sessionCount: newSessions.length,
    setCount: countSets(sessions) - storedCounts.setCount,
  };
  const hasRepairs = repairedSessionCount > 0 || merged.storedRedirects.size > 0;
  return {
    data: {
      settings,
      exercises: unarchiveExercises(merged.exercises, newDays),
      routineDays: assignOrder([...stored.routineDays, ...newDays]),
      checkIns: sortCheckIns([...stored.checkIns, ...newCheckIns]),
      sessions,
    },
    contents: { exportedAt: backup.exportedAt, ...countRecords(backup.data) },
    added,
    repairedSessionCount,
    isSettingsRestored,
    hasChanges: hasRecords(added) || hasRepairs || isSettingsRestored,
  };
}
