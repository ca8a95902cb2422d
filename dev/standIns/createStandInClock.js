/**
 * Creates a clock that reads `now` (epoch milliseconds) until `advance` or `setNow` moves it.
 * With `isRunning` it also follows real time. Each move counts as a return to the foreground.
 */
export function createStandInClock({ now, isRunning = false }) {
  const readBaseTime = isRunning ? () => Date.now() : () => 0;
  const listeners = new Set();
  let offsetMs = now - readBaseTime();

  function advance(durationMs) {
    offsetMs += durationMs;
    [...listeners].forEach((listener) => listener());
  }

  return {
    now: () => readBaseTime() + offsetMs,
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    advance,
    setNow: (timestamp) => advance(timestamp - readBaseTime() - offsetMs),
  };
}
