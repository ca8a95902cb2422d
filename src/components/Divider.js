import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';

export function Divider({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.divider, style]} />;
}

function createStyles({ colors }) {
  return { divider: { height: 1, backgroundColor: colors.outline } };
}
