import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useExercise } from '../../components/useExercise';
import { describeJumpOffer } from '../../i18n/describeReason';
import { useFormat } from '../../i18n/useFormat';
import { showExercise } from '../../store/sessionExerciseActions';
import { useAppStore } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { getNextExercise, getPendingRows, isJumpPending } from '../../training/session/progress';

function describeNumbers(sessionExercise, exercise, { t, format }) {
  if (sessionExercise.status === 'setAside') return t('session.overview.setAside');
  return isJumpPending(sessionExercise)
    ? describeJumpOffer(sessionExercise.reason, exercise, { t, format })
    : format.formatPlan(getPendingRows(sessionExercise), exercise);
}

export function UpNextCard({ session, current }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const format = useFormat();
  const next = getNextExercise(session, current.id);
  const exercise = useExercise(next?.exerciseId);
  if (!next) return null;

  const numbers = describeNumbers(next, exercise, { t, format });

  return (
    <Card
      label={`${t('session.upNext')}: ${exercise.name}, ${numbers}`}
      style={styles.card}
      onPress={() => showExercise(store, next.id)}
    >
      <View style={styles.texts}>
        <View style={styles.shrink}>
          <AppText variant="overline" color="actionText">
            {t('session.upNext')}
          </AppText>
          <AppText variant="rowTitle">{exercise.name}</AppText>
        </View>
        <AppText variant="detail" color="textSubtle" style={styles.shrink}>
          {numbers}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textSubtle" size={18} />
    </Card>
  );
}

function createStyles({ spacing, splitRow }) {
  return {
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
    },
    texts: { ...splitRow, flex: 1 },
    shrink: { flexShrink: 1 },
  };
}
