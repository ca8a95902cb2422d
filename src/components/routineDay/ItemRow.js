import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ListRow } from '../ListRow';
import { useExercise } from '../useExercise';
import { SortableRow } from './SortableRow';
import { SwipeToRemove } from './SwipeToRemove';
import { useItemCommands } from './useItemCommands';

export function ItemRow(props) {
  const exercise = useExercise(props.item.exerciseId);
  // The sortable list drops a row one render after its exercise is deleted or merged.
  return exercise ? <ItemRowContent {...props} exercise={exercise} /> : null;
}

function ItemRowContent({ dayId, item, itemCount, exercise, hasGestures }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatItem, formatTimer } = useFormat();
  const commands = useItemCommands({ dayId, item, itemCount, exerciseName: exercise.name });
  const accessibilityActions = Object.entries(commands)
    .filter(([, command]) => !command.isDisabled)
    .map(([name, { label }]) => ({ name, label }));

  const row = (
    <SortableRow id={item.id} hasGestures={hasGestures}>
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
  );

  return hasGestures ? (
    <SwipeToRemove onRemove={commands.remove.onPress}>{row}</SwipeToRemove>
  ) : (
    row
  );
}
