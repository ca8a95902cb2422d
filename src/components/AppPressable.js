import { Pressable } from 'react-native';

import { useStyles } from '../theme/ThemeContext';

/** The base of every control: a required accessibility `label`, a full target, pressed feedback. */
export function AppPressable({
  label,
  role = 'button',
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  if (typeof label !== 'string') {
    throw new TypeError(`AppPressable: label must be a string, received ${label}`);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

function createStyles({ minTargetSize }) {
  return {
    target: { minWidth: minTargetSize, minHeight: minTargetSize },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
  };
}
