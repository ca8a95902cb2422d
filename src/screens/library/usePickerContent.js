import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCatalogOptions, selectExerciseOptions } from '../../store/librarySelectors';
import { selectActiveSession, selectExercisesById, selectRoutineDays } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectReadiness } from '../../store/todaySelectors';
import { getPainfulZones } from '../../training/pain';
import { groupBy } from '../../utils/collections';

const NO_PAINS = [];

/** Returns the `subtitle`, the `sections` and `getTag(option)` of the picker for `target`. */
export function usePickerContent(target, applyFilters) {
  const { t } = useTranslation();
  const exerciseOptions = useSelector(selectExerciseOptions);
  const catalogOptions = useSelector(selectCatalogOptions);
  const day = useSelector(selectRoutineDays).find(({ id }) => id === target.dayId);
  const replacedExercise = useSelector((state) => selectReplacedExercise(state, target));
  const isForToday = target.type === 'session' || target.type === 'swap';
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
    const isInDay = day?.items.some((item) => item.exerciseId === option.key);
    return isInDay ? { tag: t('library.picker.inDay') } : {};
  }

  const subtitle = t(`library.picker.subtitle.${target.type}`, {
    name: (day ?? replacedExercise)?.name ?? '',
  });
  return { subtitle, sections, getTag };
}

function selectReplacedExercise(state, { sessionExerciseId }) {
  const replaced = selectActiveSession(state)?.exercises.find(({ id }) => id === sessionExerciseId);
  return selectExercisesById(state).get(replaced?.exerciseId);
}
