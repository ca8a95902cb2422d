import { useTranslation } from 'react-i18next';

import { useExercise } from '../../../components/useExercise';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { ExerciseProgress } from './ExerciseProgress';

export function ExerciseProgressScreen({ route }) {
  const { t } = useTranslation();
  const exercise = useExercise(route.params.exerciseId);
  if (exercise) return <ExerciseProgress key={exercise.id} exercise={exercise} />;

  return (
    <MissingRecordScreen
      title={t('history.missing.exerciseTitle')}
      message={t('history.missing.exerciseMessage')}
    />
  );
}
