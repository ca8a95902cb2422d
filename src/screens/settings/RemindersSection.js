import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import {
  selectReminderCount,
  setCheckInReminderTime,
  setGymReminderTime,
} from '../../store/reminderActions';
import { selectSettings } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { ReminderRow } from './ReminderRow';
import { WeekdayPicker } from './WeekdayPicker';

export function RemindersSection() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { checkInReminder, gymReminder } = useSelector(selectSettings);
  const reminderCount = useSelector(selectReminderCount);

  return (
    <Section title={t('settings.reminders.title')}>
      {reminderCount > 0 && <ReminderPermissionBanner />}
      <Card isList>
        <ReminderRow
          name="checkInReminder"
          icon="sunny-outline"
          time={checkInReminder}
          onChangeTime={(time) => setCheckInReminderTime(store, time)}
        />
        <ReminderRow
          name="gymReminder"
          icon="alarm-outline"
          time={gymReminder?.time ?? null}
          weekdays={gymReminder?.weekdays}
          onChangeTime={(time) => setGymReminderTime(store, time)}
        >
          {gymReminder !== null && <WeekdayPicker weekdays={gymReminder.weekdays} />}
        </ReminderRow>
      </Card>
    </Section>
  );
}
