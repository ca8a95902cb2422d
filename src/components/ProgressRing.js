import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/ThemeContext';
import { clampProgress, getProgressColor, getProgressProps } from './progress';
import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * A ring filled clockwise to `progress` (0 to 1) around `children`, which `label` must describe.
 * The fill animates from `initialProgress`.
 */
export function ProgressRing({
  label,
  progress,
  initialProgress = 0,
  tone = 'action',
  size = 84,
  strokeWidth = 8,
  durationMs = 700,
  children,
}) {
  const theme = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arc = `a${radius} ${radius} 0 0 1 0`;
  const circlePath = `M${size / 2} ${strokeWidth / 2}${arc} ${2 * radius}${arc} ${-2 * radius}`;

  const fraction = useAnimatedNumber(clampProgress(progress), {
    initialValue: initialProgress,
    durationMs,
  });
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  return (
    <View {...getProgressProps(label, progress)} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Path d={circlePath} fill="none" stroke={theme.colors.outline} strokeWidth={strokeWidth} />
        {progress > 0 && (
          <AnimatedPath
            d={circlePath}
            fill="none"
            stroke={getProgressColor(theme, tone)}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
