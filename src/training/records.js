import { convertWeight } from './weights';

// Weights that differ by less than this are the same load written in two units.
const WEIGHT_TOLERANCE = 0.01;

/** Positive when set `a` has a harder load than set `b`. With assistance, less is harder. */
export function compareLoads(a, b, exercise) {
  const weight = a.unit === b.unit ? b.weight : convertWeight(b.weight, b.unit, a.unit);
  const difference = a.weight - weight;
  if (difference < WEIGHT_TOLERANCE && difference > -WEIGHT_TOLERANCE) return 0;
  return exercise.isAssisted ? -difference : difference;
}

/** Positive when set `a` beats set `b`: by load, then by reps. */
export function compareSets(a, b, exercise) {
  return compareLoads(a, b, exercise) || a.reps - b.reps;
}

/** Returns the best working set of `sets`, or null when there is none. */
export function getTopSet(sets, exercise) {
  let topSet = null;
  // An indexed loop: this runs for every session of a graph, and iterators are slow without a JIT.
  for (let index = 0; index < sets.length; index += 1) {
    const set = sets[index];
    if (set.kind === 'working' && (!topSet || compareSets(set, topSet, exercise) > 0)) topSet = set;
  }
  return topSet;
}

/** Returns the sum of weight × reps in `unit`, without warm-up sets and assistance. */
export function getSessionVolume(session, exercisesById, unit) {
  return session.exercises
    .filter(({ exerciseId }) => !exercisesById.get(exerciseId).isAssisted)
    .flatMap(({ sets }) => sets)
    .filter((set) => set.kind !== 'warmup')
    .reduce((sum, set) => sum + convertWeight(set.weight, set.unit, unit) * set.reps, 0);
}

export function getSessionRepCount(session) {
  return session.exercises.flatMap(({ sets }) => sets).reduce((sum, set) => sum + set.reps, 0);
}
