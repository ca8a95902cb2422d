import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCatalogOptions, selectExerciseOptions } from '../../store/librarySelectors';
import { selectActiveSession } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectReadiness } from '../../store/todaySelectors';
import { getPainfulZones } from '../../training/pain';
import { groupBy } from '../../utils/collections';
import { selectReplacedExercise, selectTargetDay } from './pickerSelectors';

const NO_PAINS = [];

/** Returns the `sections` and `getTag(option)` of the picker for `target`. */
export function usePickerContent(target, applyFilters) {
  const { t } = useTranslation();
  const exerciseOptions = useSelector(selectExerciseOptions);
  const catalogOptions = useSelector(selectCatalogOptions);
  const day = useSelector((state) => selectTargetDay(state, target));
  const replacedExercise = useSelector((state) => selectReplacedExercise(state, target));
  const isForToday = target.type === 'session' || target.type === 'swap';
  const session = useSelector((state) => (isForToday ? selectActiveSession(state) : null));
  const pains = useSelector((state) => (isForToday ? selectReadiness(state).pains : NO_PAINS));

  const sections = useMemo(() => {
    const isOffered = ({ exercise }) => !exercise || exercise.id !== replacedExercise?.id;
    const ownOptions = applyFilters(
      exerciseOptions.filter((option) => !option.exercise.archived && isOffered(option)),
    );
    const catalogGroups = groupBy(
      applyFilters(catalogOptions.filter(isOffered)),
      (option) => option.primaryMuscle,
    );
    const catalogSections = [...catalogGroups].map(([muscle, options]) => ({
      title: t('library.section.catalog', { muscle: t(`common.muscle.${muscle}`) }),
      options,
    }));
    return target.type === 'library'
      ? [...catalogSections, { title: t('library.section.added'), options: ownOptions }]
      : [{ title: t('library.section.own'), options: ownOptions }, ...catalogSections];
  }, [applyFilters, catalogOptions, exerciseOptions, replacedExercise, t, target.type]);

  function getTag(option) {
    if (getPainfulZones(option, pains, 'sharp').length > 0)
      return { tag: t('library.picker.painful'), tagTone: 'red' };
    if (option.exercise?.archived) return { tag: t('library.picker.archived'), tagTone: 'action' };
    const isOption = ({ exerciseId }) => exerciseId === option.key;
    if (session?.exercises.some(isOption)) return { tag: t('library.picker.inSession') };
    return day?.items.some(isOption) ? { tag: t('library.picker.inDay') } : {};
  }

  return { sections, getTag };
}
