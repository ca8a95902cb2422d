import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { LightDot } from '../../../components/LightDot';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../i18n/useFormat';
import { useStyles } from '../../../theme/ThemeContext';
import { getChange } from '../../../training/exerciseProgress';
import { describeLight } from '../sessionText';
import { useSessionLight } from '../useSessionLight';
import { formatTopSet } from './formatTopSet';

/** Its height does not depend on `point`, so the graph below stays still under the finger. */
export function PointReadout({ point, firstPoint, metric, exercise }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { session, topSet } = point;
  const light = useSessionLight(session);

  return (
    <View>
      <AppText variant="overline" color="actionText">
        {t('history.progress.topSet', { date: format.formatShortDate(session.date) })}
      </AppText>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatTopSet(topSet, exercise, format)}
      </AppText>
      <View style={styles.details}>
        <LightDot light={light} hasLabel={false} />
        <AppText variant="detail" color="textSubtle" numberOfLines={1} style={styles.light}>
          {describeLight(session, light, t)}
        </AppText>
        <ChangePill fromPoint={firstPoint} toPoint={point} metric={metric} exercise={exercise} />
      </View>
    </View>
  );
}

function ChangePill({ fromPoint, toPoint, metric, exercise }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { difference, isImprovement } = getChange(fromPoint, toPoint, { metric, exercise });
  if (difference === 0) return null;

  const amount = Math.abs(difference);
  const amountText =
    metric === 'reps'
      ? t('common.count.reps', { count: amount })
      : format.formatWeight(amount, exercise.unit);
  const change = `${difference > 0 ? '+' : '−'}${amountText}`;
  const date = format.formatShortDate(fromPoint.session.date);

  return (
    <Pill
      tone={isImprovement ? 'green' : 'neutral'}
      icon={difference > 0 ? 'trending-up' : 'trending-down'}
      label={change}
      accessibilityLabel={t('history.progress.changeSince', { change, date })}
    />
  );
}

function createStyles({ spacing }) {
  return {
    details: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: spacing.xl },
    light: { flex: 1 },
  };
}
