import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TONE_TEXT_COLORS } from './toneColors';

const TYPES = {
  info: { tone: 'action', icon: 'information-circle' },
  success: { tone: 'green', icon: 'checkmark-circle' },
  warning: { tone: 'yellow', icon: 'warning' },
  error: { tone: 'red', icon: 'alert-circle' },
};

/** A notice in the page. Each of `actions` holds the props of a Button. */
export function Banner({ type = 'info', icon, title, message, actions = [], onDismiss, style }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const { tone, icon: defaultIcon } = TYPES[type];
  const color = TONE_TEXT_COLORS[tone];

  return (
    <View
      role={type === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tones[tone].tint }, style]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? defaultIcon} color={color} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText variant="detail">{message}</AppText>}
        </View>
        {Boolean(onDismiss) && (
          <IconButton
            icon="close"
            variant="plain"
            color="textSubtle"
            size={20}
            label={t('common.action.dismiss')}
            style={styles.dismiss}
            onPress={onDismiss}
          />
        )}
      </View>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map((action) => (
            <Button key={action.label} variant="surface" isCompact {...action} />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

function createStyles({ radius, spacing }) {
  return {
    banner: { gap: spacing.md, padding: spacing.md, borderRadius: radius.button },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    texts: { flex: 1, gap: 2 },
    dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
  };
}
