import { clampToLimit, LIMITS } from '../../constants/limits';
import { convertWeight } from '../../training/weights';
import { groupBy, sumBy } from '../collections';

const RECENT_SESSION_COUNT = 5;
const MIN_OCCURRENCE_COUNT = 2;

// A leading set below this share of the top weight is an unmarked warm-up. The share is lower for
// a pyramid, which reaches its top weight once.
const WARMUP_SHARE = { straightSets: 0.8, pyramid: 0.6 };

const REP_PERCENTILES = { min: 0.15, max: 0.85 };
const MIN_RANGE_WIDTH = 2;
const MAX_FIXED_REPS = 6;

function getPercentile(values, fraction) {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.round((sortedValues.length - 1) * fraction)];
}

function getWorkSets({ sets }, exercise) {
  const workingSets = sets.filter((set) => set.kind === 'working' && !set.isExtra);
  const marksWarmups = sets.some((set) => set.kind === 'warmup');
  if (marksWarmups || exercise.isAssisted || exercise.equipment === 'bodyweight')
    return workingSets;
  const weights = workingSets.map((set) => convertWeight(set.weight, set.unit, 'kg'));
  const topWeight = weights.reduce((top, weight) => Math.max(top, weight), 0);
  const isPyramid = weights.indexOf(topWeight) === weights.lastIndexOf(topWeight);
  const minWeight = topWeight * WARMUP_SHARE[isPyramid ? 'pyramid' : 'straightSets'];
  return workingSets.slice(weights.findIndex((weight) => weight >= minWeight));
}

function suggestRepRange(reps) {
  const repMax = clampToLimit(getPercentile(reps, REP_PERCENTILES.max), LIMITS.targetReps);
  const repMin = Math.min(repMax, getPercentile(reps, REP_PERCENTILES.min));
  // 5×5 stays as it is; 3×10 becomes 8–10, which leaves room to restart after a jump.
  if (repMax <= MAX_FIXED_REPS) return { repMin, repMax };
  return { repMin: Math.min(repMin, repMax - MIN_RANGE_WIDTH), repMax };
}

function suggestItem(exercise, entries) {
  const fullEntries = entries.filter((entry) => !entry.isReduced);
  const setLists = (fullEntries.length > 0 ? fullEntries : entries)
    .map((entry) => getWorkSets(entry, exercise))
    .filter((sets) => sets.length > 0);
  if (setLists.length === 0) return null;
  const setCounts = setLists.map((sets) => sets.length);
  return {
    exerciseId: exercise.id,
    sets: clampToLimit(getPercentile(setCounts, 0.5), LIMITS.sets),
    ...suggestRepRange(setLists.flat().map((set) => set.reps)),
  };
}

/**
 * Returns the usual exercises of one day's `sessions` (newest first), in their usual order, as
 * `[{ exerciseId, sets, repMin, repMax }]`. Exercises missing from `exercisesById` are left out.
 */
export function suggestItems(sessions, exercisesById) {
  const recentSessions = sessions.slice(0, RECENT_SESSION_COUNT);
  const latestIds = new Set(sessions[0].exercises.map((entry) => entry.exerciseId));
  const isUsual = ([{ exerciseId }, ...others]) => {
    const count = others.length + 1;
    if (count < MIN_OCCURRENCE_COUNT || !exercisesById.has(exerciseId)) return false;
    return latestIds.has(exerciseId) || count * 2 > recentSessions.length;
  };
  const getMeanOrder = (entries) => sumBy(entries, (entry) => entry.order) / entries.length;

  const allEntries = recentSessions.flatMap((session) => session.exercises);
  return [...groupBy(allEntries, (entry) => entry.exerciseId).values()]
    .filter(isUsual)
    .sort((first, second) => getMeanOrder(first) - getMeanOrder(second))
    .map((entries) => suggestItem(exercisesById.get(entries[0].exerciseId), entries))
    .filter(Boolean);
}
