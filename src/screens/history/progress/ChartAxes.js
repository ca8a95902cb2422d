import { memo } from 'react';
import { G, Line, Text } from 'react-native-svg';

import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/ThemeContext';
import { fromDayNumber, getYear } from '../../../utils/calendar';

const LABEL_GAP = 7;
const TICK_LENGTH = 4;

/** An upper estimate of a character's width, which keeps the outer labels inside the graph. */
const CHARACTER_WIDTH = 6.5;

/** On a scale of months, January shows its year. */
function formatTimeTick(dayNumber, timeUnit, format) {
  const date = fromDayNumber(dayNumber);
  if (timeUnit === 'day') return format.formatShortDate(date);
  return date.endsWith('-01-01') ? getYear(date) : format.formatShortMonth(date);
}

export const ChartAxes = memo(function ChartAxes({ layout }) {
  const format = useFormat();
  const { colors, typography } = useTheme();
  const { bounds, valueTicks, timeTicks, timeUnit } = layout;
  const { left, right, bottom } = bounds;
  const { fontFamily, fontSize } = typography.caption;
  const textProps = { fontFamily, fontSize, fill: colors.textSubtle };

  return (
    <G>
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.outline} />
          <Text {...textProps} x={left - LABEL_GAP} y={y + fontSize / 3} textAnchor="end">
            {format.formatNumberInput(value)}
          </Text>
        </G>
      ))}
      {timeTicks.map(({ dayNumber, x }) => {
        const text = formatTimeTick(dayNumber, timeUnit, format);
        const textX = Math.min(x, right - (text.length * CHARACTER_WIDTH) / 2);
        return (
          <G key={dayNumber}>
            <Line x1={x} x2={x} y1={bottom} y2={bottom + TICK_LENGTH} stroke={colors.outline} />
            <Text {...textProps} x={textX} y={bottom + LABEL_GAP + fontSize} textAnchor="middle">
              {text}
            </Text>
          </G>
        );
      })}
    </G>
  );
});
