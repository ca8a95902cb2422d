import { TRAIN_LIGHT_PERCENT } from '../constants/rules';
import { roundToIncrement } from './weights';

/** Suggests a warm-up `{ weight, reps }` for the working `row`. */
export function getWarmupRow(row, exercise) {
  if (row.weight === null || exercise.isAssisted) return { weight: row.weight, reps: row.reps };
  const weight = roundToIncrement((row.weight * TRAIN_LIGHT_PERCENT) / 100, exercise.increment);
  return { weight, reps: row.reps };
}
