import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';

/** The box around an input, whose border shows the focus and an error. */
export function InputFrame({ isFocused, hasError, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[styles.frame, style, isFocused && styles.focused, hasError && styles.invalid]}
      {...props}
    />
  );
}

function createStyles({ colors, radius }) {
  return {
    frame: {
      borderRadius: radius.row,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceRaised,
    },
    focused: { borderColor: colors.actionText },
    invalid: { borderColor: colors.red },
  };
}
