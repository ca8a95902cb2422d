import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';

import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { useStyles, useTheme } from '../theme/ThemeContext';
import { locale } from './locale';

/** The iOS picker takes its 12-hour or 24-hour format from a locale identifier. */
const IOS_LOCALES = {
  en: { hours12: 'en_US', hours24: 'en_GB' },
  es: { hours12: 'es_US', hours24: 'es_ES' },
};

/** The date is fixed, because today may skip an hour for daylight saving. */
function toPickerDate(time) {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2020, 0, 15, hour, minute);
}

function toTime(date) {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Shows `value` (HH:mm) as a chip that opens the system's time picker. */
export function TimePicker({ value, onChange, label, displayText, language }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { uses24HourClock } = locale.getPreferences();
  const pickerProps = {
    mode: 'time',
    value: toPickerDate(value),
    onValueChange: (_event, date) => onChange(toTime(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        locale={IOS_LOCALES[language][uses24HourClock ? 'hours24' : 'hours12']}
        themeVariant={theme.name}
        accentColor={theme.colors.actionText}
      />
    );
  }

  return (
    <AppPressable
      label={label}
      aria-valuetext={displayText}
      style={styles.target}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
    >
      <View style={styles.chip}>
        <AppText variant="rowTitle" isTabular>
          {displayText}
        </AppText>
      </View>
    </AppPressable>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    target: { justifyContent: 'center' },
    chip: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.row,
      backgroundColor: colors.surfaceRaised,
    },
  };
}
