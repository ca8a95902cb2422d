import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { LIGHTS } from '../../constants/records';
import { useTheme } from '../../theme/ThemeContext';

const DURATION_MS = 1400;
const RAY_COUNT = 12;
const RAYS = Array.from({ length: RAY_COUNT }, (_, index) => ({
  angle: (index * 360) / RAY_COUNT,
  light: LIGHTS[index % LIGHTS.length],
}));

/** Pops `children` in once, with a burst of rays. With reduced motion they just appear. */
export function JumpCelebration({ children }) {
  const { tones } = useTheme();
  const progress = useAnimatedNumber(1, { initialValue: 0, durationMs: DURATION_MS });
  const badgeMotion = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.4, 1.2, 1]) }],
  }));
  const rayMotion = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 0.9, 1], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.6, 1.6]) }],
  }));

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, rayMotion]}>
        <Svg aria-hidden width="100%" height="100%" viewBox="-22 -22 44 44">
          {RAYS.map(({ angle, light }) => (
            <Path
              key={angle}
              d="M0 -17v-4"
              transform={`rotate(${angle})`}
              stroke={tones[light].fill}
              strokeWidth={2}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={badgeMotion}>{children}</Animated.View>
    </View>
  );
}
