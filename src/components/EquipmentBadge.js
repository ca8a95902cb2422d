import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useStyles, useTheme } from '../theme/ThemeContext';

/** Stroked outlines on a 24 × 24 grid. */
const EQUIPMENT_PATHS = {
  barbell: 'M1 12h22M4 9v6M7 6v12M17 6v12M20 9v6',
  dumbbell: 'M9.5 14.5l5-5M3 15.5l4-4 5.5 5.5-4 4zM11.5 7l4-4L21 8.5l-4 4z',
  machine: 'M12 2v7M6 9h12v12H6zM6 13h12M6 17h12M8 2h8',
  cable: 'M12 2a3.5 3.5 0 1 0 0 7a3.5 3.5 0 0 0 0-7zM12 5.5v.1M12 9v7M2 20l4-4h12l4 4',
  bodyweight:
    'M12 2a2.2 2.2 0 1 0 0 4.4a2.2 2.2 0 0 0 0-4.4zM4 8l8 1.5L20 8M12 9.5V15M8 22l4-7 4 7',
};

/** A decorative drawing of `equipment` on a tinted tile. */
export function EquipmentBadge({ equipment }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.badge}>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={EQUIPMENT_PATHS[equipment]}
          fill="none"
          stroke={colors.actionText}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function createStyles({ colors, radius }) {
  return {
    badge: {
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.row,
      backgroundColor: colors.actionTint,
    },
  };
}
