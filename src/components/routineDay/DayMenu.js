import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deleteDay,
  duplicateDay,
  moveDay,
  renameDay,
  restoreDay,
} from '../../store/routineActions';
import { selectRoutineDays } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';
import { useUndoToast } from '../useUndoToast';
import { DayNameSheet } from './DayNameSheet';
import { DayOrderSheet } from './DayOrderSheet';

/** The "more" button of a day, with its menu and the sheets that the menu opens. */
export function DayMenu({ day, onOpen }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const dayCount = useSelector(selectRoutineDays).length;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function openMenu() {
    onOpen();
    setOpenSheet('menu');
  }

  function handleDelete() {
    deleteDay(store, day.id);
    showUndoToast({
      message: t('routine.day.deleted', { name: day.name }),
      onUndo: () => restoreDay(store, day),
    });
  }

  const actions = [
    {
      label: t('common.action.rename'),
      icon: 'create-outline',
      onPress: () => setOpenSheet('name'),
    },
    {
      label: t('common.action.duplicate'),
      icon: 'copy-outline',
      onPress: () => duplicateDay(store, day.id),
    },
    day.order > 0 && {
      label: t('common.action.moveUp'),
      icon: 'arrow-up',
      onPress: () => moveDay(store, day.id, day.order - 1),
    },
    day.order < dayCount - 1 && {
      label: t('common.action.moveDown'),
      icon: 'arrow-down',
      onPress: () => moveDay(store, day.id, day.order + 1),
    },
    dayCount > 1 && {
      label: t('routine.day.reorder'),
      icon: 'swap-vertical',
      onPress: () => setOpenSheet('order'),
    },
    {
      label: t('routine.day.delete'),
      subtitle: t('routine.day.deleteHint'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        color="textSubtle"
        label={t('routine.day.options', { name: day.name })}
        onPress={openMenu}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={day.name} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'name' && (
        <DayNameSheet
          day={day}
          onSave={(name) => renameDay(store, day.id, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'order' && <DayOrderSheet onClose={closeSheet} />}
    </>
  );
}
