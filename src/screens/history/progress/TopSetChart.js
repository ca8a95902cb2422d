import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useFormat } from '../../../i18n/useFormat';
import { ChartAxes } from './ChartAxes';
import { CHART_HEIGHT, findNearestPosition, getChartLayout } from './chartLayout';
import { ChartSeries } from './ChartSeries';
import { SelectionMarker } from './SelectionMarker';

/** The padding and borders around the graph, which give its width until it is measured. */
const ESTIMATED_INSET = 66;

/** A drag reads points once it moves this far sideways. A vertical one scrolls the page. */
const DRAG_THRESHOLD = [-8, 8];

function describePoints(points, exercise, { t, format }) {
  const [first, last] = [points[0], points.at(-1)];
  return t('history.progress.summary', {
    count: points.length,
    first: format.formatSet(first.topSet, exercise),
    firstDate: format.formatShortDate(first.session.date),
    last: format.formatSet(last.topSet, exercise),
    lastDate: format.formatShortDate(last.session.date),
  });
}

export function TopSetChart({ points, metric, exercise, selectedPoint, onSelect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(useWindowDimensions().width - ESTIMATED_INSET);
  const layout = useMemo(() => getChartLayout({ points, metric, width }), [points, metric, width]);
  const selectedPosition = layout.positions.find(({ point }) => point === selectedPoint);

  const selectNearestPoint = (touch) =>
    onSelect(findNearestPosition(layout.positions, touch).point);
  const tap = useTapGesture({
    testID: 'chart-tap',
    disableReanimated: true,
    onActivate: selectNearestPoint,
  });
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: DRAG_THRESHOLD,
    failOffsetY: DRAG_THRESHOLD,
    onUpdate: selectNearestPoint,
  });
  const gesture = useCompetingGestures(drag, tap);

  function handleLayout({ nativeEvent }) {
    // A screen that another one covers can report a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={describePoints(points, exercise, { t, format })}
        onLayout={handleLayout}
      >
        <Svg aria-hidden width={width} height={CHART_HEIGHT}>
          <ChartAxes layout={layout} />
          <ChartSeries layout={layout} />
          {selectedPosition && (
            <SelectionMarker position={selectedPosition} bounds={layout.bounds} />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
