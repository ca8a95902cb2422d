import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Returns the rows on offer: those of the jump or of Train light until the lifter answers. */
function getTodayColumn({ plan, reason, rows }) {
  if (reason.code === 'jump') return { captionKey: 'withJump', rows: plan.jumpRows ?? rows };
  if (reason.code === 'setAside')
    return { captionKey: 'ifLight', rows: plan.trainLightRows ?? rows };
  return { captionKey: 'today', rows };
}

/** Last time's sets beside today's, for ReasonSheet. */
export function ReasonRows({ exercise, plan, reason, rows }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const todayColumn = getTodayColumn({ plan, reason, rows });

  return (
    <View style={styles.columns}>
      <RowColumn
        title={t('rules.sheet.lastTime')}
        caption={plan.lastDate ? format.formatMediumDate(plan.lastDate) : t('rules.sheet.noSets')}
        rows={plan.lastRows}
        exercise={exercise}
      />
      <Icon name="arrow-forward" color="textSubtle" size={16} style={styles.arrow} />
      <RowColumn
        title={t('rules.sheet.today')}
        caption={t(`rules.sheet.caption.${todayColumn.captionKey}`)}
        rows={todayColumn.rows}
        exercise={exercise}
        isHighlighted
      />
    </View>
  );
}

function RowColumn({ title, caption, rows, exercise, isHighlighted = false }) {
  const format = useFormat();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.column, isHighlighted && styles.highlighted]}>
      <View>
        <AppText variant="overline" color={isHighlighted ? 'actionText' : 'textSubtle'}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSubtle">
          {caption}
        </AppText>
      </View>
      {rows.map((row, index) => (
        <AppText key={index} variant="bodyStrong" isTabular>
          {format.formatSet(row, exercise)}
        </AppText>
      ))}
    </View>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    columns: { flexDirection: 'row', gap: spacing.xs },
    column: {
      flex: 1,
      gap: 6,
      padding: spacing.md,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.background,
    },
    highlighted: { borderColor: colors.action },
    arrow: { alignSelf: 'center' },
  };
}
