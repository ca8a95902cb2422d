import { useWindowDimensions } from 'react-native';

const NARROW_MAX_WIDTH = 359;
const SHORT_MAX_HEIGHT = 699;

/** Tells whether the window is narrow for the current text size, and whether it is short. */
export function useCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale <= NARROW_MAX_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
  };
}
