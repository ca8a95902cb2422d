import { clampToLimit, LIMITS } from '../constants/limits';

const KG_PER_LB = 0.45359237;

// Rounding runs on integer ten-thousandths, so results carry no binary floating-point error.
const SCALE = 10_000;

function roundWith(roundQuotient, weight, increment) {
  const scaledIncrement = Math.round(increment * SCALE);
  const stepCount = roundQuotient(Math.round(weight * SCALE) / scaledIncrement);
  return (Math.max(0, stepCount) * scaledIncrement) / SCALE;
}

/** Rounds down to a multiple of `increment`, with 0 as the minimum. */
export function roundDownToIncrement(weight, increment) {
  return roundWith(Math.floor, weight, increment);
}

/** Rounds to the nearest multiple of `increment`, ties down, with 0 as the minimum. */
export function roundToIncrement(weight, increment) {
  return roundWith((quotient) => Math.ceil(quotient - 0.5), weight, increment);
}

/** Returns the next multiple of `increment` above (`direction` 1) or below (-1) `weight`. */
export function stepWeight(weight, increment, direction) {
  const roundQuotient =
    direction > 0 ? (quotient) => Math.floor(quotient) + 1 : (quotient) => Math.ceil(quotient) - 1;
  const steppedWeight = roundWith(roundQuotient, weight, increment);
  return steppedWeight > LIMITS.weight.max ? weight : steppedWeight;
}

/** Converts between units without rounding. */
export function convertWeight(weight, fromUnit, toUnit) {
  if (fromUnit === toUnit) return weight;
  return toUnit === 'kg' ? weight * KG_PER_LB : weight / KG_PER_LB;
}

/**
 * Returns a logged `{ weight, unit }` as a suggestion for `exercise`: unchanged in the same unit,
 * otherwise converted and rounded to the increment. A nonzero weight stays nonzero.
 */
export function convertToExerciseUnit({ weight, unit }, exercise) {
  if (unit === exercise.unit || weight === 0) return weight;
  const { increment } = exercise;
  return clampToLimit(roundToIncrement(convertWeight(weight, unit, exercise.unit), increment), {
    min: increment,
    max: roundDownToIncrement(LIMITS.weight.max, increment),
  });
}
