import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { SetFields } from '../../../components/SetFields';
import { useSetFields } from '../../../components/useSetFields';
import { SET_KINDS } from '../../../constants/records';
import { getFollowingIncrement } from '../../../training/exerciseEdits';

/** `onSave` gets a valid `{ weight, reps, kind }`. `onEdit` is called on every change. */
export function PastSetForm({ set, exercise, onEdit, onSave, onDelete }) {
  const { t } = useTranslation();
  // A set keeps the unit that it was logged in, so it steps by an increment of that unit.
  const increment = getFollowingIncrement(exercise, { ...exercise, unit: set.unit });
  const fields = useSetFields({ set, exercise: { ...exercise, increment }, onChange: onEdit });
  const [kind, setKind] = useState(set.kind);

  function changeKind(nextKind) {
    setKind(nextKind);
    onEdit();
  }

  function submitForm() {
    const values = fields.readValues();
    if (values) onSave({ ...values, kind });
  }

  return (
    <>
      <SetFields fields={fields} />
      <ChipGroup
        label={t('history.set.kind.label')}
        options={SET_KINDS.map((value) => ({ value, label: t(`history.set.kind.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <Button label={t('common.action.save')} onPress={submitForm} />
      {onDelete && (
        <Button
          label={t('history.set.delete')}
          icon="trash-outline"
          variant="dangerLink"
          onPress={onDelete}
        />
      )}
    </>
  );
}
