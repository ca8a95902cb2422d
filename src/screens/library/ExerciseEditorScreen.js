import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useExercise } from '../../components/useExercise';
import { useFormScrollRef } from '../../components/useFormScrollRef';
import { useGoBackWhen } from '../../components/useGoBackWhen';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { LIMITS } from '../../constants/limits';
import { addExercise, restoreExercise, updateExercise } from '../../store/exerciseActions';
import { pickExercises } from '../../store/pickerActions';
import { useAppStore } from '../../store/StoreContext';
import { BodyFields } from './BodyFields';
import { ExerciseCommands } from './ExerciseCommands';
import { LoadingFields } from './LoadingFields';
import { NameField } from './NameField';
import { useExerciseForm } from './useExerciseForm';

/**
 * Route params: `exerciseId` to edit an exercise. To create one: an optional `draft` of its fields,
 * and `picker`, the `{ target, selectedKeys }` of the picker that it is created for.
 */
export function ExerciseEditorScreen({ route }) {
  const { exerciseId, draft, picker } = route.params ?? {};
  const exercise = useExercise(exerciseId);
  const isMissing = Boolean(exerciseId) && !exercise;
  useGoBackWhen(isMissing);
  if (isMissing) return <Screen />;
  return <ExerciseEditor key={exerciseId} exercise={exercise} draft={draft} picker={picker} />;
}

function ExerciseEditor({ exercise, draft, picker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const scrollRef = useFormScrollRef();
  const incrementRef = useRef(null);
  const form = useExerciseForm({ exercise, draft });
  const disableGuard = useUnsavedChangesGuard(form.isDirty);

  function leaveScreen() {
    disableGuard();
    navigation.goBack();
  }

  function finishCreating(createdExerciseId) {
    disableGuard();
    if (!picker) {
      navigation.goBack();
    } else if (picker.target.type === 'day') {
      navigation.popTo('ExercisePicker', { createdExerciseId }, { merge: true });
    } else {
      pickExercises(store, picker.target, [...picker.selectedKeys, createdExerciseId]);
      navigation.pop(2);
    }
  }

  function restoreNamesake() {
    restoreExercise(store, form.archivedNamesake.id);
    finishCreating(form.archivedNamesake.id);
  }

  function handleSave() {
    const invalidField = form.submit();
    if (invalidField === 'increment') {
      incrementRef.current.focus();
    } else if (invalidField) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (exercise) {
      updateExercise(store, exercise.id, form.values);
      leaveScreen();
    } else {
      finishCreating(addExercise(store, form.values));
    }
  }

  return (
    <Screen
      header={
        <BackHeader
          title={exercise ? t('library.editor.editTitle') : t('library.editor.newTitle')}
        />
      }
      footer={<Button label={t('common.action.save')} onPress={handleSave} />}
      scrollRef={scrollRef}
    >
      <NameField form={form} isNew={!exercise} onRestore={restoreNamesake} />
      {Boolean(exercise?.needsReview) && (
        <Banner
          type="warning"
          title={t('library.review.tag')}
          message={t('library.review.editorMessage')}
        />
      )}
      <BodyFields form={form} />
      <LoadingFields form={form} savedUnit={exercise?.unit} incrementRef={incrementRef} />
      <TextField
        label={t('common.field.note')}
        value={form.values.note}
        placeholder={t('library.editor.notePlaceholder')}
        maxLength={LIMITS.noteLength.max}
        multiline
        onChangeText={(note) => form.update({ note })}
      />
      {Boolean(exercise) && !exercise.archived && (
        <ExerciseCommands exercise={exercise} onLeave={leaveScreen} />
      )}
    </Screen>
  );
}
