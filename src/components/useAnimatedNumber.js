import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

/** Returns a shared value that eases to `target`, or jumps to it when motion is reduced. */
export function useAnimatedNumber(target, { initialValue = target, durationMs = 200 } = {}) {
  const value = useSharedValue(initialValue);

  useEffect(() => {
    value.set(
      withTiming(target, {
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.System,
      }),
    );
  }, [value, target, durationMs]);

  return value;
}
