import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { RECURRING_PAIN_DAY_COUNT, RECURRING_PAIN_WINDOW_DAYS } from '../../constants/rules';
import { describeZones } from '../../i18n/describeReason';
import { useSelector } from '../../store/StoreContext';
import { selectRecurringPainZones } from '../../store/todaySelectors';

export function RecurringPainBanner() {
  const { t } = useTranslation();
  const zones = useSelector(selectRecurringPainZones);
  if (zones.length === 0) return null;

  return (
    <Banner
      type="warning"
      icon="medkit"
      title={t('today.recurringPain.title', { zones: describeZones(zones, t) })}
      message={t('today.recurringPain.message', {
        dayCount: RECURRING_PAIN_DAY_COUNT,
        windowDays: RECURRING_PAIN_WINDOW_DAYS,
      })}
    />
  );
}
