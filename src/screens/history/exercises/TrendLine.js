import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../theme/ThemeContext';
import { getMetric } from '../../../training/exerciseProgress';
import { createScale, toLinePath } from '../plot';

const WIDTH = 56;
const HEIGHT = 28;
const DOT_RADIUS = 3;

/** A decorative line through the top sets of `points`, evenly spaced, with a dot on the last. */
export function TrendLine({ points, exercise }) {
  const { colors } = useTheme();
  const metric = getMetric(points, exercise);
  const values = points.map(({ topSet }) => topSet[metric]);
  const scaleX = createScale([0, values.length - 1], [DOT_RADIUS, WIDTH - DOT_RADIUS]);
  const scaleY = createScale(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - DOT_RADIUS, DOT_RADIUS],
  );
  const positions = values.map((value, index) => ({ x: scaleX(index), y: scaleY(value) }));
  const { x, y } = positions.at(-1);

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={toLinePath(positions)}
        fill="none"
        stroke={colors.actionText}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors.actionText} />
    </Svg>
  );
}
