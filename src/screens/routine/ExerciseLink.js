import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EquipmentBadge } from '../../components/EquipmentBadge';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/useFormat';

/** Leads from a routine item to the editor of its exercise. */
export function ExerciseLink({ exercise }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeight } = useFormat();
  const subtitle = t('routine.item.exerciseSummary', {
    equipment: t(`common.equipment.${exercise.equipment}`),
    increment: formatWeight(exercise.increment, exercise.unit),
  });
  return (
    <Card isList>
      <ListRow
        leading={<EquipmentBadge equipment={exercise.equipment} />}
        title={t('routine.item.editExercise')}
        subtitle={subtitle}
        onPress={() => navigation.navigate('ExerciseEditor', { exerciseId: exercise.id })}
      />
    </Card>
  );
}
