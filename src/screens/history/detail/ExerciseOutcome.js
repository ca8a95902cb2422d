import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { describeReason } from '../../../i18n/describeReason';
import { useFormat } from '../../../i18n/useFormat';
import { selectExercisesById } from '../../../store/selectors';
import { useSelector } from '../../../store/StoreContext';
import { useStyles } from '../../../theme/ThemeContext';
import { hasTakenJump } from '../../../training/jump';
import { findSubstitute } from '../../../training/session/progress';

const STATUS_PILLS = {
  skipped: { icon: 'play-skip-forward' },
  setAside: { icon: 'bandage', tone: 'red' },
  light: { icon: 'leaf', tone: 'yellow' },
};

function listPills({ session, sessionExercise, exercisesById, t }) {
  const { status, substitutedFromId } = sessionExercise;
  const substitute = exercisesById.get(findSubstitute(session, sessionExercise)?.exerciseId);
  const original = exercisesById.get(substitutedFromId);
  const isStatusShown = status in STATUS_PILLS && !(status === 'skipped' && substitute);
  const createSwapPill = (key, { name }) => ({
    icon: 'swap-horizontal',
    tone: 'action',
    label: t(key, { name }),
  });

  return [
    isStatusShown && { ...STATUS_PILLS[status], label: t(`history.exercise.${status}`) },
    substitute && createSwapPill('history.exercise.swappedFor', substitute),
    original && createSwapPill('history.exercise.insteadOf', original),
    hasTakenJump(sessionExercise) && {
      icon: 'arrow-up',
      tone: 'green',
      label: t('history.exercise.jump'),
    },
  ].filter(Boolean);
}

/** What happened to an exercise that day, and the reason for its plan unless it was skipped. */
export function ExerciseOutcome({ session, sessionExercise, exercise }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const exercisesById = useSelector(selectExercisesById);
  const pills = listPills({ session, sessionExercise, exercisesById, t });
  const reason = sessionExercise.status === 'skipped' ? null : sessionExercise.reason;
  if (pills.length === 0 && !reason) return null;

  return (
    <View style={styles.outcome}>
      {pills.length > 0 && (
        <View style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
      )}
      {reason && (
        <AppText variant="detail" color="textSubtle">
          {describeReason(reason, exercise, { t, format })}
        </AppText>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    outcome: { gap: 6, marginTop: -2, paddingBottom: spacing.xs },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  };
}
