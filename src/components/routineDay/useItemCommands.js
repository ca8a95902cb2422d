import { useTranslation } from 'react-i18next';

import { deleteItem, moveItem, restoreItem } from '../../store/routineActions';
import { useAppStore } from '../../store/StoreContext';
import { useUndoToast } from '../useUndoToast';

/** Returns the `moveUp`, `moveDown` and `remove` commands of an item, for its row and its editor. */
export function useItemCommands({ dayId, item, itemCount, exerciseName }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const address = { dayId, itemId: item.id };

  function removeItem() {
    deleteItem(store, address);
    showUndoToast({
      message: t('routine.item.removed', { name: exerciseName }),
      onUndo: () => restoreItem(store, dayId, item),
    });
  }

  return {
    moveUp: {
      label: t('common.action.moveUp'),
      isDisabled: item.order === 0,
      onPress: () => moveItem(store, address, item.order - 1),
    },
    moveDown: {
      label: t('common.action.moveDown'),
      isDisabled: item.order === itemCount - 1,
      onPress: () => moveItem(store, address, item.order + 1),
    },
    remove: { label: t('routine.item.remove'), isDisabled: false, onPress: removeItem },
  };
}
