import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useConfirm } from '../../components/useConfirm';
import { restoreExercise } from '../../store/exerciseActions';
import { selectExerciseOptions, selectLibraryExercises } from '../../store/librarySelectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { ExerciseFilters } from './ExerciseFilters';
import { NoMatches } from './NoMatches';
import { OptionList } from './OptionList';
import { OptionRow } from './OptionRow';
import { ReviewBanner } from './ReviewBanner';
import { useExerciseFilters } from './useExerciseFilters';
import { useLibrarySections } from './useLibrarySections';

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const options = useSelector(selectExerciseOptions);
  const exercises = useSelector(selectLibraryExercises);
  const filters = useExerciseFilters();
  const sections = useLibrarySections(filters.applyFilters);

  const openOption = useCallback(
    async ({ exercise }) => {
      if (!exercise.archived) {
        navigation.navigate('ExerciseEditor', { exerciseId: exercise.id });
        return;
      }
      const isConfirmed = await confirm({
        title: t('library.restore.title', { name: exercise.name }),
        message: t('library.restore.message'),
        confirmLabel: t('library.restore.action'),
      });
      if (isConfirmed) restoreExercise(store, exercise.id);
    },
    [confirm, navigation, store, t],
  );

  function openPicker() {
    const { query, muscle } = filters;
    navigation.navigate('ExercisePicker', { target: { type: 'library' }, query, muscle });
  }

  function renderOption(option) {
    const { needsReview, archived } = option.exercise;
    const tag = needsReview && !archived ? t('library.review.tag') : undefined;
    return <OptionRow option={option} tag={tag} tagTone="yellow" onPress={openOption} />;
  }

  const addButton = <Button label={t('library.add')} icon="add" onPress={openPicker} />;

  if (options.length === 0) {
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
      <OptionList
        sections={sections}
        filters={filters}
        renderOption={renderOption}
        ListHeaderComponent={filters.query === '' ? <ReviewBanner /> : null}
        ListEmptyComponent={<NoMatches filters={filters}>{addButton}</NoMatches>}
      />
    </Screen>
  );
}
