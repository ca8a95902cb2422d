import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { FeelSheet } from '../../components/FeelSheet';
import { useConfirm } from '../../components/useConfirm';
import { useFormat } from '../../i18n/useFormat';
import { deleteSession, dismissSaveOffer, saveAbandonedSession } from '../../store/sessionActions';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { selectUnsavedSession } from '../../store/todaySelectors';
import { showToast } from '../../store/toastActions';
import { getLoggedSetCount } from '../../training/session/progress';

/** Offers to save an abandoned session as finished, leave it as it is, or delete it. */
export function UnsavedSessionBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const confirm = useConfirm();
  const session = useSelector(selectUnsavedSession);
  const [isFeelVisible, setIsFeelVisible] = useState(false);
  if (!session) return null;

  const params = {
    dayName: session.dayName,
    date: format.formatShortDate(session.date),
    count: getLoggedSetCount(session),
  };

  function handleSave(feel) {
    saveAbandonedSession(store, session.id, feel);
    showToast(store, { type: 'success', messageKey: 'today.unsaved.saved' });
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t('today.unsaved.deleteTitle'),
      message: t('today.unsaved.deleteMessage', params),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteSession(store, session.id);
  }

  return (
    <>
      <Banner
        icon="time"
        title={t('today.unsaved.title', params)}
        message={t('today.unsaved.message', params)}
        actions={[
          {
            label: t('common.action.save'),
            accessibilityLabel: t('today.unsaved.save'),
            variant: 'primary',
            onPress: () => setIsFeelVisible(true),
          },
          { label: t('today.unsaved.leave'), onPress: () => dismissSaveOffer(store, session.id) },
          { label: t('common.action.delete'), onPress: handleDelete },
        ]}
      />
      <FeelSheet
        isVisible={isFeelVisible}
        onSelect={handleSave}
        onClose={() => setIsFeelVisible(false)}
      />
    </>
  );
}
