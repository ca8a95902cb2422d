import { LIMITS } from '../constants/limits';
import {
  RED_SET_REDUCTION,
  RED_WEIGHT_REDUCTION_PERCENT,
  TRAIN_LIGHT_PERCENT,
} from '../constants/rules';
import { isBodyweightBased } from '../utils/loadKind';
import { roundDownToIncrement, roundToIncrement, stepWeight } from './weights';

function lowerWeight(weight, exercise, percent, round) {
  if (weight === null) return null;
  if (exercise.isAssisted) return stepWeight(weight, exercise.increment, 1);
  const loweredWeight = round((weight * percent) / 100, exercise.increment);
  const wouldVanish = loweredWeight === 0 && exercise.equipment !== 'bodyweight';
  return wouldVanish ? weight : loweredWeight;
}

export function getRedRows(rows, exercise) {
  const setCount = Math.max(LIMITS.sets.min, rows.length - RED_SET_REDUCTION);
  const percent = 100 - RED_WEIGHT_REDUCTION_PERCENT;
  return rows.slice(0, setCount).map((row) => ({
    weight: lowerWeight(row.weight, exercise, percent, roundDownToIncrement),
    reps: row.reps,
  }));
}

function getTrainLightRow(row, item, exercise) {
  const weight = lowerWeight(row.weight, exercise, TRAIN_LIGHT_PERCENT, roundToIncrement);
  const isLoadHalved = !isBodyweightBased(exercise) && (weight === null || weight < row.weight);
  const halvedReps = Math.max(1, Math.floor((row.reps * TRAIN_LIGHT_PERCENT) / 100));
  return { weight, reps: isLoadHalved ? item.repMax : halvedReps };
}

/** Halves the load at the top of the rep range, or the reps where the load cannot be halved. */
export function getTrainLightRows(rows, item, exercise) {
  return rows.map((row) => getTrainLightRow(row, item, exercise));
}
