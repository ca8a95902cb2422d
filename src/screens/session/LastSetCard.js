import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useExercise } from '../../components/useExercise';
import { useFormat } from '../../i18n/useFormat';
import { undoSet } from '../../store/setActions';
import { useAppStore } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { getLastSet } from '../../training/session/progress';

/** While resting after the card has advanced, shows the set just logged so it can be undone. */
export function LastSetCard({ session, current }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const { formatSet } = useFormat();
  const previous = session.exercises.find(({ id }) => id === session.rest?.sessionExerciseId);
  const exercise = useExercise(previous?.exerciseId);
  const set = previous && getLastSet(previous);
  if (!set || previous === current) return null;

  return (
    <View style={styles.row}>
      <Icon name="checkmark-circle" color="green" />
      <AppText variant="detailStrong" numberOfLines={2} style={styles.text}>
        {`${exercise.name} · ${formatSet(set, exercise)}`}
      </AppText>
      <Button
        variant="link"
        label={t('common.action.undo')}
        onPress={() => undoSet(store, { sessionExerciseId: previous.id, rowId: set.id })}
      />
    </View>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.row,
      backgroundColor: colors.greenTint,
    },
    text: { flex: 1 },
  };
}
