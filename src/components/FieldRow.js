import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';

/** Fields of equal width side by side. */
export function FieldRow({ children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

function createStyles({ spacing }) {
  return { row: { flexDirection: 'row', gap: spacing.sm }, cell: { flex: 1 } };
}
