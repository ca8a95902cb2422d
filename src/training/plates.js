import { roundToIncrement, stepWeight } from './weights';

const BARBELLS = {
  kg: { barWeight: 20, plates: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lb: { barWeight: 45, plates: [45, 35, 25, 10, 5, 2.5] },
};

/**
 * Returns the standard bar of `unit` and the plates for each side, heaviest first.
 * `plates` is null when standard plates cannot make `weight`.
 */
export function getPlatesPerSide(weight, unit) {
  const { barWeight, plates: availablePlates } = BARBELLS[unit];
  const plates = [];
  // Every plate is a multiple of 0.25, so these subtractions are exact.
  let remainder = (weight - barWeight) / 2;
  for (const plate of availablePlates) {
    while (remainder >= plate) {
      plates.push(plate);
      remainder -= plate;
    }
  }
  return { barWeight, plates: remainder === 0 ? plates : null };
}

/** Steps the weight of `exercise` by its increment. A barbell's first step up is the empty bar. */
export function stepExerciseWeight(weight, { equipment, unit, increment, isAssisted }, direction) {
  const isFirstBarbellStep =
    equipment === 'barbell' && !isAssisted && weight === 0 && direction > 0;
  const steppedWeight = stepWeight(weight, increment, direction);
  return isFirstBarbellStep
    ? Math.max(steppedWeight, roundToIncrement(BARBELLS[unit].barWeight, increment))
    : steppedWeight;
}
