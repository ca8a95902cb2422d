import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { DividedList } from '../../../components/DividedList';
import { useFormat } from '../../../i18n/useFormat';
import { selectToday } from '../../../store/selectors';
import { useSelector } from '../../../store/StoreContext';
import { useStyles } from '../../../theme/ThemeContext';
import { getMonthWeeks } from '../../../utils/calendar';
import { groupBy } from '../../../utils/collections';
import { RestDay, TrainingDay } from './CalendarDay';
import { SessionRow } from './SessionRow';

/** The days of `month`. A day opens its session, or a choice when it has several. */
export function CalendarGrid({ month, sessions, onOpenSession }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const today = useSelector(selectToday);
  const [chosenDate, setChosenDate] = useState(null);
  const sessionsByDate = groupBy(sessions, (session) => session.date);
  const chosenSessions = sessionsByDate.get(chosenDate);

  function openSession(sessionId) {
    setChosenDate(null);
    onOpenSession(sessionId);
  }

  function renderDay(date) {
    const daySessions = sessionsByDate.get(date);
    if (!daySessions) return <RestDay date={date} isToday={date === today} />;
    return (
      <TrainingDay
        sessions={daySessions}
        isToday={date === today}
        onPress={() =>
          daySessions.length === 1 ? openSession(daySessions[0].id) : setChosenDate(date)
        }
      />
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {format.weekdays.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSubtle"
            align="center"
            style={styles.cell}
          >
            {format.formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {getMonthWeeks(month, format.weekdays[0]).map((dates, weekIndex) => (
        <View key={weekIndex} style={[styles.week, styles.days]}>
          {dates.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date !== null && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
      {chosenSessions && (
        <BottomSheet
          title={format.formatLongDate(chosenDate)}
          subtitle={t('common.count.sessions', { count: chosenSessions.length })}
          onClose={() => setChosenDate(null)}
        >
          <DividedList>
            {chosenSessions.map((session) => (
              <SessionRow key={session.id} session={session} onOpen={openSession} />
            ))}
          </DividedList>
        </BottomSheet>
      )}
    </View>
  );
}

function createStyles({ minTargetSize }) {
  return {
    week: { flexDirection: 'row' },
    days: { alignItems: 'center', height: minTargetSize },
    cell: { flex: 1, minWidth: 0, alignItems: 'center' },
  };
}
