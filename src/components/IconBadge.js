import { View } from 'react-native';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { TONE_TEXT_COLORS } from './toneColors';

/** A decorative icon in a tinted circle. `tone` is a key of `theme.tones`. */
export function IconBadge({ icon, tone = 'action', size = 44 }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={TONE_TEXT_COLORS[tone]} size={size / 2} />
    </View>
  );
}

function createStyles({ radius }) {
  return { badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } };
}
