import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import { selectRoutineDays } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { findByName, validateName } from '../../training/validateName';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { FormSheet, FormSheetBody } from '../FormSheet';
import { TextField } from '../TextField';

const SUGGESTED_NAME_KEYS = ['push', 'pull', 'legs', 'upper', 'lower', 'fullBody'];

/** Renames `day`, or names a new day without it. `onSave(name)` receives only a valid name. */
export function DayNameSheet({ day, onSave, onClose }) {
  const { t } = useTranslation();

  function handleSave(name) {
    onClose();
    onSave(name);
  }

  return (
    <FormSheet
      title={day ? t('routine.day.renameTitle') : t('routine.day.newTitle')}
      onClose={onClose}
    >
      <DayNameForm day={day} onSave={handleSave} />
    </FormSheet>
  );
}

function getDefaultName(t, days) {
  const formatName = (number) => t('routine.day.defaultName', { number });
  let number = days.length + 1;
  while (findByName(days, formatName(number))) number += 1;
  return formatName(number);
}

function DayNameForm({ day, onSave }) {
  const { t } = useTranslation();
  const otherDays = useSelector(selectRoutineDays).filter(({ id }) => id !== day?.id);
  const [initialName] = useState(() => day?.name ?? getDefaultName(t, otherDays));
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorCode = validateName(name, otherDays);
  const isErrorVisible = errorCode !== null && (isSubmitted || errorCode === 'tooLong');
  const suggestions = SUGGESTED_NAME_KEYS.map((key) => t(`routine.starterDays.${key}`))
    .filter((suggestion) => !findByName(otherDays, suggestion))
    .map((suggestion) => ({ value: suggestion, label: suggestion }));

  function handleSubmit() {
    setIsSubmitted(true);
    if (errorCode === null) onSave(name);
  }

  return (
    <FormSheetBody
      isDirty={name !== initialName}
      footer={
        <Button
          label={day ? t('common.action.save') : t('routine.day.chooseExercises')}
          onPress={handleSubmit}
        />
      }
    >
      <TextField
        label={t('common.field.name')}
        value={name}
        error={isErrorVisible && t(`routine.day.nameError.${errorCode}`, LIMITS.nameLength)}
        autoFocus={Boolean(day)}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
      <ChipGroup
        label={t('routine.day.suggestions')}
        options={suggestions}
        value={name}
        onChange={setName}
      />
    </FormSheetBody>
  );
}
