import { getNameKey } from '../utils/text';
import { canBeBaseline } from './baseline';
import { getExerciseSessions } from './history';
import { getTopSet } from './records';

// A plan reads the baseline and the one before it.
const BASELINE_COUNT = 2;

function toPerformance(session, sessionExercise) {
  return {
    date: session.date,
    source: session.source,
    feel: session.feel,
    isReduced: sessionExercise.isReduced,
    plannedSets: sessionExercise.plannedSets,
    sets: sessionExercise.sets,
  };
}

/** Returns the accepted performances of `exerciseId`, newest first, up to the baselines needed. */
function collectPerformances(sessions, exerciseId, isAccepted) {
  const performances = [];
  let baselineCount = 0;
  for (const session of sessions) {
    const { exercises } = session;
    for (let index = 0; index < exercises.length; index += 1) {
      const sessionExercise = exercises[index];
      if (sessionExercise.exerciseId !== exerciseId || sessionExercise.sets.length === 0) continue;
      if (!isAccepted(session, sessionExercise)) continue;
      const performance = toPerformance(session, sessionExercise);
      performances.push(performance);
      if (canBeBaseline(performance)) baselineCount += 1;
      if (baselineCount === BASELINE_COUNT) return performances;
    }
  }
  return performances;
}

function getRangeDistance(item, reps) {
  return Math.max(item.repMin - reps, reps - item.repMax, 0);
}

/** Chooses among the routine's `candidates` for one exercise: by day name, then by rep range. */
function findImportOwner(candidates, session, sessionExercise, exercise) {
  if (candidates.length <= 1) return candidates[0]?.item;
  const dayNameKey = getNameKey(session.dayName);
  const sameDay = candidates.filter((candidate) => candidate.dayNameKey === dayNameKey);
  const reps = getTopSet(sessionExercise.sets, exercise)?.reps ?? 0;
  return (sameDay.length > 0 ? sameDay : candidates)
    .map(({ item }) => item)
    .reduce((nearest, item) =>
      getRangeDistance(item, reps) < getRangeDistance(nearest, reps) ? item : nearest,
    );
}

/**
 * Returns the history that plans `exercise` for the routine item `routineItemId`, newest first.
 * Without a baseline of its own or a `startWeight`, the item borrows the exercise's latest ones.
 */
export function getPerformances(history, { routineItemId, item, exercise }) {
  const sessions = getExerciseSessions(history, exercise.id);
  const candidates = history.routineDays.flatMap((day) =>
    day.items
      .filter(({ exerciseId }) => exerciseId === exercise.id)
      .map((dayItem) => ({ item: dayItem, dayNameKey: getNameKey(day.name) })),
  );
  const belongsToItem = (session, sessionExercise) =>
    session.source === 'import'
      ? findImportOwner(candidates, session, sessionExercise, exercise)?.id === routineItemId
      : sessionExercise.routineItemId === routineItemId;

  const ownPerformances = routineItemId
    ? collectPerformances(sessions, exercise.id, belongsToItem)
    : [];
  if (ownPerformances.some(canBeBaseline) || item.startWeight !== null) return ownPerformances;

  const allPerformances = collectPerformances(sessions, exercise.id, () => true);
  return [...ownPerformances, ...allPerformances.filter(canBeBaseline)];
}
