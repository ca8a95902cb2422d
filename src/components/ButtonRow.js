import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';

/** Buttons side by side. A button whose label does not fit moves to its own line. */
export function ButtonRow({ style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    cell: { flexGrow: 1, minWidth: '25%', maxWidth: '100%' },
  };
}
