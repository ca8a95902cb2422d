import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { selectLibraryExercises } from '../../store/librarySelectors';
import { selectExercises } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { ExerciseFilters } from './ExerciseFilters';
import { LibraryList } from './LibraryList';
import { useExerciseFilters } from './useExerciseFilters';

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const isEmpty = useSelector(selectExercises).length === 0;
  const exercises = useSelector(selectLibraryExercises);
  const filters = useExerciseFilters();

  function openPicker() {
    const { query, muscle } = filters;
    navigation.navigate('ExercisePicker', { target: { type: 'library' }, query, muscle });
  }

  const addButton = <Button label={t('library.add')} icon="add" onPress={openPicker} />;

  if (isEmpty) {
    return (
      <Screen header={<BackHeader title={t('library.title')} />}>
        <EmptyState
          illustration="routine"
          title={t('library.empty.title')}
          message={t('library.empty.message')}
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }

  const header = (
    <>
      <BackHeader
        title={t('library.title')}
        subtitle={t('common.count.exercises', { count: exercises.length })}
        trailing={
          <IconButton icon="add" color="actionText" label={t('library.add')} onPress={openPicker} />
        }
      />
      <ExerciseFilters filters={filters} />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <DeferredContent>
        <LibraryList filters={filters} addButton={addButton} />
      </DeferredContent>
    </Screen>
  );
}
