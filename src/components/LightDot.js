import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

/**
 * A dot in the colour of `light`, hollow for null, followed by its word.
 * Pass `hasLabel={false}` only where the word is already in the text beside it.
 */
export function LightDot({ light, hasLabel = true }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <View style={[styles.dot, light ? { backgroundColor: tones[light].fill } : styles.hollow]} />
      {hasLabel && (
        <AppText variant="detail" color="textSubtle">
          {t(`common.light.${light ?? 'none'}`)}
        </AppText>
      )}
    </View>
  );
}

function createStyles({ colors, radius }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 12, height: 12, borderRadius: radius.pill },
    hollow: { borderWidth: 2, borderColor: colors.outlineStrong },
  };
}
