import { useEffect, useState } from 'react';

/**
 * Returns `initialValue`, then follows `value` one frame behind, so that input shows before the
 * work that it causes. With useDeferredValue, each tick of the rest timer would restart that work.
 */
export function useNextFrameValue(value, initialValue) {
  const [deferredValue, setDeferredValue] = useState(initialValue);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDeferredValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return deferredValue;
}
