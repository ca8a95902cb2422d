import { View } from 'react-native';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_TEXT_COLORS } from './toneColors';

/** A tinted badge. `tone` is a key of `theme.tones`. */
export function Pill({ label, accessibilityLabel, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const color = TONE_TEXT_COLORS[tone];

  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
      {Boolean(icon) && <Icon name={icon} color={color} size={14} />}
      <AppText
        variant="captionStrong"
        color={color}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

function createStyles({ radius, spacing }) {
  return {
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: radius.row,
    },
    label: { flexShrink: 1 },
  };
}
