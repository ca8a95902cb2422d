import { FlatList } from 'react-native';

import { useScrollProps } from './useScrollProps';

// A batch renders in one task, which a tap or a scroll must wait for.
const ROWS_PER_BATCH = 4;

/** A FlatList with the page padding, for a Screen or BottomSheet with `isScrollable={false}`. */
export function ScreenList({ hasGap = false, ...listProps }) {
  const scrollProps = useScrollProps({ hasGap });
  return <FlatList maxToRenderPerBatch={ROWS_PER_BATCH} {...scrollProps} {...listProps} />;
}
