import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormSheet, FormSheetBody } from '../../components/FormSheet';
import { SetFields } from '../../components/SetFields';
import { useSetFields } from '../../components/useSetFields';
import { editSet, undoSet } from '../../store/setActions';
import { useAppStore } from '../../store/StoreContext';

export function EditSetSheet({ name, ...formProps }) {
  return (
    <FormSheet title={name} subtitle={formProps.exercise.name} onClose={formProps.onClose}>
      <EditSetForm {...formProps} />
    </FormSheet>
  );
}

function EditSetForm({ set, exercise, address, onClose }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const fields = useSetFields({ set, exercise });

  function handleSave() {
    const values = fields.readValues();
    if (!values) return;
    onClose();
    editSet(store, address, values);
  }

  function handleUndo() {
    onClose();
    undoSet(store, address);
  }

  return (
    <FormSheetBody
      isDirty={fields.isDirty}
      footer={<Button label={t('common.action.save')} onPress={handleSave} />}
    >
      <SetFields fields={fields} />
      <Button
        variant="dangerLink"
        icon="arrow-undo"
        label={t('session.set.undo')}
        onPress={handleUndo}
      />
    </FormSheetBody>
  );
}
