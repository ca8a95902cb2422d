import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { ChipGroup } from '../../../components/ChipGroup';
import { useFormat } from '../../../i18n/useFormat';
import { useStyles } from '../../../theme/ThemeContext';
import { getYear, listMonths } from '../../../utils/calendar';
import { joinLabels } from '../../../utils/text';

/** Picks one of `months` by year and month, and then closes. */
export function MonthSheet({ months, value, onChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [year, setYear] = useState(getYear(value));
  const years = [...new Set(months.map(({ month }) => getYear(month)))];
  const sessionCounts = new Map(months.map(({ month, sessions }) => [month, sessions.length]));

  function chooseMonth(month) {
    onClose();
    onChange(month);
  }

  return (
    <BottomSheet title={t('history.calendar.chooseMonth')} onClose={onClose}>
      <ChipGroup
        label={t('history.calendar.year')}
        options={years.map((option) => ({ value: option, label: option }))}
        value={year}
        isScrollable
        onChange={setYear}
      />
      <View role="radiogroup" aria-label={year} style={styles.grid}>
        {listMonths(year).map((month) => (
          <MonthButton
            key={month}
            month={month}
            sessionCount={sessionCounts.get(month) ?? 0}
            isSelected={month === value}
            onPress={() => chooseMonth(month)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

function MonthButton({ month, sessionCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatMonthTitle, formatShortMonth } = useFormat();
  const styles = useStyles(createStyles);
  const countText = t('common.count.sessions', { count: sessionCount });

  return (
    <AppPressable
      role="radio"
      label={joinLabels([formatMonthTitle(month), countText])}
      aria-checked={isSelected}
      isDisabled={sessionCount === 0}
      style={[styles.month, isSelected && styles.selected]}
      onPress={onPress}
    >
      <AppText variant="rowTitle" color={isSelected ? 'onAction' : 'text'} style={styles.name}>
        {formatShortMonth(month)}
      </AppText>
      {sessionCount > 0 && (
        <AppText variant="caption" align="center" color={isSelected ? 'onAction' : 'textSubtle'}>
          {countText}
        </AppText>
      )}
    </AppPressable>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    month: {
      flexGrow: 1,
      flexBasis: '30%',
      minHeight: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.row,
      backgroundColor: colors.surfaceRaised,
    },
    selected: { backgroundColor: colors.action },
    name: { textTransform: 'capitalize' },
  };
}
