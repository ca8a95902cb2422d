import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../i18n/useFormat';
import { selectExercisesById } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { getExerciseDurations } from '../../training/sessionTimes';

export function ExerciseTimesCard({ session }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const exercisesById = useSelector(selectExercisesById);
  const durations = getExerciseDurations(session);
  if (durations.size === 0) return null;

  const maxDuration = Math.max(1, ...durations.values());
  const timedExercises = session.exercises.filter(({ id }) => durations.has(id));

  return (
    <Card>
      <SectionTitle title={t('summary.timePerExercise')} />
      {timedExercises.map(({ id, exerciseId }) => {
        const { name } = exercisesById.get(exerciseId);
        const durationText = format.formatDuration(durations.get(id));
        return (
          <View key={id} accessible aria-label={`${name}: ${durationText}`} style={styles.row}>
            <AppText style={styles.name}>{name}</AppText>
            <View aria-hidden style={styles.bar}>
              <ProgressBar
                label={name}
                progress={durations.get(id) / maxDuration}
                height={8}
                hasTrack={false}
              />
            </View>
            <AppText variant="detail" color="textSubtle" align="right" style={styles.duration}>
              {durationText}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { width: '42%' },
    bar: { flex: 1 },
    duration: { minWidth: 46 },
  };
}
