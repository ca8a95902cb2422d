import { useNextFrameValue } from './useNextFrameValue';

/** Renders `children` after the first frame, so a tap does not wait for them. */
export function DeferredContent({ children }) {
  return useNextFrameValue(true, false) ? children : null;
}
