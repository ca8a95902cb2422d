import { buildPreview } from './buildPreview';
import { createExerciseIndex } from './exercises/createExerciseIndex';
import { createExercises } from './exercises/createExercises';
import { resolveUnits } from './exercises/resolveUnits';
import { createTooManySetsResult, MAX_HISTORY_SET_COUNT } from './importLimits';
import { runToCompletion } from './progress';
import { createErrorResult, createQuestionResult } from './results';
import { createSkipLog } from './rows/createSkipLog';
import { detectConventions } from './rows/detectConventions';
import { findHeader } from './rows/findHeader';
import { readRows } from './rows/readRows';
import { buildSessions } from './sessions/buildSessions';
import { excludeStoredSessions } from './sessions/excludeStoredSessions';
import { groupWorkouts } from './sessions/groupWorkouts';
import { countSets } from './sessions/sessionQueries';

/** Returns `{ source, workouts, skippedRows, ignoredRowCount }`, `{ question }` or `{ error }`. */
function* readWorkouts({ text, answers, maxSetCount, now }) {
  const { header, error } = findHeader(text);
  if (error) return { error };

  const skipLog = createSkipLog();
  const table = yield* readRows({ text, header, skipLog, maxSetCount });
  if (table.error) return table;
  const { rows, ignoredRowCount } = table;

  const conventions = detectConventions({ ...table, delimiter: header.delimiter, answers });
  if (conventions.question) return conventions;

  const workouts = yield* groupWorkouts({ rows, conventions, skipLog, now });
  const skippedRows = skipLog.getEntries();
  if (workouts.length === 0) return createErrorResult('noSets', { skippedRows });
  return { source: header.source, workouts, skippedRows, ignoredRowCount };
}

/** The heaviest recent set is the one whose unit the lifter knows at a glance. */
function createUnitQuestion(workouts) {
  const { block, set } = workouts
    .at(-1)
    .rows.reduce((top, row) => (row.set.weight > top.set.weight ? row : top));
  const { weight, reps } = set;
  return createQuestionResult('unit', { exerciseName: block.exerciseName, weight, reps });
}

/** Returns `{ fileSessions, createdExercises }` for `workouts`, with the newest session first. */
function* buildRecords({ workouts, library, storedSessions, fileUnit, mayHoldConversions, now }) {
  const { findFileExercise, getFileExercises } = createExerciseIndex(library);
  const sessions = yield* buildSessions({ workouts, storedSessions, findFileExercise });
  const fileExercises = yield* resolveUnits({
    fileExercises: getFileExercises(),
    fileUnit,
    mayHoldConversions,
  });
  const createdExercises = yield* createExercises({ fileExercises, library, now });
  return { fileSessions: sessions.reverse(), createdExercises };
}

/**
 * Turns CSV `text` into records without changing anything. The generator yields its progress, from
 * 0 to 1, and returns one of:
 * - `{ preview }`: what the import would add to the stored `exercises` and `sessions`;
 * - `{ question: { code, params } }`: run it again with `answers[code]` set;
 * - `{ error: { code, params } }`.
 */
export function* importCsvInSteps({
  text,
  exercises = [],
  sessions = [],
  now,
  answers = {},
  getDayName = (number) => `Day ${number}`,
}) {
  const storedSetCount = countSets(sessions);
  const maxSetCount = MAX_HISTORY_SET_COUNT + storedSetCount;
  const file = yield* readWorkouts({ text, answers, maxSetCount, now });
  if (!file.workouts) return file;
  const { workouts, ...fileSummary } = file;

  const fileUnit = workouts.findLast((workout) => workout.unit)?.unit ?? answers.unit;
  if (!fileUnit) return createUnitQuestion(workouts);

  const { fileSessions, createdExercises } = yield* buildRecords({
    workouts,
    library: exercises,
    storedSessions: sessions,
    fileUnit,
    mayHoldConversions: file.source !== 'setlight',
    now,
  });
  const preview = buildPreview({
    ...fileSummary,
    fileSessions,
    newSessions: excludeStoredSessions(fileSessions, sessions),
    library: exercises,
    createdExercises,
    getDayName,
  });
  if (preview.setCount > 0 && storedSetCount + preview.setCount > MAX_HISTORY_SET_COUNT) {
    return createTooManySetsResult();
  }
  return { preview };
}

/** Runs `importCsvInSteps` without pausing. */
export function importCsv(input) {
  return runToCompletion(importCsvInSteps(input));
}
