import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useExercise } from '../../components/useExercise';
import { REPS_IN_RESERVE } from '../../constants/rules';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';

export function CardHeader({ sessionExercise, exercise, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatItem, formatRange } = useFormat();
  const original = useExercise(sessionExercise.substitutedFromId);
  const prescription = formatItem({ ...sessionExercise.item, sets: sessionExercise.plannedSets });
  const cue = t('session.cue', { range: formatRange(REPS_IN_RESERVE.min, REPS_IN_RESERVE.max) });
  const subtitlesByStatus = { planned: `${prescription} · ${cue}`, light: t('session.lightCue') };

  return (
    <View style={styles.header}>
      {Boolean(original) && (
        <AppText variant="overline" color="actionText">
          {t('session.insteadOf', { name: original.name })}
        </AppText>
      )}
      <View style={styles.titleRow}>
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {exercise.name}
        </AppText>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          color="textSubtle"
          label={t('common.action.moreOptions')}
          style={styles.menuButton}
          onPress={onOpenMenu}
        />
      </View>
      <AppText variant="detail" color="textSubtle">
        {subtitlesByStatus[sessionExercise.status] ?? prescription}
      </AppText>
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    header: { marginBottom: spacing.xs },
    titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
    title: { flex: 1 },
    menuButton: { marginVertical: -6, marginRight: -spacing.sm },
  };
}
