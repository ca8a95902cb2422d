import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SCORE } from '../constants/rules';
import { useStyles } from '../theme/ThemeContext';
import { isLightCapped, PREVIEW_CHECK_IN } from '../training/readiness';
import { AppText } from './AppText';
import { LightPill } from './LightPill';
import { Section } from './Section';

function getSourceKey(checkIn) {
  if (!checkIn) return 'preview';
  if (checkIn.skipped) return 'skipped';
  return isLightCapped(checkIn) ? 'capped' : 'score';
}

/** Today's light and where it comes from, for ReasonSheet. */
export function ReasonLight({ checkIn }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const params = { score: checkIn?.score, maxScore: MAX_SCORE };

  return (
    <Section title={t('rules.sheet.light')}>
      <View style={styles.row}>
        <LightPill light={(checkIn ?? PREVIEW_CHECK_IN).light} />
        <AppText style={styles.text}>
          {t(`rules.sheet.lightSource.${getSourceKey(checkIn)}`, params)}
        </AppText>
      </View>
    </Section>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
  };
}
