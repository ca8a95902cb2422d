import { Text } from 'react-native';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../theme/typography';

/** `variant` is a key of `theme.typography`; `color` is a key of `theme.colors`. */
export function AppText({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

function createStyles({ typography }) {
  return { ...typography, tabular: { fontVariant: ['tabular-nums'] } };
}
