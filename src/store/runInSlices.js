const SLICE_DURATION_MS = 48;

export function yieldToUi() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs the generator `steps` in short slices, and calls `onProgress` with its last value between
 * them. Resolves to its result, or to null once `signal` is aborted.
 */
export async function runInSlices(steps, { onProgress, signal } = {}) {
  while (!signal?.aborted) {
    const deadline = performance.now() + SLICE_DURATION_MS;
    let step = steps.next();
    while (!step.done && performance.now() < deadline) step = steps.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await yieldToUi();
  }
  return null;
}
