import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFormat } from '../../i18n/useFormat';
import { countSessionsByPeriod } from '../../importExport/countSessionsByPeriod';
import { useStyles } from '../../theme/ThemeContext';

const MIN_BAR_COUNT = 8;
const MAX_BAR_COUNT = 36;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 36;

/** The range of `dates` (oldest first, at least one), under bars that show how often they fall. */
export function SessionTimeline({ dates }) {
  const styles = useStyles(createStyles);
  const { formatShortDate } = useFormat();
  const counts = useMemo(() => countSessionsByPeriod(dates, MAX_BAR_COUNT), [dates]);
  const maxCount = Math.max(...counts);
  const endDates = [...new Set([dates[0], dates.at(-1)])].map(formatShortDate);

  if (counts.length < MIN_BAR_COUNT) {
    return <AppText color="textSubtle">{endDates.join(' – ')}</AppText>;
  }

  return (
    <View accessible aria-label={endDates.join(' – ')} style={styles.timeline}>
      <View style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              count === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount) },
            ]}
          />
        ))}
      </View>
      <View style={styles.dates}>
        {endDates.map((date) => (
          <AppText key={date} variant="detail" color="textSubtle">
            {date}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    timeline: { gap: spacing.xs },
    bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: 3 },
    bar: { flex: 1, maxWidth: 14, borderRadius: 3, backgroundColor: colors.actionText },
    emptyBar: { backgroundColor: colors.outline },
    dates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  };
}
