import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LIGHTS } from '../../constants/records';
import { useStyles, useTheme } from '../../theme/ThemeContext';

/** Takes the place of the readiness card before the check-in. */
export function PreviewCard() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Card tone="action" style={styles.card}>
      <View style={styles.housing}>
        {LIGHTS.map((light) => (
          <View key={light} style={[styles.lamp, { backgroundColor: tones[light].fill }]} />
        ))}
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {t('today.preview.title')}
        </AppText>
        <AppText variant="detail" color="textSubtle">
          {t('today.preview.message')}
        </AppText>
      </View>
    </Card>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    housing: {
      flexDirection: 'column-reverse',
      gap: 5,
      padding: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceRaised,
    },
    lamp: { width: 18, height: 18, borderRadius: radius.pill },
    texts: { flex: 1, gap: 2 },
  };
}
