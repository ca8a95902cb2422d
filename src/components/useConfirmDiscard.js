import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns `confirmDiscard()`, which resolves to true when the lifter gives up unsaved changes. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.action.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
      isDestructive: true,
    });
}
