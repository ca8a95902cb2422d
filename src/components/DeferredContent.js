import { useEffect, useState } from 'react';

/** Renders `children` after the first frame, so a tap does not wait for them. */
export function DeferredContent({ children }) {
  // With useDeferredValue, each tick of the rest timer would restart the render.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsReady(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isReady ? children : null;
}
