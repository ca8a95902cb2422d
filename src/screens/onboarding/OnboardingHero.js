import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LogoMark } from '../../components/LogoMark';
import { useStyles } from '../../theme/ThemeContext';

/** Below this window height the hero shrinks, to keep the disclaimer in view. */
const FULL_SIZE_MIN_HEIGHT = 740;

export function OnboardingHero() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isFullSize = useWindowDimensions().height >= FULL_SIZE_MIN_HEIGHT;

  return (
    <View style={styles.hero}>
      <View style={isFullSize ? styles.brandColumn : styles.brandRow}>
        <LogoMark width={isFullSize ? 184 : 84} />
        <AppText variant={isFullSize ? 'display' : 'title'} role="heading" style={styles.name}>
          {t('common.appName')}
        </AppText>
      </View>
      <AppText variant={isFullSize ? 'lead' : 'body'} color="textSubtle" align="center">
        {t('onboarding.tagline')}
      </AppText>
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    hero: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingTop: spacing.lg,
    },
    brandColumn: { alignItems: 'center', gap: spacing.lg },
    brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    // Android clips the overhang of an italic glyph at the edge of the text box.
    name: { paddingHorizontal: spacing.xs },
  };
}
