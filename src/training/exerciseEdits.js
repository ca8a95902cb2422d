import { DEFAULT_INCREMENTS } from '../constants/exercise';
import { listItems } from './routineEdits';
import { convertToExerciseUnit } from './weights';

/** Returns the increment for a new `equipment` or `unit`. A custom one is kept within its unit. */
export function getFollowingIncrement(previous, { equipment, unit }) {
  const isCustom = previous.increment !== DEFAULT_INCREMENTS[previous.equipment][previous.unit];
  return isCustom && unit === previous.unit
    ? previous.increment
    : DEFAULT_INCREMENTS[equipment][unit];
}

function markReviewed({ clearedZones, isPlaceholder, ...exercise }) {
  return { ...exercise, needsReview: false };
}

/** Returns `exercise` with `changes`. Giving both a muscle and load zones completes its review. */
export function applyExerciseChanges(exercise, changes) {
  const changed = { ...exercise, ...changes };
  const updated = {
    ...changed,
    name: changed.name.trim(),
    increment: changes.increment ?? getFollowingIncrement(exercise, changed),
  };
  return changes.primaryMuscle && changes.loadZones ? markReviewed(updated) : updated;
}

/** Returns `item` with its `startWeight` moved from the unit of `source` to that of `target`. */
export function convertStartWeight(item, source, target) {
  if (item.startWeight === null || source.unit === target.unit) return item;
  const startWeight = convertToExerciseUnit(
    { weight: item.startWeight, unit: source.unit },
    target,
  );
  return { ...item, startWeight };
}

function refersToExercise({ exercises }, id) {
  // An indexed loop: this visits every exercise ever logged, and callbacks are slow without a JIT.
  for (let index = 0; index < exercises.length; index += 1) {
    const sessionExercise = exercises[index];
    if (sessionExercise.exerciseId === id || sessionExercise.substitutedFromId === id) return true;
  }
  return false;
}

export function isExerciseInSessions(sessions, exerciseId) {
  return sessions.some((session) => refersToExercise(session, exerciseId));
}

/** Assistance and load count in opposite directions, so their logs cannot share a history. */
export function canMergeInto(source, target) {
  return target.id !== source.id && !target.archived && target.isAssisted === source.isAssisted;
}

/** Returns a Set of the exercise ids that `routineDays` and `sessions` refer to. */
export function getReferencedExerciseIds({ routineDays, sessions }) {
  const ids = new Set(listItems(routineDays).map(({ exerciseId }) => exerciseId));
  for (const session of sessions) {
    for (const { exerciseId, substitutedFromId } of session.exercises) {
      ids.add(exerciseId);
      if (substitutedFromId) ids.add(substitutedFromId);
    }
  }
  return ids;
}
