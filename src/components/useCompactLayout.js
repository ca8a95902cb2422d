import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;
const REGULAR_MIN_HEIGHT = 700;

/** `isNarrowForText` also holds on a regular window when the system's text size is large. */
export function useCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < REGULAR_MIN_WIDTH,
    isNarrowForText: width / fontScale < REGULAR_MIN_WIDTH,
    isShort: height < REGULAR_MIN_HEIGHT,
  };
}
