import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'green' },
  error: { name: 'alert-circle', color: 'red' },
  info: { name: 'information-circle', color: 'actionText' },
};

/** A toast without an `action` lets touches through to the header beneath it. */
export function ToastCard({ type, message, action, isVisible, onHide }) {
  const styles = useStyles(createStyles);
  const isInteractive = isVisible && Boolean(action);

  function handleActionPress() {
    onHide();
    action.onPress();
  }

  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.card, !isInteractive && styles.passive]}
    >
      <Icon {...ICONS[type]} size={22} />
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
      {isInteractive && <Button variant="link" label={action.label} onPress={handleActionPress} />}
    </View>
  );
}

function createStyles({ colors, floatingShadow, isDark, radius, spacing }) {
  return {
    card: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 62,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outlineStrong,
      backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
      boxShadow: floatingShadow,
    },
    passive: { pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: spacing.md },
  };
}
