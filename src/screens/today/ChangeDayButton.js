import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { useCompactLayout } from '../../components/useCompactLayout';
import { selectDueDay, selectRoutineDays } from '../../store/selectors';
import { chooseDay } from '../../store/sessionActions';
import { useAppStore, useSelector } from '../../store/StoreContext';

/** Chooses another day of the routine. It is absent when only one day has exercises. */
export function ChangeDayButton({ dayId }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const days = useSelector(selectRoutineDays).filter((day) => day.items.length > 0);
  const dueDay = useSelector(selectDueDay);
  const { isNarrowForText } = useCompactLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (days.length < 2) return null;

  const options = days.map((day) => {
    const exercises = t('common.count.exercises', { count: day.items.length });
    const subtitle = day === dueDay ? t('today.dueDay', { exercises }) : exercises;
    return { value: day.id, label: day.name, subtitle };
  });
  const buttonProps = { label: t('today.changeDay'), onPress: () => setIsSheetVisible(true) };

  return (
    <>
      {isNarrowForText ? (
        <IconButton icon="swap-horizontal" {...buttonProps} />
      ) : (
        <Button variant="secondary" isCompact {...buttonProps} />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('today.chooseDay')}
        options={options}
        value={dayId}
        onChange={(id) => chooseDay(store, id)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
