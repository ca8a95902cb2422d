import { useNextFrameValue } from './useNextFrameValue';

/** Returns the first `initialCount` of `items` for the first frame, and all of them afterwards. */
export function useProgressiveItems(items, initialCount) {
  const isFirstFrame = useNextFrameValue(false, items.length > initialCount);
  return isFirstFrame ? items.slice(0, initialCount) : items;
}
