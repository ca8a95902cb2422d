import { Ionicons } from '@react-native-vector-icons/ionicons';
import { memo } from 'react';

import { useTheme } from '../theme/ThemeContext';

/** A decorative Ionicons glyph. `color` is a key of `theme.colors`. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});
