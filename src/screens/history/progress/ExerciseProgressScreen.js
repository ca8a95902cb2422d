import { useTranslation } from 'react-i18next';

import { selectExercisesById } from '../../../store/selectors';
import { useSelector } from '../../../store/StoreContext';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { ExerciseProgress } from './ExerciseProgress';

export function ExerciseProgressScreen({ route }) {
  const { t } = useTranslation();
  const exercise = useSelector((state) => selectExercisesById(state).get(route.params.exerciseId));
  if (exercise) return <ExerciseProgress key={exercise.id} exercise={exercise} />;

  return (
    <MissingRecordScreen
      title={t('history.missing.exerciseTitle')}
      message={t('history.missing.exerciseMessage')}
    />
  );
}
