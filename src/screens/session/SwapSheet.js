import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useProgressiveItems } from '../../components/useProgressiveItems';
import { useFormat } from '../../i18n/useFormat';
import { skipExercise, swapExercise } from '../../store/sessionExerciseActions';
import { useAppStore } from '../../store/StoreContext';
import { listSwapOptions } from '../../store/substitutes';
import { closeBefore } from './closeBefore';

// Enough rows to give the sheet its full height on its first frame.
const INITIAL_OPTION_COUNT = 11;

/** Lists the alternatives to an exercise. With `isSkipping`, skipping it is the main action. */
export function SwapSheet({ session, sessionExercise, exercise, isSkipping, onClose }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { formatPlan, formatShortDate } = useFormat();
  const { isNarrowForText } = useCompactLayout();
  const [options] = useState(() => listSwapOptions(store.getState(), sessionExercise));
  const visibleOptions = useProgressiveItems(options, INITIAL_OPTION_COUNT);
  const { name, primaryMuscle: muscle } = exercise;
  const sessionExerciseId = sessionExercise.id;

  function describeUse({ exercise: alternative, lastDate }) {
    if (session.exercises.some(({ exerciseId }) => exerciseId === alternative.id)) {
      return t('session.swap.inSession');
    }
    return lastDate
      ? t('session.swap.lastUsed', { date: formatShortDate(lastDate) })
      : t('session.swap.neverUsed');
  }

  function describeOption(option) {
    const usageText = describeUse(option);
    const planText = formatPlan(option.rows, option.exercise);
    return isNarrowForText
      ? { subtitle: `${planText}\n${usageText}` }
      : { subtitle: usageText, value: planText };
  }

  const openPicker = closeBefore(onClose, () =>
    navigation.navigate('ExercisePicker', { target: { type: 'swap', sessionExerciseId }, muscle }),
  );

  return (
    <BottomSheet
      title={t(isSkipping ? 'session.swap.skipTitle' : 'session.swap.title', { name })}
      subtitle={
        options.length > 0 && t('session.swap.subtitle', { muscle: t(`common.muscle.${muscle}`) })
      }
      footer={
        isSkipping && (
          <Button
            label={t('session.swap.confirmSkip')}
            onPress={closeBefore(onClose, () => skipExercise(store, sessionExerciseId))}
          />
        )
      }
      onClose={onClose}
    >
      {options.length === 0 && <Banner icon="swap-horizontal" title={t('session.swap.none')} />}
      <DividedList>
        {visibleOptions.map((option) => (
          <ListRow
            key={option.exercise.id}
            title={option.exercise.name}
            {...describeOption(option)}
            onPress={closeBefore(onClose, () =>
              swapExercise(store, sessionExerciseId, option.exercise.id),
            )}
          />
        ))}
        <ListRow
          icon="add-circle-outline"
          title={t(options.length === 0 ? 'session.swap.add' : 'session.swap.other')}
          onPress={openPicker}
        />
      </DividedList>
    </BottomSheet>
  );
}
