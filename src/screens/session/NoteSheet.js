import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { LIMITS } from '../../constants/limits';
import { updateExercise } from '../../store/exerciseActions';
import { useAppStore } from '../../store/StoreContext';

/** Edits the lasting note of `exercise`. It is stored as it is typed, so closing loses nothing. */
export function NoteSheet({ exercise, onClose }) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={exercise.name}
      footer={<Button label={t('common.action.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <NoteField exercise={exercise} />
    </BottomSheet>
  );
}

function NoteField({ exercise }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [text, setText] = useState(exercise.note);

  function handleChangeText(nextText) {
    setText(nextText);
    updateExercise(store, exercise.id, { note: nextText.trim() });
  }

  return (
    <TextField
      autoFocus
      multiline
      label={t('common.field.note')}
      hint={t('session.note.hint')}
      placeholder={t('session.note.placeholder')}
      maxLength={LIMITS.noteLength.max}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
