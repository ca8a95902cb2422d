import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormat } from '../../../i18n/useFormat';
import { selectToday } from '../../../store/selectors';
import { useSelector } from '../../../store/StoreContext';
import { useStyles } from '../../../theme/ThemeContext';
import { getDefaultRange, getPointsInRange, RANGES } from '../../../training/exerciseProgress';
import { CHART_HEIGHT } from './chartLayout';
import { PointReadout } from './PointReadout';
import { TopSetChart } from './TopSetChart';

/** The graph of `points` in the chosen range, under the touched point or else the latest one. */
export function ChartCard({ points, metric, exercise }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const styles = useStyles(createStyles);
  const today = useSelector(selectToday);
  const [range, setRange] = useState(() => getDefaultRange(points, today));
  const [touchedSessionId, setTouchedSessionId] = useState(null);

  const rangePoints = useMemo(() => getPointsInRange(points, range, today), [points, range, today]);
  const touchedPoint = rangePoints.find(({ session }) => session.id === touchedSessionId);
  const selectedPoint = touchedPoint ?? points.at(-1);

  return (
    <Card>
      <PointReadout
        point={selectedPoint}
        firstPoint={rangePoints[0] ?? selectedPoint}
        metric={metric}
        exercise={exercise}
      />
      {rangePoints.length > 0 ? (
        <TopSetChart
          points={rangePoints}
          metric={metric}
          exercise={exercise}
          selectedPoint={selectedPoint}
          onSelect={(point) => setTouchedSessionId(point.session.id)}
        />
      ) : (
        <View style={styles.emptyRange}>
          <Icon name="calendar-clear-outline" color="textSubtle" size={28} />
          <AppText color="textSubtle" align="center">
            {t('history.progress.emptyRange', {
              date: formatShortDate(selectedPoint.session.date),
            })}
          </AppText>
        </View>
      )}
      {points.length === 1 && (
        <AppText variant="detail" color="textSubtle" align="center">
          {t('history.progress.onePoint')}
        </AppText>
      )}
      {exercise.isAssisted && metric === 'weight' && (
        <AppText variant="detail" color="textSubtle" align="center">
          {t('history.progress.lessIsBetter')}
        </AppText>
      )}
      <SegmentedControl
        label={t('history.progress.period')}
        options={RANGES.map((value) => ({
          value,
          label: t(`history.progress.range.${value}`),
          accessibilityLabel: t(`history.progress.rangeName.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    emptyRange: {
      minHeight: CHART_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
      borderRadius: radius.row,
      backgroundColor: colors.background,
    },
  };
}
