import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useCompactLayout } from '../../../components/useCompactLayout';
import { useFormat } from '../../../i18n/useFormat';
import { useStyles } from '../../../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/typography';
import { CalendarGrid } from './CalendarGrid';
import { CalendarLegend } from './CalendarLegend';
import { MonthSheet } from './MonthSheet';

/** The largest scale at which "Septiembre de 2026" fits between the arrows of a narrow window. */
const MAX_NARROW_TITLE_SCALE = 1.1;

/** Shows `months[monthIndex]`. The arrows pass over the months without a session. */
export function CalendarCard({ months, monthIndex, onChangeMonth, onOpenSession }) {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormat();
  const styles = useStyles(createStyles);
  const { isNarrow } = useCompactLayout();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const { month, sessions } = months[monthIndex];

  const renderArrow = (icon, label, target) => (
    <IconButton
      icon={icon}
      variant="plain"
      size={20}
      label={label}
      isDisabled={!target}
      onPress={() => onChangeMonth(target.month)}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {renderArrow('chevron-back', t('history.calendar.previous'), months[monthIndex + 1])}
        <AppPressable
          label={t('history.calendar.changeMonth', { month: formatMonthTitle(month) })}
          style={styles.monthButton}
          onPress={() => setIsChoosingMonth(true)}
        >
          <AppText
            variant="rowTitle"
            align="center"
            maxFontSizeMultiplier={isNarrow ? MAX_NARROW_TITLE_SCALE : MAX_CONTROL_FONT_SCALE}
            style={styles.monthTitle}
          >
            {formatMonthTitle(month)}
          </AppText>
          <Icon name="caret-down" color="actionText" size={12} />
        </AppPressable>
        {renderArrow('chevron-forward', t('history.calendar.next'), months[monthIndex - 1])}
      </View>
      <CalendarGrid month={month} sessions={sessions} onOpenSession={onOpenSession} />
      <CalendarLegend sessions={sessions} />
      {isChoosingMonth && (
        <MonthSheet
          months={months}
          value={month}
          onChange={onChangeMonth}
          onClose={() => setIsChoosingMonth(false)}
        />
      )}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: 0, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center' },
    monthButton: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    monthTitle: { flexShrink: 1 },
  };
}
