import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Divider } from '../../components/Divider';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { selectExerciseOptions } from '../../store/librarySelectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { canMergeInto } from '../../training/exerciseEdits';
import { OptionRow } from './OptionRow';
import { useExerciseFilters } from './useExerciseFilters';

/** Lists the exercises that `exercise` can be merged into, those of its muscle first. */
export function MergeSheet({ exercise, onChoose, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('library.merge.title')}
      subtitle={t('library.merge.subtitle', { name: exercise.name })}
      isScrollable={false}
      onClose={onClose}
    >
      <MergeTargets exercise={exercise} onChoose={onChoose} />
    </BottomSheet>
  );
}

function MergeTargets({ exercise, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { query, applyFilters, update } = useExerciseFilters();
  const matches = applyFilters(useSelector(selectExerciseOptions)).filter((option) =>
    canMergeInto(exercise, option.exercise),
  );
  const hasSameMuscle = (option) => option.primaryMuscle === exercise.primaryMuscle;
  const options = [
    ...matches.filter(hasSameMuscle),
    ...matches.filter((option) => !hasSameMuscle(option)),
  ];

  return (
    <>
      <SearchField
        label={t('library.search')}
        value={query}
        style={styles.search}
        onChangeText={(text) => update({ query: text })}
      />
      <ScreenList
        data={options}
        renderItem={({ item }) => (
          <OptionRow option={item} onPress={() => onChoose(item.exercise)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSubtle" align="center" style={styles.empty}>
            {t('library.noMatches')}
          </AppText>
        }
      />
    </>
  );
}

function createStyles({ spacing }) {
  return {
    search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
    empty: { paddingVertical: spacing.xl },
  };
}
