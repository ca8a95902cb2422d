import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DayNameSheet } from '../../components/routineDay/DayNameSheet';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';
import { useCompactLayout } from '../../components/useCompactLayout';
import { addDay } from '../../store/routineActions';
import { selectRoutineDays } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { listItems } from '../../training/routineEdits';
import { BulkEditSheet } from './BulkEditSheet';
import { DayList } from './DayList';
import { EmptyRoutine } from './EmptyRoutine';
import { useDayExpansion } from './useDayExpansion';

/** With the route param `isAddingDay`, the sheet that names a new day is open. */
export function RoutineScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const expansion = useDayExpansion();
  const { isNarrowForText } = useCompactLayout();
  const days = useSelector(selectRoutineDays);
  const [isBulkEditing, setIsBulkEditing] = useState(false);
  const itemCount = listItems(days).length;
  const countsText = [
    t('common.count.days', { count: days.length }),
    t('common.count.exercises', { count: itemCount }),
  ].join(' · ');

  const header = (
    <TitleHeader
      overline={days.length > 0 ? countsText : t('common.appName')}
      title={t('common.tab.routine')}
      trailing={
        itemCount > 0 && (
          <Button
            label={t('routine.bulk.open')}
            icon={!isNarrowForText && 'options-outline'}
            variant="secondary"
            isCompact
            onPress={() => setIsBulkEditing(true)}
          />
        )
      }
    />
  );

  const setIsAddingDay = (isAddingDay) => navigation.setParams({ isAddingDay });

  function handleAddDay(name) {
    const dayId = addDay(store, name);
    expansion.setExpanded(dayId, true);
    navigation.navigate('ExercisePicker', { target: { type: 'day', dayId } });
  }

  return (
    <Screen header={header} isScrollable={days.length === 0}>
      {days.length === 0 ? (
        <EmptyRoutine />
      ) : (
        <DayList days={days} expansion={expansion} onAddDay={() => setIsAddingDay(true)} />
      )}
      {Boolean(route.params?.isAddingDay) && (
        <DayNameSheet onSave={handleAddDay} onClose={() => setIsAddingDay(false)} />
      )}
      {isBulkEditing && <BulkEditSheet onClose={() => setIsBulkEditing(false)} />}
    </Screen>
  );
}
