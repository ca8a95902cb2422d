import { getTopWeight } from '../utils/loadKind';
import { canBeBaseline, getCountedRows, isCountable } from './baseline';
import { getExerciseSessions } from './history';
import { hasTakenJump } from './jump';
import { planFromHistory } from './planFromHistory';
import { PREVIEW_CHECK_IN } from './readiness';
import { compareLoads, compareSets, getTopSet } from './records';
import { listItems } from './routineEdits';
import { hasWorkingSet } from './session/progress';

function getBestSet(sessions, exercise) {
  const exerciseSets = [];
  for (const session of sessions) {
    for (const { exerciseId, sets } of session.exercises) {
      if (exerciseId === exercise.id) exerciseSets.push(...sets);
    }
  }
  return getTopSet(exerciseSets, exercise);
}

/**
 * Returns the reps gained over `lastRows`, comparing set by set where the weight is equal.
 * A set that was left out or done with an easier load loses all of last time's reps.
 */
function getRepGain(rows, lastRows, exercise) {
  return lastRows.reduce((gain, lastRow, index) => {
    const row = rows[index];
    if (row?.weight === lastRow.weight) return gain + row.reps - lastRow.reps;
    const isHarder = row !== undefined && getTopWeight([row, lastRow], exercise) === row.weight;
    return isHarder ? gain : gain - lastRow.reps;
  }, 0);
}

function getLiftHighlight({ sessionExercise, exercise, earlierSessions, repGain }) {
  const set = getTopSet(sessionExercise.sets, exercise);
  const bestSet = getBestSet(earlierSessions, exercise);
  if (!bestSet) return { type: 'firstPerformance', set };

  const isHeaviest = compareLoads(set, bestSet, exercise) > 0;
  if (hasTakenJump(sessionExercise)) {
    const jumpSet = getTopSet(sessionExercise.sets.filter(isCountable), exercise);
    const isJumpRecord = isHeaviest && compareLoads(jumpSet, set, exercise) === 0;
    return { type: 'jumpTaken', set: jumpSet, isRecord: isJumpRecord };
  }
  if (isHeaviest) return { type: 'weightRecord', set };
  const isRecord = compareSets(set, bestSet, exercise) > 0;
  if (repGain > 0) return { type: 'repsGained', set, repCount: repGain, isRecord };
  return isRecord ? { type: 'repRecord', set } : null;
}

function getNextTimeHighlight(nextPlan, isBaseline) {
  const { code, params } = nextPlan.reason;
  if (code === 'jump') {
    const { jumpWeight: weight, unit } = params;
    return { type: isBaseline ? 'jumpEarned' : 'jumpWaiting', weight, unit };
  }
  if (code === 'jumpWithheld') return { type: 'jumpWithheld' };
  return !isBaseline && nextPlan.lastRows.length > 0
    ? { type: 'baselineKept', rows: nextPlan.rows }
    : null;
}

function getExerciseHighlights({ history, session, sessionExercise, exercise }) {
  const { routineDays } = history;
  const exerciseSessions = getExerciseSessions(history, exercise.id);
  const earlierSessions = exerciseSessions.slice(exerciseSessions.indexOf(session) + 1);
  const { routineItemId } = sessionExercise;
  const routineItem = listItems(routineDays).find(({ id }) => id === routineItemId);
  const item = {
    ...(routineItem ?? sessionExercise.item),
    startWeight: sessionExercise.item.startWeight,
  };
  const planAfter = (sessions) =>
    planFromHistory(
      { sessionsByExerciseId: new Map([[exercise.id, sessions]]), routineDays },
      { routineItemId, item, exercise, checkIn: PREVIEW_CHECK_IN },
    );

  const isBaseline = canBeBaseline(sessionExercise);
  const rows = getCountedRows({ ...sessionExercise, source: session.source }, item, exercise);
  const lastRows = planAfter(earlierSessions).lastRows.slice(0, item.sets);
  const repGain = getRepGain(rows, lastRows, exercise);
  const highlights = [
    isBaseline && getLiftHighlight({ sessionExercise, exercise, earlierSessions, repGain }),
    getNextTimeHighlight(planAfter([session, ...earlierSessions]), isBaseline),
  ];
  return { sessionExercise, exercise, highlights: highlights.filter(Boolean) };
}

/**
 * Returns `{ sessionExercise, exercise, highlights }` for each exercise of the finished `session`
 * that has something to report, derived from the logs up to that session.
 */
export function getSessionHighlights(history, { session, exercisesById }) {
  return session.exercises
    .filter(hasWorkingSet)
    .map((sessionExercise) => {
      const exercise = exercisesById.get(sessionExercise.exerciseId);
      return getExerciseHighlights({ history, session, sessionExercise, exercise });
    })
    .filter(({ highlights }) => highlights.length > 0);
}
