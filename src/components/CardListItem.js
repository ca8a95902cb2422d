import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { Divider } from './Divider';

/** One row of a virtualized list, drawn so that consecutive rows look like a single Card. */
export function CardListItem({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    item: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  };
}
