import { useCallback } from 'react';

import { moveItem } from '../../store/routineActions';
import { useAppStore } from '../../store/StoreContext';
import { useNextFrameValue } from '../useNextFrameValue';
import { ItemRow } from './ItemRow';
import { SortableList } from './SortableList';

export function ItemList({ day, scrollRef }) {
  const store = useAppStore();
  const dayId = day.id;
  const itemCount = day.items.length;
  // Dragging and swiping take longer to mount than the rows, so they follow the first frame.
  const hasGestures = useNextFrameValue(true, false);
  const renderItem = useCallback(
    ({ item }) => (
      <ItemRow
        key={item.id}
        dayId={dayId}
        item={item}
        itemCount={itemCount}
        hasGestures={hasGestures}
      />
    ),
    [dayId, itemCount, hasGestures],
  );
  if (!hasGestures) return day.items.map((item) => renderItem({ item }));
  return (
    <SortableList
      records={day.items}
      scrollRef={scrollRef}
      renderItem={renderItem}
      onMove={(itemId, toIndex) => moveItem(store, { dayId, itemId }, toIndex)}
    />
  );
}
