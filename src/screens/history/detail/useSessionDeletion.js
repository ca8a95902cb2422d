import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/useConfirm';
import { deleteSession } from '../../../store/sessionActions';
import { useAppStore } from '../../../store/StoreContext';
import { showToast } from '../../../store/toastActions';

/** Returns `requestDeletion(message)`, which confirms, deletes the session and leaves its screen. */
export function useSessionDeletion(sessionId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirm = useConfirm();

  return async function requestDeletion(message) {
    const isConfirmed = await confirm({
      title: t('history.detail.deleteTitle'),
      message,
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteSession(store, sessionId);
    showToast(store, { type: 'success', messageKey: 'history.detail.deleted' });
  };
}
