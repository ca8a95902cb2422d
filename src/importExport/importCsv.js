import { getLoggedSetCount } from '../training/session/progress';
import { buildPreview } from './buildPreview';
import { sumBy } from './collections';
import { resolveExercises } from './exercises/resolveExercises';
import { MAX_HISTORY_SET_COUNT } from './importLimits';
import { runToCompletion } from './progress';
import { createErrorResult, createQuestionResult } from './results';
import { createSkipLog } from './rows/createSkipLog';
import { detectConventions } from './rows/detectConventions';
import { findHeader } from './rows/findHeader';
import { readRows } from './rows/readRows';
import { buildSessions } from './sessions/buildSessions';
import { groupWorkouts } from './sessions/groupWorkouts';

function countSets(sessions) {
  return sumBy(sessions, getLoggedSetCount);
}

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

function findLatestUnit(workouts) {
  const hasUnit = (row) => row.unit !== null;
  return workouts.findLast((workout) => workout.rows.some(hasUnit))?.rows.find(hasUnit).unit;
}

/** The heaviest recent set is the one whose unit the lifter knows at a glance. */
function createUnitQuestion(workouts) {
  const { exerciseName, weight, reps } = workouts[workouts.length - 1].rows.reduce((top, row) =>
    row.weight > top.weight ? row : top,
  );
  return createQuestionResult('unit', { exerciseName, weight, reps });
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

  const fileUnit = findLatestUnit(workouts) ?? answers.unit;
  if (!fileUnit) return createUnitQuestion(workouts);

  const createdExercises = yield* resolveExercises({
    workouts,
    library: exercises,
    fileUnit,
    mayHoldConversions: file.source !== 'setlight',
    now,
  });
  const { fileSessions, newSessions } = yield* buildSessions({
    workouts,
    storedSessions: sessions,
  });

  const preview = buildPreview({
    ...fileSummary,
    fileSessions,
    newSessions,
    library: exercises,
    createdExercises,
    getDayName,
  });
  if (preview.setCount > 0 && storedSetCount + preview.setCount > MAX_HISTORY_SET_COUNT) {
    return createErrorResult('tooManySets', { maxSetCount: MAX_HISTORY_SET_COUNT });
  }
  return { preview };
}

/** Runs `importCsvInSteps` without pausing. */
export function importCsv(input) {
  return runToCompletion(importCsvInSteps(input));
}
