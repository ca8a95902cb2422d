import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardListItem } from '../../../components/CardListItem';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenList } from '../../../components/ScreenList';
import { SearchField } from '../../../components/SearchField';
import { selectTrainedExercises } from '../../../store/historySelectors';
import { useSelector } from '../../../store/StoreContext';
import { useStyles } from '../../../theme/ThemeContext';
import { searchRecords } from '../../../training/exerciseSearch';
import { ExerciseRow } from './ExerciseRow';

/** The exercises with a finished session, searchable by name and muscle. */
export function ExerciseList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const trainedExercises = useSelector(selectTrainedExercises);
  const [query, setQuery] = useState('');

  const rows = useMemo(() => {
    const records = trainedExercises.map((trained) => ({
      ...trained,
      name: trained.exercise.name,
    }));
    return searchRecords(records, query, ({ name, exercise: { primaryMuscle } }) =>
      primaryMuscle ? `${name}; ${t(`common.muscle.${primaryMuscle}`)}` : name,
    );
  }, [trainedExercises, query, t]);

  const openExercise = useCallback(
    (exerciseId) => navigation.navigate('ExerciseProgress', { exerciseId }),
    [navigation],
  );

  if (trainedExercises.length === 0) {
    return (
      <EmptyState
        illustration="history"
        title={t('history.progress.emptyTitle')}
        message={t('history.exercises.emptyMessage')}
      />
    );
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ exercise }) => exercise.id}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ExerciseRow exercise={item.exercise} sessions={item.sessions} onOpen={openExercise} />
        </CardListItem>
      )}
      initialNumToRender={10}
      windowSize={5}
      ListHeaderComponentStyle={styles.search}
      ListHeaderComponent={
        <SearchField label={t('history.exercises.search')} value={query} onChangeText={setQuery} />
      }
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          title={t('history.exercises.noMatchTitle')}
          message={t('history.exercises.noMatchMessage')}
        />
      }
    />
  );
}

function createStyles({ spacing }) {
  return { search: { paddingBottom: spacing.md } };
}
