import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ListRow } from '../ListRow';
import { useExercise } from '../useExercise';
import { SortableRow } from './SortableRow';
import { SwipeToRemove } from './SwipeToRemove';
import { useItemCommands } from './useItemCommands';

export function ItemRow({ dayId, item, itemCount }) {
  const exercise = useExercise(item.exerciseId);
  // The sortable list drops a row one render after its exercise is deleted or merged.
  if (!exercise) return null;
  return <ItemRowContent dayId={dayId} item={item} itemCount={itemCount} exercise={exercise} />;
}

function ItemRowContent({ dayId, item, itemCount, exercise }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatItem, formatTimer } = useFormat();
  const commands = useItemCommands({ dayId, item, itemCount, exerciseName: exercise.name });
  const accessibilityActions = Object.entries(commands)
    .filter(([, command]) => !command.isDisabled)
    .map(([name, { label }]) => ({ name, label }));

  return (
    <SwipeToRemove onRemove={commands.remove.onPress}>
      <SortableRow id={item.id}>
        <ListRow
          title={exercise.name}
          subtitle={t('routine.item.summary', {
            volume: formatItem(item),
            rest: formatTimer(item.restSec),
            equipment: t(`common.equipment.${exercise.equipment}`),
          })}
          hasChevron={false}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) => commands[nativeEvent.actionName].onPress()}
          onPress={() => navigation.navigate('ItemEditor', { dayId, itemId: item.id })}
        />
      </SortableRow>
    </SwipeToRemove>
  );
}
