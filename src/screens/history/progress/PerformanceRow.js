import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LightDot } from '../../../components/LightDot';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../i18n/useFormat';
import { useStyles } from '../../../theme/ThemeContext';
import { getExerciseSets, hasJumped } from '../../../training/exerciseProgress';
import { joinDetails, joinLabels } from '../../../utils/text';
import { describeLight } from '../sessionText';
import { useSessionLight } from '../useSessionLight';

/** What `session` logged of `exercise`, without the warm-ups. */
export const PerformanceRow = memo(function PerformanceRow({
  session,
  exercise,
  isRecord,
  onOpen,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const light = useSessionLight(session);

  const sets = getExerciseSets(session, exercise.id).filter(({ kind }) => kind !== 'warmup');
  const setsText = format.formatSets(sets, exercise) || t('history.progress.warmupOnly');
  const details = [format.formatMediumDate(session.date), describeLight(session, light, t)];
  const recordText = isRecord && t('history.progress.record');
  const jumpText = hasJumped(session, exercise.id) && t('history.exercise.jump');

  return (
    <AppPressable
      label={joinLabels([...details, setsText, recordText, jumpText])}
      style={styles.row}
      onPress={() => onOpen(session.id)}
    >
      <LightDot light={light} hasLabel={false} />
      <View style={styles.texts}>
        <View style={styles.setsLine}>
          <AppText variant="bodyStrong" style={styles.sets}>
            {setsText}
          </AppText>
          {isRecord && <Pill tone="action" icon="trophy" label={recordText} />}
          {!isRecord && Boolean(jumpText) && <Pill tone="green" icon="arrow-up" label={jumpText} />}
        </View>
        <AppText variant="detail" color="textSubtle">
          {joinDetails(details)}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textSubtle" size={18} style={styles.chevron} />
    </AppPressable>
  );
});

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
    texts: { flex: 1 },
    setsLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    sets: { flexShrink: 1 },
    chevron: { marginHorizontal: -spacing.xs },
  };
}
