import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { LightDot } from '../../../components/LightDot';
import { LIGHTS } from '../../../constants/records';
import { getSessionLight } from '../../../store/historySelectors';
import { selectCheckInsById } from '../../../store/selectors';
import { useSelector } from '../../../store/StoreContext';
import { useStyles } from '../../../theme/ThemeContext';
import { groupBy } from '../../../utils/collections';

const ENTRIES = [...LIGHTS, 'imported', 'none'];

/** Names each colour of the calendar, with how many of `sessions` have it. */
export function CalendarLegend({ sessions }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const checkInsById = useSelector(selectCheckInsById);
  const sessionsByEntry = groupBy(sessions, (session) =>
    session.source === 'import' ? 'imported' : (getSessionLight(session, checkInsById) ?? 'none'),
  );

  return (
    <View style={styles.legend}>
      {ENTRIES.filter((entry) => sessionsByEntry.has(entry)).map((entry) => (
        <View key={entry} style={styles.entry}>
          <LightDot light={LIGHTS.includes(entry) ? entry : null} hasLabel={false} />
          <AppText variant="detail" color="textSubtle">
            {t(`history.calendar.legend.${entry}`, { count: sessionsByEntry.get(entry).length })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.lg,
      rowGap: spacing.xs,
      paddingTop: spacing.sm,
    },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  };
}
