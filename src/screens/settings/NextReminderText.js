import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useNow } from '../../components/useNow';
import { useFormat } from '../../i18n/useFormat';
import { selectNotificationStatus } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { getNextReminderTime } from '../../utils/getNextFireTime';
import { SECOND_MS, toLocalDate } from '../../utils/time';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

function getDayName(date, now) {
  if (date === toLocalDate(now)) return 'today';
  return date === toLocalDate(addDays(now, 1)) ? 'tomorrow' : 'later';
}

/** Says when a reminder fires next, or that it cannot fire. */
export function NextReminderText({ time, weekdays, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(REFRESH_INTERVAL_MS);
  const { permission, hasError } = useSelector(selectNotificationStatus);
  const fireAt = getNextReminderTime({ time, weekdays }, now);

  return (
    <AppText variant="detail" color="textSubtle" style={style}>
      {permission === 'granted' && !hasError
        ? t(`settings.reminders.next.${getDayName(toLocalDate(fireAt), now)}`, {
            weekday: format.formatWeekday(new Date(fireAt).getDay()),
            time: format.formatTime(time),
          })
        : t('settings.reminders.notScheduled')}
    </AppText>
  );
}
