import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectExerciseOptions } from '../../store/librarySelectors';
import { selectRoutineDays } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { listItems } from '../../training/routineEdits';
import { groupBy } from '../../utils/collections';

/** Splits the lifter's exercises into those in the routine, the others and the deleted ones. */
export function useLibrarySections(applyFilters) {
  const { t } = useTranslation();
  const options = useSelector(selectExerciseOptions);
  const routineDays = useSelector(selectRoutineDays);

  return useMemo(() => {
    const routineExerciseIds = new Set(listItems(routineDays).map((item) => item.exerciseId));
    const groups = groupBy(applyFilters(options), ({ exercise }) => {
      if (exercise.archived) return 'archived';
      return routineExerciseIds.has(exercise.id) ? 'routine' : 'alternatives';
    });
    return ['routine', 'alternatives', 'archived'].map((name) => ({
      title: t(`library.section.${name}`),
      options: groups.get(name) ?? [],
    }));
  }, [applyFilters, options, routineDays, t]);
}
