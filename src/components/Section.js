import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { SectionTitle } from './SectionTitle';

/** A SectionTitle with its content beneath it. */
export function Section({ title, style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.section, style]}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

function createStyles({ spacing }) {
  return { section: { gap: spacing.sm, paddingTop: spacing.xs } };
}
