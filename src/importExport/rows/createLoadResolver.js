import { isWithinLimit, LIMITS } from '../../constants/limits';
import { UNKNOWN_UNIT } from '../values/parseNumbers';

function fillLoad(set, readWeight) {
  const { weight, unit: weightUnit } = readWeight(set.weightText);
  const unit = weightUnit ?? set.unit;
  set.weight = weight;
  // No load is the same in every unit, so "bodyweight" in the unit column loses no set.
  set.unit = weight === 0 && unit === UNKNOWN_UNIT ? null : unit;
}

/**
 * Returns a function to call with each row in turn. It fills in the `weight` and the `unit` of the
 * row's set, and returns `{ skipReason }` when they cannot be stored, or else null.
 */
export function createLoadResolver(readWeight) {
  // A row without a unit continues that of its exercise, an unknown one included.
  const namesInUnknownUnit = new Set();

  function hasUnknownUnit(exerciseName, { weight, unit }) {
    if (unit === UNKNOWN_UNIT) namesInUnknownUnit.add(exerciseName);
    if (namesInUnknownUnit.size === 0 || weight === 0) return false;
    if (unit !== null && unit !== UNKNOWN_UNIT) namesInUnknownUnit.delete(exerciseName);
    return namesInUnknownUnit.has(exerciseName);
  }

  return ({ block, set }) => {
    if (set.weight === null) fillLoad(set, readWeight);
    if (hasUnknownUnit(block.exerciseName, set)) return { skipReason: 'unknownUnit' };
    return isWithinLimit(set.weight, LIMITS.weight) ? null : { skipReason: 'invalidWeight' };
  };
}
