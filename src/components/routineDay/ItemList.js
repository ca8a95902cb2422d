import { useCallback } from 'react';

import { moveItem } from '../../store/routineActions';
import { useAppStore } from '../../store/StoreContext';
import { ItemRow } from './ItemRow';
import { SortableList } from './SortableList';

export function ItemList({ day, scrollRef }) {
  const store = useAppStore();
  const dayId = day.id;
  const itemCount = day.items.length;
  const renderItem = useCallback(
    ({ item }) => <ItemRow dayId={dayId} item={item} itemCount={itemCount} />,
    [dayId, itemCount],
  );
  return (
    <SortableList
      records={day.items}
      scrollRef={scrollRef}
      renderItem={renderItem}
      onMove={(itemId, toIndex) => moveItem(store, { dayId, itemId }, toIndex)}
    />
  );
}
