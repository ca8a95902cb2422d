import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { describeJumpOffer, describeReason, describeZones } from '../../i18n/describeReason';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';
import { getPainfulZones, getUnreviewedZones } from '../../training/pain';

function getReasonPill(reason, exercise, { t, format }) {
  const { code } = reason;
  if (code === 'setAside') return { tone: 'red', icon: 'bandage', label: t('today.setAside') };
  if (code !== 'jump') return null;
  const label = describeJumpOffer(reason, exercise, { t, format });
  return { tone: 'green', icon: 'arrow-up', label };
}

function getCautions(exercise, pains, t) {
  const zonesByMessageName = {
    dull: getPainfulZones(exercise, pains, 'dull'),
    unreviewed: getUnreviewedZones(exercise, pains),
  };
  return Object.entries(zonesByMessageName)
    .filter(([, zones]) => zones.length > 0)
    .map(([name, zones]) => t(`today.caution.${name}`, { zones: describeZones(zones, t) }));
}

/** An exercise with its numbers and reason line. `statusPill`, Pill props, replaces the numbers. */
export function ExerciseRow({ exercise, rows, reason, pains, statusPill, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const pill = statusPill ?? getReasonPill(reason, exercise, { t, format });
  const planText = pill?.label ?? format.formatPlan(rows, exercise);
  const reasonText = describeReason(reason, exercise, { t, format });
  const cautions = reason.code === 'setAside' ? [] : getCautions(exercise, pains, t);

  return (
    <AppPressable
      label={[exercise.name, planText, reasonText, ...cautions].join('. ')}
      accessibilityHint={t('today.reasonHint')}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.heading}>
        <AppText variant="rowTitle" style={styles.shrink}>
          {exercise.name}
        </AppText>
        {pill ? <Pill {...pill} /> : <AppText variant="bodyStrong">{planText}</AppText>}
      </View>
      <View style={styles.line}>
        <AppText variant="detail" color="textSubtle" style={styles.fill}>
          {reasonText}
        </AppText>
        <Icon name="chevron-forward" color="outlineStrong" size={14} />
      </View>
      {cautions.map((caution) => (
        <View key={caution} style={styles.line}>
          <Icon name="warning" color="yellow" size={14} />
          <AppText variant="detail" color="yellow" style={styles.fill}>
            {caution}
          </AppText>
        </View>
      ))}
    </AppPressable>
  );
}

function createStyles({ spacing, splitRow }) {
  return {
    row: { gap: 2, paddingVertical: 10 },
    heading: { ...splitRow, rowGap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    shrink: { flexShrink: 1 },
    fill: { flex: 1 },
  };
}
