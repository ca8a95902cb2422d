import { LIMITS } from '../constants/limits';
import { isCountable } from './baseline';
import { convertWeight, roundToIncrement } from './weights';

/** Returns the reps that `baseline` lacks for a jump. A planned set not done lacks all its reps. */
export function getRepsToJump(baseline, item) {
  const { performance, countedRows } = baseline;
  const missingSetCount =
    performance.source === 'import' ? 0 : performance.plannedSets - countedRows.length;
  return countedRows.reduce(
    (sum, row) => sum + Math.max(0, item.repMax - row.reps),
    missingSetCount * item.repMax,
  );
}

/** Returns the rows one increment harder, or null at the weight limit or without assistance. */
export function getJumpRows(rows, item, exercise) {
  const step = exercise.isAssisted ? -exercise.increment : exercise.increment;
  const jumpRows = rows.map((row) => ({
    weight: roundToIncrement(row.weight + step, exercise.increment),
    reps: item.repMin,
  }));
  const isUnchanged = jumpRows.every((row, index) => row.weight === rows[index].weight);
  const exceedsLimit = jumpRows.some((row) => row.weight > LIMITS.weight.max);
  return isUnchanged || exceedsLimit ? null : jumpRows;
}

/** True when a jump was offered and a logged set went past the old weight in its direction. */
export function hasTakenJump(sessionExercise) {
  if (!sessionExercise.jumpOffered) return false;
  const { weight, jumpWeight, unit } = sessionExercise.reason.params;
  const direction = Math.sign(jumpWeight - weight);
  return sessionExercise.sets.some(
    (set) =>
      isCountable(set) && (convertWeight(set.weight, set.unit, unit) - weight) * direction > 0,
  );
}
