/** Calls `visit` on every value. After each `chunkSize` values it yields a fraction in `range`. */
export function* visitInChunks(values, { chunkSize, range: [start, end] }, visit) {
  for (let index = 0; index < values.length; index += chunkSize) {
    values.slice(index, index + chunkSize).forEach(visit);
    yield start + (end - start) * Math.min(1, (index + chunkSize) / values.length);
  }
}

/** Runs a generator without pausing and returns its result. */
export function runToCompletion(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Delegates to the generator `steps`, mapping its progress from 0–1 to `range`. */
export function* scaleProgress(steps, [start, end]) {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield start + (end - start) * step.value;
  return step.value;
}

/** The part of the progress bar that each stage of a CSV import fills. */
export const PROGRESS_RANGES = {
  rows: [0, 0.5],
  workouts: [0.5, 0.65],
  sessions: [0.65, 0.85],
  units: [0.85, 0.95],
  exercises: [0.95, 1],
};
