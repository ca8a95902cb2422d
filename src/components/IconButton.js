import { useStyles } from '../theme/ThemeContext';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

/** `variant` is 'raised', 'sunken' or 'plain'. `label` is the accessibility label. */
export function IconButton({
  icon,
  variant = 'raised',
  color = 'text',
  size = 22,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);

  return (
    <AppPressable style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </AppPressable>
  );
}

function createStyles({ colors, radius }) {
  return {
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    raised: { backgroundColor: colors.surfaceRaised },
    sunken: { backgroundColor: colors.background },
    plain: {},
  };
}
