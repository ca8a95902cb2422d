// Each function takes an exercise of a session that has ended and returns its new value.

import { updateById } from '../../utils/collections';
import { createId } from '../../utils/createId';

function getStatus({ status, reason }, sets) {
  if (status === 'setAside') return status;
  if (sets.length === 0) return 'skipped';
  if (status !== 'skipped') return status;
  return reason?.code === 'trainLight' ? 'light' : 'done';
}

/** Renumbers `sets` and derives the fields that depend on them. An import has no extra sets. */
function withSets(sessionExercise, sets) {
  const extraSets = sets
    .filter((set) => set.kind === 'working')
    .slice(sessionExercise.plannedSets ?? sets.length);
  const times = sets.flatMap((set) => set.confirmedAt ?? []).sort();
  return {
    ...sessionExercise,
    status: getStatus(sessionExercise, sets),
    startedAt: times[0] ?? null,
    endedAt: times.at(-1) ?? null,
    sets: sets.map((set, index) => {
      const { isExtra: _isExtra, ...fields } = set;
      return extraSets.includes(set) ? { ...fields, index, isExtra: true } : { ...fields, index };
    }),
  };
}

/** Inserts `set` at `set.index`. */
export function withInsertedSet(sessionExercise, set) {
  const sets = [...sessionExercise.sets];
  sets.splice(set.index, 0, set);
  return withSets(sessionExercise, sets);
}

/** Adds a warm-up after the leading warm-ups, and any other set at the end. */
export function withAddedSet(sessionExercise, { weight, reps, unit, kind }) {
  const { id: sessionExerciseId, sets } = sessionExercise;
  const warmupEndIndex = sets.findIndex((set) => set.kind !== 'warmup');
  const index = kind === 'warmup' && warmupEndIndex !== -1 ? warmupEndIndex : sets.length;
  const set = { id: createId(), sessionExerciseId, index, weight, reps, unit, kind };
  return withInsertedSet(sessionExercise, { ...set, confirmedAt: null });
}

export function withoutSet(sessionExercise, setId) {
  const sets = sessionExercise.sets.filter(({ id }) => id !== setId);
  return withSets(sessionExercise, sets);
}

/** The set keeps its unit. Only a change of `kind` changes which sets are extra. */
export function withCorrectedSet(sessionExercise, setId, { weight, reps, kind }) {
  const isKindChanged = sessionExercise.sets.some((set) => set.id === setId && set.kind !== kind);
  const sets = updateById(sessionExercise.sets, setId, (set) => ({ ...set, weight, reps, kind }));
  return isKindChanged ? withSets(sessionExercise, sets) : { ...sessionExercise, sets };
}

/** Returns the values that a new set starts from: the last working set, the plan or the last set. */
export function getNewSetValues(sessionExercise, exercise) {
  const { sets, suggestedWeight, suggestedUnit = exercise.unit, targetReps } = sessionExercise;
  const plannedSet = { weight: suggestedWeight, reps: targetReps, unit: suggestedUnit };
  const fallbackSet = suggestedWeight === null ? (sets.at(-1) ?? plannedSet) : plannedSet;
  const { weight, reps, unit } = sets.findLast((set) => set.kind === 'working') ?? fallbackSet;
  return { weight, reps, unit, kind: 'working' };
}
