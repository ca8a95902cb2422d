import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useExercise } from '../../../components/useExercise';
import { useFormat } from '../../../i18n/useFormat';
import { useStyles } from '../../../theme/ThemeContext';
import { getNewSetValues } from '../../../training/session/pastSets';
import { joinLabels } from '../../../utils/text';
import { ExerciseOutcome } from './ExerciseOutcome';
import { PastSetRow } from './PastSetRow';
import { PastSetSheet } from './PastSetSheet';

/** `duration` is in milliseconds, or undefined for an exercise without a confirmed set. */
export function PastExerciseCard({ session, sessionExercise, duration }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const styles = useStyles(createStyles);
  const { exerciseId, sets } = sessionExercise;
  const exercise = useExercise(exerciseId);
  const [editedSet, setEditedSet] = useState(null);
  const durationText = duration === undefined ? null : formatDuration(duration);

  return (
    <Card style={styles.card}>
      <AppPressable
        label={t('history.exercise.openProgress', {
          name: joinLabels([exercise.name, durationText]),
        })}
        style={styles.header}
        onPress={() => navigation.push('ExerciseProgress', { exerciseId })}
      >
        <AppText variant="rowTitle" style={styles.name}>
          {exercise.name}
        </AppText>
        {durationText !== null && (
          <AppText variant="detail" color="textSubtle">
            {durationText}
          </AppText>
        )}
        <Icon name="stats-chart" color="actionText" size={18} />
      </AppPressable>
      <ExerciseOutcome session={session} sessionExercise={sessionExercise} exercise={exercise} />
      {sets.length > 0 && (
        <View style={styles.sets}>
          {sets.map((set) => (
            <PastSetRow
              key={set.id}
              set={set}
              sets={sets}
              exercise={exercise}
              onPress={() => setEditedSet(set)}
            />
          ))}
        </View>
      )}
      <Button
        label={t('history.set.add')}
        accessibilityLabel={t('history.set.addTo', { exercise: exercise.name })}
        icon="add"
        variant="link"
        style={styles.addButton}
        onPress={() => setEditedSet(getNewSetValues(sessionExercise, exercise))}
      />
      {editedSet && (
        <PastSetSheet
          session={session}
          sessionExercise={sessionExercise}
          exercise={exercise}
          set={editedSet}
          onClose={() => setEditedSet(null)}
        />
      )}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: 0, paddingVertical: spacing.xs },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    name: { flex: 1 },
    sets: { gap: 6, paddingTop: spacing.xs },
    addButton: { justifyContent: 'flex-start' },
  };
}
