import { compareLoads } from './records';
import { convertToExerciseUnit } from './weights';

/** True for a set that can count toward progression: a working set within the plan. */
export function isCountable(set) {
  return set.kind === 'working' && !set.isExtra;
}

/** Returns the sets of `performance` that progression reads, in logged order. */
function getCountedSets(performance, item, exercise) {
  const countableSets = performance.sets.filter(isCountable);
  if (performance.source !== 'import') return countableSets.slice(0, performance.plannedSets);

  // Many exports do not mark warm-ups, so the heaviest sets stand for the plan.
  return countableSets
    .map((set, index) => ({ set, index }))
    .sort((a, b) => compareLoads(b.set, a.set, exercise) || a.index - b.index)
    .slice(0, item.sets)
    .sort((a, b) => a.index - b.index)
    .map(({ set }) => set);
}

export function canBeBaseline(performance) {
  return !performance.isReduced && performance.sets.some(isCountable);
}

/** Returns the counted sets of `performance` as rows in the unit of `exercise`. */
export function getCountedRows(performance, item, exercise) {
  return getCountedSets(performance, item, exercise).map((set) => ({
    weight: convertToExerciseUnit(set, exercise),
    reps: set.reps,
  }));
}

/**
 * Returns the latest performance that is not reduced, or null. `countedRows` is what it logged;
 * `rows` has exactly `item.sets` entries.
 */
export function getBaseline({ item, exercise, performances }) {
  const [performance, previousPerformance] = performances.filter(canBeBaseline);
  if (!performance) return null;

  const countedRows = getCountedRows(performance, item, exercise);
  const previousRows = previousPerformance
    ? getCountedRows(previousPerformance, item, exercise)
    : [];
  const lastRow = countedRows.at(-1);
  const rows = Array.from({ length: item.sets }, (_, index) => {
    if (index < countedRows.length) return countedRows[index];
    return previousRows[index]?.weight === lastRow.weight ? previousRows[index] : lastRow;
  });
  return { performance, countedRows, rows };
}
