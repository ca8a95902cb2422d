import { useWindowDimensions, View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

const ILLUSTRATION_MAX_WIDTH = 220;
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.26;

/** Fills the free height. `illustration` is an Illustration name; `children` are the actions. */
export function EmptyState({ illustration, title, message, children }) {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const width = Math.min(ILLUSTRATION_MAX_WIDTH, height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT);

  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={width} />
      <View style={styles.group}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSubtle" align="center">
            {message}
          </AppText>
        )}
      </View>
      {Boolean(children) && <View style={styles.group}>{children}</View>}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      paddingVertical: spacing.md,
    },
    group: { width: '100%', maxWidth: 300, gap: spacing.sm },
  };
}
