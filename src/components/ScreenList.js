import { FlatList } from 'react-native';

import { useScrollProps } from './useScrollProps';

/** A FlatList with the page padding, for a Screen or BottomSheet with `isScrollable={false}`. */
export function ScreenList({ hasGap = false, ...listProps }) {
  const scrollProps = useScrollProps({ hasGap });
  return <FlatList {...scrollProps} {...listProps} />;
}
