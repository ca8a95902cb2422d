import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormSheet, FormSheetBody } from '../../components/FormSheet';
import { useUndoToast } from '../../components/useUndoToast';
import { restoreSetsAndRest, updateAllItems } from '../../store/routineActions';
import { selectRoutineDays } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { isChangedBy, listItems } from '../../training/routineEdits';
import { SetsAndRestFields } from './SetsAndRestFields';
import { useSetsAndRestFields } from './useItemFields';

export function BulkEditSheet({ onClose }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const items = listItems(useSelector(selectRoutineDays));

  function handleApply(changes, changedItems) {
    onClose();
    updateAllItems(store, changes);
    showUndoToast({
      message: t('routine.bulk.applied', { count: changedItems.length }),
      onUndo: () => restoreSetsAndRest(store, changedItems),
    });
  }

  return (
    <FormSheet
      title={t('routine.bulk.title')}
      subtitle={t('routine.bulk.subtitle')}
      onClose={onClose}
    >
      <BulkEditForm items={items} onApply={handleApply} />
    </FormSheet>
  );
}

/** Returns the value of `field` when all `items` agree on it, otherwise null. */
function getSharedValue(items, field) {
  return items.every((item) => item[field] === items[0][field]) ? items[0][field] : null;
}

function BulkEditForm({ items, onApply }) {
  const { t } = useTranslation();
  const fields = useSetsAndRestFields(
    { sets: getSharedValue(items, 'sets'), restSec: getSharedValue(items, 'restSec') },
    { isOptional: true },
  );
  const changes = Object.fromEntries(
    Object.entries(fields)
      .map(([name, field]) => [name, field.value])
      .filter(([, value]) => value !== null),
  );
  const isValid = fields.sets.isValid && fields.restSec.isValid;
  const changedItems = isValid ? items.filter((item) => isChangedBy(item, changes)) : [];
  const count = changedItems.length;

  return (
    <FormSheetBody
      isDirty={count > 0 || !isValid}
      footer={
        <Button
          label={t('routine.bulk.apply')}
          isDisabled={count === 0}
          onPress={() => onApply(changes, changedItems)}
        />
      }
    >
      <SetsAndRestFields fields={fields} placeholder="–" />
      <Banner
        title={
          count > 0
            ? t('routine.bulk.willChange', { count, total: items.length })
            : t('routine.bulk.noChange')
        }
        message={t('routine.bulk.hint')}
      />
    </FormSheetBody>
  );
}
