import { TextInput } from 'react-native';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../theme/typography';

/** A themed TextInput without a frame. `label` is the accessibility label. */
export function AppTextInput({ label, style, ...props }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);

  return (
    <TextInput
      aria-label={label}
      cursorColor={theme.colors.actionText}
      selectionHandleColor={theme.colors.actionText}
      keyboardAppearance={theme.name}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.colors.textSubtle}
      style={[styles.input, style]}
      {...props}
    />
  );
}

function createStyles({ colors, fonts, minTargetSize, typography }) {
  return {
    input: {
      minWidth: 0,
      minHeight: minTargetSize,
      padding: 0,
      color: colors.text,
      fontFamily: fonts.medium,
      fontSize: typography.lead.fontSize,
      // The InputFrame around the input shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
}
