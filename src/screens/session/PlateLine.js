import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';
import { getPlatesPerSide } from '../../training/plates';

function getLeadKey(weight, barWeight, plates) {
  if (plates) return plates.length > 0 ? 'perSide' : 'barOnly';
  return weight < barWeight ? 'belowBar' : 'unloadable';
}

/** The plates for each side of the bar for `row`. */
export function PlateLine({ row: { weight, unit } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatNumber, formatWeight } = useFormat();
  const { barWeight, plates } = getPlatesPerSide(weight, unit);

  return (
    <View style={styles.line}>
      <AppText variant="detail" color="textSubtle">
        {t(`session.plates.${getLeadKey(weight, barWeight, plates)}`, {
          weight: formatWeight(weight, unit),
        })}
      </AppText>
      {plates?.map((plate, index) => (
        <AppText key={index} variant="captionStrong" style={styles.plate}>
          {formatNumber(plate)}
        </AppText>
      ))}
      <AppText variant="detail" color="textSubtle" style={styles.bar}>
        {t('session.plates.bar', { weight: formatWeight(barWeight, unit) })}
      </AppText>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 6,
      paddingVertical: spacing.xs,
      paddingHorizontal: 2,
    },
    plate: {
      overflow: 'hidden',
      paddingVertical: 3,
      paddingHorizontal: spacing.sm,
      borderRadius: 6,
      backgroundColor: colors.surfaceRaised,
    },
    bar: { marginLeft: 'auto' },
  };
}
