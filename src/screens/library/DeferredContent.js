import { useEffect, useState } from 'react';

/**
 * Renders `children` after the first frame. The first list of a launch matches the library against
 * the catalog, which would otherwise delay the screen's transition.
 */
export function DeferredContent({ children }) {
  // With useDeferredValue, each tick of the rest timer would restart the render.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsReady(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isReady ? children : null;
}
