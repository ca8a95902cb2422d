// A point is one finished session of an exercise: `{ session, dayNumber, topSet, isJump }`, with
// `topSet` in the exercise's unit. A metric is the field of `topSet` that a graph plots: 'weight' or
// 'reps'.
// Code that runs for every session uses indexed loops, because callbacks are slow without a JIT.

import { subtractMonths, toDayNumber } from '../utils/calendar';
import { isBodyweightBased } from '../utils/loadKind';
import { getExerciseSessions } from './history';
import { hasTakenJump } from './jump';
import { planFromHistory } from './planFromHistory';
import { PREVIEW_CHECK_IN } from './readiness';
import { compareSets, getTopSet } from './records';
import { listItems } from './routineEdits';
import { convertWeight } from './weights';

/** The months that each range of the graph reaches back from today, shortest first. */
const RANGE_MONTH_COUNTS = { threeMonths: 3, sixMonths: 6, year: 12, all: null };
export const RANGES = Object.keys(RANGE_MONTH_COUNTS);

const MIN_DEFAULT_POINT_COUNT = 5;

/** Returns every set of `exerciseId` in a session, which can hold the exercise twice. */
export function getExerciseSets({ exercises }, exerciseId) {
  let sets = [];
  for (let index = 0; index < exercises.length; index += 1) {
    const sessionExercise = exercises[index];
    if (sessionExercise.exerciseId !== exerciseId) continue;
    sets = sets.length === 0 ? sessionExercise.sets : sets.concat(sessionExercise.sets);
  }
  return sets;
}

function convertSet(set, unit) {
  if (set.unit === unit) return set;
  return { ...set, unit, weight: Math.round(convertWeight(set.weight, set.unit, unit) * 10) / 10 };
}

/** Returns a point for each of `sessions` (newest first) with a working set, oldest first. */
export function getProgressPoints(sessions, exercise) {
  const points = [];
  for (let index = sessions.length - 1; index >= 0; index -= 1) {
    const session = sessions[index];
    const topSet = getTopSet(getExerciseSets(session, exercise.id), exercise);
    if (!topSet) continue;
    const dayNumber = toDayNumber(session.date);
    const isJump = hasJumped(session, exercise.id);
    points.push({ session, dayNumber, topSet: convertSet(topSet, exercise.unit), isJump });
  }
  return points;
}

/** A bodyweight exercise that never had a load progresses in reps. */
export function getMetric(points, exercise) {
  const hasLoad = points.some((point) => point.topSet.weight > 0);
  return isBodyweightBased(exercise) && !hasLoad ? 'reps' : 'weight';
}

/** Returns `{ difference, isImprovement }` from `fromPoint` to `toPoint`. */
export function getChange(fromPoint, toPoint, { metric, exercise }) {
  const difference = toPoint.topSet[metric] - fromPoint.topSet[metric];
  const isLessBetter = metric === 'weight' && exercise.isAssisted;
  return { difference, isImprovement: isLessBetter ? difference < 0 : difference > 0 };
}

export function getPointsInRange(points, range, today) {
  const monthCount = RANGE_MONTH_COUNTS[range];
  if (monthCount === null) return points;
  const firstDayNumber = toDayNumber(subtractMonths(today, monthCount));
  return points.filter((point) => point.dayNumber >= firstDayNumber);
}

/** Returns the shortest range with enough points to show a trend. */
export function getDefaultRange(points, today) {
  const minCount = Math.min(points.length, MIN_DEFAULT_POINT_COUNT);
  return RANGES.find((range) => getPointsInRange(points, range, today).length >= minCount);
}

/** Returns the first point that reached the best set, or null without points. */
function getRecordPoint(points, exercise) {
  return points.reduce(
    (record, point) => (compareSets(point.topSet, record.topSet, exercise) > 0 ? point : record),
    points[0] ?? null,
  );
}

/** Plans the routine item that trained `exercise` last, or returns null when none holds it. */
function getNextPlan(history, exercise) {
  const items = listItems(history.routineDays).filter(
    ({ exerciseId }) => exerciseId === exercise.id,
  );
  const checkIn = PREVIEW_CHECK_IN;
  const plans = items
    .map((item) => planFromHistory(history, { routineItemId: item.id, item, exercise, checkIn }))
    .filter((plan) => plan.lastDate !== null);
  return plans.reduce(
    (latest, plan) => (plan.lastDate > latest.lastDate ? plan : latest),
    plans[0] ?? null,
  );
}

export function hasJumped(session, exerciseId) {
  const { exercises } = session;
  for (let index = 0; index < exercises.length; index += 1) {
    const sessionExercise = exercises[index];
    if (!sessionExercise.jumpOffered || sessionExercise.exerciseId !== exerciseId) continue;
    if (hasTakenJump(sessionExercise)) return true;
  }
  return false;
}

/** Returns `{ sessions, points, metric, recordPoint, jumpCount, nextPlan }` for `exercise`. */
export function getExerciseProgress(history, exercise) {
  const sessions = getExerciseSessions(history, exercise.id);
  const points = getProgressPoints(sessions, exercise);
  return {
    sessions,
    points,
    metric: getMetric(points, exercise),
    recordPoint: getRecordPoint(points, exercise),
    jumpCount: points.filter((point) => point.isJump).length,
    nextPlan: getNextPlan(history, exercise),
  };
}
