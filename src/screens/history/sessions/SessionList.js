import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { CardListItem } from '../../../components/CardListItem';
import { ScreenList } from '../../../components/ScreenList';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormat } from '../../../i18n/useFormat';
import { selectSessionMonths } from '../../../store/historySelectors';
import { useSelector } from '../../../store/StoreContext';
import { useStyles } from '../../../theme/ThemeContext';
import { CalendarCard } from './CalendarCard';
import { listSessionRows } from './listSessionRows';
import { SessionRow } from './SessionRow';

/** A `chosenMonth` whose last session was deleted gives way to the one before it, or the oldest. */
function findMonthIndex(months, chosenMonth) {
  if (chosenMonth === null) return 0;
  const index = months.findIndex(({ month }) => month <= chosenMonth);
  return index === -1 ? months.length - 1 : index;
}

/** The calendar of one month, above the sessions of that month and of all earlier ones. */
export function SessionList() {
  const navigation = useNavigation();
  const { formatMonthTitle } = useFormat();
  const styles = useStyles(createStyles);
  const months = useSelector(selectSessionMonths);
  const [chosenMonth, setChosenMonth] = useState(null);

  const monthIndex = findMonthIndex(months, chosenMonth);
  const rows = useMemo(() => listSessionRows(months.slice(monthIndex)), [months, monthIndex]);

  const openSession = useCallback(
    (sessionId) => navigation.navigate('SessionDetail', { sessionId }),
    [navigation],
  );

  function renderRow({ item: { month, session, isFirst, isLast } }) {
    if (month) return <SectionTitle title={formatMonthTitle(month)} style={styles.heading} />;
    return (
      <CardListItem isFirst={isFirst} isLast={isLast}>
        <SessionRow session={session} onOpen={openSession} />
      </CardListItem>
    );
  }

  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={5}
      windowSize={7}
      ListHeaderComponentStyle={styles.calendar}
      ListHeaderComponent={
        <CalendarCard
          months={months}
          monthIndex={monthIndex}
          onChangeMonth={setChosenMonth}
          onOpenSession={openSession}
        />
      }
    />
  );
}

function createStyles({ spacing }) {
  return {
    calendar: { paddingBottom: spacing.md },
    heading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  };
}
