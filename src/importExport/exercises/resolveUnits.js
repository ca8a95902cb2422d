import { findMostFrequent } from '../collections';
import { PROGRESS_RANGES, visitInChunks } from '../progress';
import { inferUnit } from './inferLoading';
import { restoreUnits } from './restoreUnits';

const CHUNKS = { chunkSize: 5, range: PROGRESS_RANGES.units };

/**
 * Splits `sets` into `{ loadedSets, unloadedSets }`. A set without a unit takes that of the set
 * before it, or else `firstUnit`.
 */
function splitByLoad(sets, firstUnit) {
  const loadedSets = [];
  const unloadedSets = [];
  let previousUnit = firstUnit;
  sets.forEach((set) => {
    set.unit ??= previousUnit;
    previousUnit = set.unit;
    (set.weight > 0 ? loadedSets : unloadedSets).push(set);
  });
  return { loadedSets, unloadedSets };
}

/**
 * Gives each set of `fileExercises` its real weight and unit. Returns each of `fileExercises` with
 * its `unit` and its `loadedSets`, those with a weight above 0.
 */
export function* resolveUnits({ fileExercises, fileUnit, mayHoldConversions }) {
  const exercises = [];
  yield* visitInChunks(fileExercises, CHUNKS, (fileExercise) => {
    const { sets } = fileExercise;
    const firstUnit = sets.find((set) => set.unit)?.unit ?? fileUnit;
    const { loadedSets, unloadedSets } = splitByLoad(sets, firstUnit);
    if (mayHoldConversions) restoreUnits(loadedSets);
    exercises.push({ ...fileExercise, loadedSets, unloadedSets, unit: inferUnit(loadedSets) });
  });

  // An exercise that never had a weight takes the unit that the lifter really uses.
  const usualUnit = findMostFrequent(exercises.map(({ unit }) => unit).filter(Boolean)) ?? fileUnit;
  for (const exercise of exercises) {
    exercise.unit = exercise.match?.unit ?? exercise.unit ?? usualUnit;
    if (mayHoldConversions) for (const set of exercise.unloadedSets) set.unit = exercise.unit;
  }
  return exercises;
}
