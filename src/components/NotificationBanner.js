import { useTranslation } from 'react-i18next';

import {
  openNotificationSettings,
  requestExactAlarmPermission,
} from '../store/notificationActions';
import { selectNotificationStatus } from '../store/selectors';
import { useAppStore, useSelector } from '../store/StoreContext';
import { Banner } from './Banner';

/** Returns 'denied', 'failed' or 'inexact' when notifications would not arrive on time, or null. */
export function useNotificationProblem() {
  const { permission, exactAlarmPermission, hasError } = useSelector(selectNotificationStatus);
  if (permission === 'denied') return 'denied';
  if (hasError) return 'failed';
  return permission === 'granted' && exactAlarmPermission === 'denied' ? 'inexact' : null;
}

/** Says why notifications for `purpose` ('rest' or 'reminders') would not arrive on time, if so. */
export function NotificationBanner({ purpose, onDismiss }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const problem = useNotificationProblem();
  if (!problem) return null;

  const action =
    problem === 'inexact'
      ? {
          label: t('notification.allowExactAlarms'),
          onPress: () => requestExactAlarmPermission(store),
        }
      : { label: t('common.action.openSettings'), onPress: () => openNotificationSettings(store) };

  return (
    <Banner
      type="warning"
      icon={problem === 'inexact' ? 'alarm' : 'notifications-off'}
      title={t(`notification.problem.${problem}.title`)}
      message={t(`notification.problem.${problem}.${purpose}`)}
      actions={[action]}
      onDismiss={onDismiss}
    />
  );
}
