import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { DayCard } from '../../components/routineDay/DayCard';
import { Section } from '../../components/Section';
import { selectRoutineDays } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectTodayDay } from '../../store/todaySelectors';

/** The routine that the lifter has after an import, with one day open at a time. */
export function ResultRoutine({ isSuggested, scrollRef }) {
  const { t } = useTranslation();
  const days = useSelector(selectRoutineDays);
  const nextDay = useSelector(selectTodayDay);
  const [expandedDayId, setExpandedDayId] = useState(isSuggested ? nextDay?.id : null);

  if (days.length === 0) {
    return <EmptyState illustration="routine" title={t('import.routine.missing')} />;
  }

  return (
    <Section title={t('import.routine.title')}>
      {isSuggested && (
        <AppText variant="detail" color="textSubtle">
          {t('import.routine.hint')}
        </AppText>
      )}
      {days.map((day) => (
        <DayCard
          key={day.id}
          day={day}
          isNext={day === nextDay}
          isExpanded={day.id === expandedDayId}
          scrollRef={scrollRef}
          onExpandedChange={(isExpanded) => setExpandedDayId(isExpanded ? day.id : null)}
        />
      ))}
    </Section>
  );
}
