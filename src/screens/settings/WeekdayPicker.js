import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useFormat } from '../../i18n/useFormat';
import { toggleGymWeekday } from '../../store/reminderActions';
import { useAppStore } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';

const CIRCLE_SIZE = 40;

export function WeekdayPicker({ weekdays }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const store = useAppStore();
  // A narrow window has no room for seven full-size targets in a row.
  const isSingleRow = !useCompactLayout().isNarrow;
  const [wasRefused, setWasRefused] = useState(false);
  const refusal = wasRefused && t('settings.reminders.lastWeekday');
  useAnnouncement(refusal);

  function handlePress(weekday) {
    store.services.haptics.playSelection();
    setWasRefused(!toggleGymWeekday(store, weekday));
  }

  return (
    <>
      <View
        role="group"
        aria-label={t('settings.reminders.weekdays')}
        style={isSingleRow ? styles.row : styles.grid}
      >
        {format.weekdays.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <AppPressable
              key={weekday}
              role="checkbox"
              label={format.formatWeekday(weekday)}
              aria-checked={isSelected}
              style={isSingleRow ? styles.rowCell : styles.gridCell}
              onPress={() => handlePress(weekday)}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <AppText
                  variant="bodyStrong"
                  color={isSelected ? 'onAction' : 'text'}
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                  style={styles.label}
                >
                  {format.formatWeekday(weekday, isSingleRow ? 'narrow' : 'short')}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </View>
      {wasRefused && (
        <AppText role="alert" variant="detailStrong" color="yellow">
          {refusal}
        </AppText>
      )}
    </>
  );
}

function createStyles({ colors, radius }) {
  return {
    // On a 360-point window the seven targets reach into the card's padding.
    row: {
      flexDirection: 'row',
      alignSelf: 'center',
      justifyContent: 'space-between',
      minWidth: '100%',
    },
    rowCell: { alignItems: 'center', justifyContent: 'center' },
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
    gridCell: { width: '25%', padding: 2 },
    chip: {
      minWidth: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceRaised,
    },
    selected: { backgroundColor: colors.action },
    label: { textTransform: 'capitalize' },
  };
}
