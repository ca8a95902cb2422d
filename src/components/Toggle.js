import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useStyles } from '../theme/ThemeContext';
import { AppPressable } from './AppPressable';
import { useAnimatedNumber } from './useAnimatedNumber';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

/** A switch with a full-size target. `label` is the accessibility label. */
export function Toggle({ label, value, onChange, isDisabled }) {
  const styles = useStyles(createStyles);
  const offset = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const thumbMotion = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <AppPressable
      role="switch"
      label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      style={styles.target}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbMotion]} />
      </View>
    </AppPressable>
  );
}

function createStyles({ colors, radius }) {
  return {
    target: { justifyContent: 'center' },
    track: {
      width: TRACK_WIDTH,
      padding: THUMB_MARGIN,
      borderRadius: radius.pill,
      backgroundColor: colors.outlineStrong,
    },
    trackOn: { backgroundColor: colors.action },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.pill,
      backgroundColor: colors.onAction,
    },
  };
}
