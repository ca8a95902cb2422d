import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** Puts `label` above a control, and `error` or else `hint` beneath it. All are translated text. */
export function Field({ label, hint, error, style, children }) {
  const styles = useStyles(createStyles);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="overline" color="actionText">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" color="red" size={16} style={styles.errorIcon} />
          <AppText variant="detail" color="red" role="alert" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="detail" color="textSubtle">
          {hint}
        </AppText>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    field: { gap: 6 },
    errorRow: { flexDirection: 'row', gap: spacing.xs },
    errorIcon: { marginTop: 2 },
    errorText: { flex: 1 },
  };
}
