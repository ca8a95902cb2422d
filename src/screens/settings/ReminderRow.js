import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '../../components/SwitchRow';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useFormat } from '../../i18n/useFormat';
import { setReminderEnabled } from '../../store/reminderActions';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { NextReminderText } from './NextReminderText';

/** The reminder is off while `time` is null. Without `weekdays` it is daily. */
export function ReminderRow({ name, icon, time, weekdays, onChangeTime, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const store = useAppStore();
  const language = useSelector((state) => state.settings.language);
  const { TimePicker } = store.services;
  const isPickerInline = !useCompactLayout().isNarrowForText;
  const isEnabled = time !== null;

  const timePicker = isEnabled && (
    <TimePicker
      value={time}
      label={t(`settings.reminders.${name}.timeLabel`)}
      displayText={format.formatTime(time)}
      language={language}
      onChange={onChangeTime}
    />
  );

  return (
    <View style={isEnabled && styles.enabled}>
      <SwitchRow
        icon={icon}
        title={t(`settings.reminders.${name}.title`)}
        subtitle={isEnabled ? undefined : t(`settings.reminders.${name}.hint`)}
        label={t(`settings.reminders.${name}.label`)}
        accessory={isPickerInline && timePicker}
        value={isEnabled}
        onChange={(value) => setReminderEnabled(store, name, value)}
      />
      {isEnabled && (
        <View style={styles.details}>
          {children}
          <View style={styles.nextRow}>
            <NextReminderText time={time} weekdays={weekdays} style={styles.nextText} />
            {!isPickerInline && timePicker}
          </View>
        </View>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    enabled: { paddingTop: spacing.xs, paddingBottom: spacing.md },
    details: { gap: spacing.sm },
    nextRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    nextText: { flex: 1 },
  };
}
