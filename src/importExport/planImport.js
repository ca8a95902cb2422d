import { listItems } from '../training/routineEdits';
import { indexById } from '../utils/collections';
import { sortSessions } from '../utils/sessionRecords';
import { mergeBackup } from './backup/mergeBackup';
import { isJsonText, parseBackupInSteps } from './backup/parseBackup';
import { importCsvInSteps } from './importCsv';
import { listDates } from './sessions/sessionQueries';

function addPreviewRecords(data, { sessions, newExercises, repairedExercises }) {
  const repairedById = indexById(repairedExercises);
  const storedExercises = data.exercises.map(
    (exercise) => repairedById.get(exercise.id) ?? exercise,
  );
  return {
    ...data,
    exercises: [...storedExercises, ...newExercises],
    sessions: sortSessions([...data.sessions, ...sessions]),
  };
}

function* planCsvImport({ data, ...input }) {
  const { exercises, sessions, routineDays } = data;
  const result = yield* importCsvInSteps({ ...input, exercises, sessions });
  if (!result.preview) return result;

  const { preview } = result;
  const hasChanges = preview.sessions.length > 0 || preview.repairedExercises.length > 0;
  const plan = {
    kind: 'csv',
    sessionDates: preview.sessionDates,
    preview,
    data: hasChanges ? addPreviewRecords(data, preview) : data,
    hasChanges,
    added: {
      sessionCount: preview.sessions.length,
      setCount: preview.setCount,
      exerciseCount: preview.newExercises.length,
    },
    suggestedRoutine: listItems(routineDays).length > 0 ? [] : preview.suggestedRoutine,
  };
  return { plan };
}

function* planRestore({ text, data, now }) {
  const { backup, error } = yield* parseBackupInSteps(text);
  if (error) return { error };
  yield 1;

  const { data: mergedData, hasChanges, added, ...preview } = mergeBackup({ data, backup, now });
  const plan = {
    kind: 'backup',
    sessionDates: listDates(backup.data.sessions),
    preview,
    data: hasChanges ? mergedData : data,
    hasChanges,
    added,
    suggestedRoutine: [],
  };
  return { plan };
}

/**
 * Computes what the CSV or JSON `text` would make of the store's `data`, changing nothing. The
 * generator yields its progress, from 0 to 1, and returns `{ question }`, `{ error }` or `{ plan }`:
 * - `kind`: 'csv' or 'backup';
 * - `sessionDates`: the date of every session in the file, oldest first;
 * - `data`, `hasChanges`: the data after the import, and whether it differs;
 * - `added`: `{ sessionCount, setCount, exerciseCount }`, and more counts for a backup;
 * - `preview`: that of `importCsvInSteps`, or the other fields of `mergeBackup`;
 * - `suggestedRoutine`: empty when `data` has a routine.
 */
export function planImportInSteps(input) {
  return isJsonText(input.text) ? planRestore(input) : planCsvImport(input);
}
