import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormSheetBody } from '../../../components/FormSheet';
import { SetFields } from '../../../components/SetFields';
import { useSetFields } from '../../../components/useSetFields';
import { SET_KINDS } from '../../../constants/records';
import { getFollowingIncrement } from '../../../training/exerciseEdits';

/** `onSave` gets a valid `{ weight, reps, kind }`. */
export function PastSetForm({ set, exercise, onSave, onDelete }) {
  const { t } = useTranslation();
  // A set keeps the unit that it was logged in, so it steps by an increment of that unit.
  const increment = getFollowingIncrement(exercise, { ...exercise, unit: set.unit });
  const fields = useSetFields({ set, exercise: { ...exercise, unit: set.unit, increment } });
  const [kind, setKind] = useState(set.kind);

  function submitForm() {
    const values = fields.readValues();
    if (values) onSave({ ...values, kind });
  }

  return (
    <FormSheetBody
      isDirty={fields.isDirty || kind !== set.kind}
      footer={<Button label={t('common.action.save')} onPress={submitForm} />}
    >
      <SetFields fields={fields} />
      <ChipGroup
        label={t('history.set.kind.label')}
        options={SET_KINDS.map((value) => ({ value, label: t(`history.set.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {onDelete && (
        <Button
          label={t('history.set.delete')}
          icon="trash-outline"
          variant="dangerLink"
          onPress={onDelete}
        />
      )}
    </FormSheetBody>
  );
}
