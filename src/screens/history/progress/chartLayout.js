import { getTimeTicks, getValueTicks, TICK_STEPS } from '../../../utils/ticks';
import { createScale, toLinePath } from '../plot';

export const CHART_HEIGHT = 190;

const MARGIN = { top: 12, bottom: 24, left: 36 };
const PLOT_PADDING = 11;
const GAP_DAY_COUNT = 60;

/** The width that a tick's label needs. A day of an earlier year also shows that year. */
const TIME_LABEL_WIDTHS = { month: 72, day: 86 };

/** The average distance between points from which each radius fits. Denser dots hide each other. */
const DOT_SIZES = [
  { minSpacing: 10, radius: 4 },
  { minSpacing: 4, radius: 2.75 },
  { minSpacing: 2, radius: 1.75 },
  { minSpacing: 0, radius: 0 },
];

/** Splits `positions` wherever no session was logged for more than GAP_DAY_COUNT days. */
function splitAtGaps(positions) {
  const runs = [];
  let previousDayNumber = -Infinity;
  for (const position of positions) {
    const { dayNumber } = position.point;
    if (dayNumber - previousDayNumber > GAP_DAY_COUNT) runs.push([]);
    runs[runs.length - 1].push(position);
    previousDayNumber = dayNumber;
  }
  return runs;
}

function getPaths(positions, bottom) {
  const runs = splitAtGaps(positions);
  const runPaths = runs.map(toLinePath);
  const closeArea = (run, index) => `${runPaths[index]}V${bottom}H${run[0].x}Z`;
  const bridgeGap = (run, index) => toLinePath([runs[index].at(-1), run[0]]);
  return {
    linePath: runPaths.join(''),
    areaPath: runs.map(closeArea).join(''),
    gapPath: runs.slice(1).map(bridgeGap).join(''),
  };
}

function fitTimeTicks(firstDay, lastDay, plotWidth) {
  const getTicks = (labelWidth) =>
    getTimeTicks(firstDay, lastDay, Math.round(plotWidth / labelWidth));
  const ticks = getTicks(TIME_LABEL_WIDTHS.month);
  return ticks.unit === 'month' ? ticks : getTicks(TIME_LABEL_WIDTHS.day);
}

/** Returns the geometry of a graph of `points` (one or more) that is `width` wide. */
export function getChartLayout({ points, metric, width }) {
  const bounds = {
    top: MARGIN.top,
    bottom: CHART_HEIGHT - MARGIN.bottom,
    left: MARGIN.left,
    right: width,
  };
  const values = points.map(({ topSet }) => topSet[metric]);
  const valueTicks = getValueTicks(Math.min(...values), Math.max(...values), TICK_STEPS[metric]);
  const dayNumbers = points.map(({ dayNumber }) => dayNumber);
  const [firstDay, lastDay] = [Math.min(...dayNumbers), Math.max(...dayNumbers)];
  const plotWidth = bounds.right - bounds.left;
  const timeTicks = fitTimeTicks(firstDay, lastDay, plotWidth);

  const xInterval = [bounds.left + PLOT_PADDING, bounds.right - PLOT_PADDING];
  const scaleX = createScale([firstDay, lastDay], xInterval);
  const scaleY = createScale([valueTicks[0], valueTicks.at(-1)], [bounds.bottom, bounds.top]);
  const positions = points.map((point, index) => ({
    point,
    x: scaleX(point.dayNumber),
    y: scaleY(values[index]),
  }));

  return {
    bounds,
    positions,
    ...getPaths(positions, bounds.bottom),
    dotRadius: DOT_SIZES.find(({ minSpacing }) => plotWidth / points.length >= minSpacing).radius,
    valueTicks: valueTicks.map((value) => ({ value, y: scaleY(value) })),
    timeUnit: timeTicks.unit,
    timeTicks: timeTicks.dayNumbers.map((dayNumber) => ({ dayNumber, x: scaleX(dayNumber) })),
  };
}

/** Returns the position nearest to `touch` along the time axis, then along the value axis. */
export function findNearestPosition(positions, touch) {
  const compareOn = (axis, a, b) =>
    Math.abs(a[axis] - touch[axis]) - Math.abs(b[axis] - touch[axis]);
  return positions.reduce((nearest, position) =>
    (compareOn('x', position, nearest) || compareOn('y', position, nearest)) < 0
      ? position
      : nearest,
  );
}
