import { useDeferredValue } from 'react';

/**
 * Renders `children` after the first frame. The first list of a launch matches the library against
 * the catalog, which would otherwise delay the screen's transition.
 */
export function DeferredContent({ children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
