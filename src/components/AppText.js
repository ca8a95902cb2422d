import { memo } from 'react';
import { Text } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../theme/typography';

/** `variant` is a key of `theme.typography`; `color` is a key of `theme.colors`. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const colorStyles = useStyles(createColorStyles);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        colorStyles[color],
        styles[align],
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
});

function createColorStyles({ colors }) {
  return Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]));
}

function createStyles({ typography }) {
  return {
    ...typography,
    center: { textAlign: 'center' },
    right: { textAlign: 'right' },
    tabular: { fontVariant: ['tabular-nums'] },
  };
}
