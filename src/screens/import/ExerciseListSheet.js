import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ScreenList } from '../../components/ScreenList';

export function ExerciseListSheet({ exercises, setCountByExerciseId, ...sheetProps }) {
  const { t } = useTranslation();

  function renderExercise({ item: { id, name, primaryMuscle, equipment, unit } }) {
    const muscleText = primaryMuscle
      ? t(`common.muscle.${primaryMuscle}`)
      : t('import.exercises.unknownMuscle');
    return (
      <ListRow
        title={name}
        subtitle={[muscleText, t(`common.equipment.${equipment}`), unit].join(' · ')}
        value={t('common.count.sets', { count: setCountByExerciseId[id] ?? 0 })}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <ScreenList data={exercises} renderItem={renderExercise} ItemSeparatorComponent={Divider} />
    </BottomSheet>
  );
}
