import { clampToLimit, LIMITS } from '../../constants/limits';
import { convertWeight } from '../../training/weights';
import { groupBy } from '../../utils/collections';
import { isBodyweightBased } from '../../utils/loadKind';
import { sumBy } from '../collections';

const RECENT_SESSION_COUNT = 5;

// An exercise is usual above this share of the recent sessions; the latest session weighs more.
const USUAL_SHARE = { inLatest: 1 / 3, notInLatest: 1 / 2 };

// A leading set below this share of the top weight is an unmarked warm-up. The share is lower for
// a pyramid, which reaches its top weight once.
const WARMUP_SHARE = { straightSets: 0.8, pyramid: 0.6 };

// The share of sets left out at each end of a rep range: the first that makes the range narrow.
const TRIMMED_SHARES = [0.15, 0.25, 0.35];
const RANGE_WIDTH = { min: 2, max: 5 };
const MAX_FIXED_REPS = 5;

// Below this top of the range, a beginner's single push-up would earn added weight.
const MIN_UNLOADED_REP_MAX = 5;

function getPercentile(values, fraction) {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.round((sortedValues.length - 1) * fraction)];
}

function getWorkSets({ sets }, exercise) {
  const workingSets = sets.filter((set) => set.kind === 'working' && !set.isExtra);
  const marksWarmups = sets.some((set) => set.kind === 'warmup');
  if (marksWarmups || isBodyweightBased(exercise)) return workingSets;
  const weights = workingSets.map((set) => convertWeight(set.weight, set.unit, 'kg'));
  const topWeight = weights.reduce((top, weight) => Math.max(top, weight), 0);
  const isPyramid = weights.indexOf(topWeight) === weights.lastIndexOf(topWeight);
  const minWeight = topWeight * WARMUP_SHARE[isPyramid ? 'pyramid' : 'straightSets'];
  return workingSets.slice(weights.findIndex((weight) => weight >= minWeight));
}

function suggestRepRange(reps) {
  const ranges = TRIMMED_SHARES.map((share) => ({
    repMin: clampToLimit(getPercentile(reps, share), LIMITS.targetReps),
    repMax: clampToLimit(getPercentile(reps, 1 - share), LIMITS.targetReps),
  }));
  const { repMin, repMax } =
    ranges.find((range) => range.repMax - range.repMin <= RANGE_WIDTH.max) ??
    ranges[ranges.length - 1];
  // 5×5 stays as it is; 3×10 becomes 8–10, which leaves room to restart after a jump.
  if (repMax <= MAX_FIXED_REPS) return { repMin, repMax };
  return { repMin: Math.min(repMin, repMax - RANGE_WIDTH.min), repMax };
}

function suggestItem(exercise, entries) {
  const fullEntries = entries.filter((entry) => !entry.isReduced);
  const setLists = (fullEntries.length > 0 ? fullEntries : entries)
    .map((entry) => getWorkSets(entry, exercise))
    .filter((sets) => sets.length > 0);
  if (setLists.length === 0) return null;
  const setCounts = setLists.map((sets) => sets.length);
  const workSets = setLists.flat();
  const { repMin, repMax } = suggestRepRange(workSets.map((set) => set.reps));
  const isUnloaded = workSets.every((set) => set.weight === 0);
  return {
    exerciseId: exercise.id,
    sets: clampToLimit(getPercentile(setCounts, 0.5), LIMITS.sets),
    repMin,
    repMax: isUnloaded ? Math.max(repMax, MIN_UNLOADED_REP_MAX) : repMax,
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
    const share = (others.length + 1) / recentSessions.length;
    const isFrequent = share > USUAL_SHARE[latestIds.has(exerciseId) ? 'inLatest' : 'notInLatest'];
    return isFrequent && exercisesById.has(exerciseId);
  };
  const getMeanOrder = (entries) => sumBy(entries, (entry) => entry.order) / entries.length;

  const allEntries = recentSessions.flatMap((session) => session.exercises);
  return [...groupBy(allEntries, (entry) => entry.exerciseId).values()]
    .filter(isUsual)
    .sort((first, second) => getMeanOrder(first) - getMeanOrder(second))
    .map((entries) => suggestItem(exercisesById.get(entries[0].exerciseId), entries))
    .filter(Boolean);
}
