import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { clampProgress, getProgressColor, getProgressProps } from './progress';
import { useAnimatedNumber } from './useAnimatedNumber';

/** A bar filled to `progress` (0 to 1). `label` is the accessibility label. */
export const ProgressBar = memo(function ProgressBar({
  label,
  progress,
  tone = 'action',
  height = 6,
  hasTrack = true,
  style,
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const fraction = useAnimatedNumber(clampProgress(progress));
  const fillMotion = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));

  return (
    <View
      {...getProgressProps(label, progress)}
      style={[styles.bar, hasTrack && styles.track, style]}
    >
      <Animated.View
        style={[styles.bar, { height, backgroundColor: getProgressColor(theme, tone) }, fillMotion]}
      />
    </View>
  );
});

function createStyles({ colors, radius }) {
  return {
    bar: { borderRadius: radius.pill, overflow: 'hidden' },
    track: { backgroundColor: colors.outline },
  };
}
