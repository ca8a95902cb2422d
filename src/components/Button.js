import { ActivityIndicator } from 'react-native';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANT_COLORS = {
  primary: { background: 'action', content: 'onAction' },
  secondary: { background: 'surfaceRaised', content: 'text' },
  surface: { background: 'surface', content: 'text' },
  success: { background: 'greenFill', content: 'onGreen' },
  danger: { background: 'redFill', content: 'onRed' },
  link: { content: 'actionText' },
  dangerLink: { content: 'red' },
};

/** `surface` is the secondary button for a tinted background. A full-size primary is uppercase. */
export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { background, content } = VARIANT_COLORS[variant];
  const isMainAction = variant === 'primary' && !isCompact;

  return (
    <AppPressable
      label={accessibilityLabel}
      isDisabled={isDisabled}
      isBusy={isBusy}
      style={[
        styles.button,
        background && [
          styles.filled,
          !isCompact && styles.fullSize,
          { backgroundColor: colors[background] },
        ],
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {!isBusy && Boolean(icon) && (
        <Icon name={icon} color={content} size={isMainAction ? 20 : 18} />
      )}
      <AppText
        variant={isMainAction ? 'button' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

function createStyles({ radius, spacing }) {
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
    },
    filled: { paddingHorizontal: 14, borderRadius: radius.button },
    fullSize: { minHeight: 54 },
    label: { flexShrink: 1 },
  };
}
