import { useStyles } from '../theme/ThemeContext';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A button, or with `isSelected` a checkbox (or the given `role`) that shows its state. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onAction' : 'text';

  return (
    <AppPressable
      role={role}
      label={accessibilityLabel}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {Boolean(icon) && <Icon name={icon} color={color} size={16} />}
      <AppText variant="detailStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: 13,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceRaised,
    },
    selected: { backgroundColor: colors.action },
    label: { flexShrink: 1 },
  };
}
