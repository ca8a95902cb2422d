import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/**
 * Asks before the screen is left while `isDirty`. Returns `disableGuard()`, to call after a save
 * and before navigating away.
 */
export function useUnsavedChangesGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabledRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.action.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
