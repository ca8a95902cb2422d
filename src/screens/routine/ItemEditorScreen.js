import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useItemCommands } from '../../components/routineDay/useItemCommands';
import { Screen } from '../../components/Screen';
import { useExercise } from '../../components/useExercise';
import { useFormScrollRef } from '../../components/useFormScrollRef';
import { useGoBackWhen } from '../../components/useGoBackWhen';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { updateItem } from '../../store/routineActions';
import { selectRoutineDays } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { ExerciseLink } from './ExerciseLink';
import { ItemFields } from './ItemFields';
import { useItemFields } from './useItemFields';

export function ItemEditorScreen({ route }) {
  const { dayId, itemId } = route.params;
  const day = useSelector(selectRoutineDays).find(({ id }) => id === dayId);
  const item = day?.items.find(({ id }) => id === itemId);
  const exercise = useExercise(item?.exerciseId);
  useGoBackWhen(!item);
  return item ? <ItemEditor day={day} item={item} exercise={exercise} /> : <Screen />;
}

function ItemEditor({ day, item, exercise }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const scrollRef = useFormScrollRef();
  const startWeightRef = useRef(null);
  const form = useItemFields(item, exercise);
  const disableGuard = useUnsavedChangesGuard(form.isDirty);
  const itemCount = day.items.length;
  const commands = useItemCommands({ dayId: day.id, item, itemCount, exerciseName: exercise.name });

  function leaveScreen() {
    disableGuard();
    navigation.goBack();
  }

  function handleSave() {
    const invalidField = form.submit();
    if (invalidField === 'startWeight') {
      startWeightRef.current.focus();
    } else if (invalidField) {
      scrollRef.current.scrollTo({ y: 0 });
    } else {
      updateItem(store, { dayId: day.id, itemId: item.id }, form.values);
      leaveScreen();
    }
  }

  function handleRemove() {
    leaveScreen();
    commands.remove.onPress();
  }

  const subtitle = t('routine.item.position', {
    day: day.name,
    number: item.order + 1,
    total: itemCount,
  });

  return (
    <Screen
      header={<BackHeader title={exercise.name} subtitle={subtitle} />}
      footer={<Button label={t('common.action.save')} onPress={handleSave} />}
      scrollRef={scrollRef}
    >
      <ItemFields startWeightRef={startWeightRef} form={form} exercise={exercise} />
      <ExerciseLink exercise={exercise} />
      {itemCount > 1 && (
        <ButtonRow>
          <Button icon="arrow-up" variant="secondary" isCompact {...commands.moveUp} />
          <Button icon="arrow-down" variant="secondary" isCompact {...commands.moveDown} />
        </ButtonRow>
      )}
      <Button
        label={commands.remove.label}
        icon="trash-outline"
        variant="dangerLink"
        onPress={handleRemove}
      />
    </Screen>
  );
}
