import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';

/** StatTiles side by side. A tile that does not fit moves to the next line. */
export function StatRow({ children }) {
  const styles = useStyles(createStyles);
  return <View style={styles.row}>{children}</View>;
}

function createStyles({ spacing }) {
  return { row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } };
}
