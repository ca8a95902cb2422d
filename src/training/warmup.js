import { roundToIncrement } from './weights';

const WARMUP_PERCENT = 50;

/** Suggests a warm-up `{ weight, reps }` for the working `row`. */
export function getWarmupRow(row, exercise) {
  if (row.weight === null || exercise.isAssisted) return { weight: row.weight, reps: row.reps };
  const weight = roundToIncrement((row.weight * WARMUP_PERCENT) / 100, exercise.increment);
  return { weight, reps: row.reps };
}
