import Sortable from 'react-native-sortables';

import { useAppStore } from '../../store/StoreContext';

/**
 * A column of SortableRows inside the scroll view of the animated `scrollRef`.
 * `onMove(id, toIndex)` is called after a drop that changed the order.
 */
export function SortableList({ records, scrollRef, renderItem, onMove }) {
  const { haptics } = useAppStore().services;

  function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onMove(data[toIndex].id, toIndex);
  }

  return (
    <Sortable.Grid
      data={records}
      renderItem={renderItem}
      scrollableRef={scrollRef}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      enableActiveItemSnap={false}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => haptics.playSelection()}
      onDragEnd={handleDragEnd}
    />
  );
}
