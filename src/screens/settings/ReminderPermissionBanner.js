import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { NotificationBanner } from '../../components/NotificationBanner';
import { ensureNotificationPermission } from '../../store/notificationActions';
import { selectNotificationStatus } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';

/** A reminder can be on while the system may still ask: Android does so after one refusal. */
export function ReminderPermissionBanner() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { permission, hasError } = useSelector(selectNotificationStatus);
  if (permission !== 'undetermined' || hasError) return <NotificationBanner purpose="reminders" />;

  const allowAction = {
    label: t('settings.reminders.permission.allow'),
    onPress: () => ensureNotificationPermission(store),
  };

  return (
    <Banner
      type="warning"
      icon="notifications-off"
      title={t('settings.reminders.permission.title')}
      message={t('settings.reminders.permission.message')}
      actions={[allowAction]}
    />
  );
}
