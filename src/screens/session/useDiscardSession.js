import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/useConfirm';
import { deleteSession } from '../../store/sessionActions';
import { useAppStore } from '../../store/StoreContext';
import { getLoggedSetCount } from '../../training/session/progress';

/** Returns a function that deletes the active `session` after asking. */
export function useDiscardSession(session) {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();

  return function discardSession() {
    const count = getLoggedSetCount(session);
    confirm({
      title: t('session.discard.title'),
      message:
        count > 0 ? t('session.discard.message', { count }) : t('session.discard.emptyMessage'),
      confirmLabel: t('common.action.discard'),
      cancelLabel: t('session.finish.keepTraining'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && deleteSession(store, session.id));
  };
}
