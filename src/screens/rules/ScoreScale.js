import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GREEN_MIN_SCORE, MAX_SCORE, RATING_NAMES, YELLOW_MIN_SCORE } from '../../constants/rules';
import { useFormat } from '../../i18n/useFormat';
import { useStyles, useTheme } from '../../theme/ThemeContext';

const SCORE_RANGES = [
  { light: 'red', min: RATING_NAMES.length, max: YELLOW_MIN_SCORE - 1 },
  { light: 'yellow', min: YELLOW_MIN_SCORE, max: GREEN_MIN_SCORE - 1 },
  { light: 'green', min: GREEN_MIN_SCORE, max: MAX_SCORE },
];

/** The scores of each light, on a bar drawn to scale. */
export function ScoreScale() {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.scale}>
      {SCORE_RANGES.map(({ light, min, max }) => (
        <View key={light} accessible style={{ flex: max - min + 1 }}>
          <View style={[styles.bar, { backgroundColor: tones[light].fill }]} />
          <AppText variant="rowTitle" align="center">
            {format.formatRange(min, max)}
          </AppText>
          <AppText variant="detailStrong" color={light} align="center">
            {t(`common.light.${light}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function createStyles({ radius, spacing }) {
  return {
    scale: { flexDirection: 'row', gap: spacing.xs },
    bar: { height: 10, marginBottom: spacing.xs, borderRadius: radius.pill },
  };
}
