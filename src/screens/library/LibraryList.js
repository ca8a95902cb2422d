import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/useConfirm';
import { restoreExercise } from '../../store/exerciseActions';
import { useAppStore } from '../../store/StoreContext';
import { NoMatches } from './NoMatches';
import { OptionList } from './OptionList';
import { OptionRow } from './OptionRow';
import { ReviewBanner } from './ReviewBanner';
import { useLibrarySections } from './useLibrarySections';

/** The lifter's exercises that match `filters`. `addButton` is shown when none does. */
export function LibraryList({ filters, addButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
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

  function renderOption(option) {
    const { needsReview, archived } = option.exercise;
    const tag = needsReview && !archived ? t('library.review.tag') : undefined;
    return <OptionRow option={option} tag={tag} tagTone="yellow" onPress={openOption} />;
  }

  return (
    <OptionList
      sections={sections}
      filters={filters}
      renderOption={renderOption}
      ListHeaderComponent={filters.query === '' ? <ReviewBanner /> : null}
      ListEmptyComponent={<NoMatches filters={filters}>{addButton}</NoMatches>}
    />
  );
}
