import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ScoreRing } from '../../components/ScoreRing';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useStyles } from '../../theme/ThemeContext';
import { isLightCapped } from '../../training/readiness';
import { RatingList } from './RatingList';
import { ReadinessActions } from './ReadinessActions';

/** The light of `checkIn`. `message` is an optional sentence on what it means for the plan. */
export const ReadinessCard = memo(function ReadinessCard({ checkIn, message }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isNarrow } = useCompactLayout();
  const { light, skipped } = checkIn;

  return (
    <Card tone={light} style={styles.card}>
      <View style={styles.summary}>
        <ScoreRing checkIn={checkIn} />
        <View style={styles.texts}>
          <AppText variant={isNarrow ? 'rowTitle' : 'heading'} role="heading" color={light}>
            {t(`today.headline.${light}`)}
          </AppText>
          {Boolean(message) && (
            <AppText variant="detail" color="textSubtle">
              {message}
            </AppText>
          )}
          {isLightCapped(checkIn) && <AppText variant="detailStrong">{t('today.capped')}</AppText>}
          {skipped ? (
            <AppText variant="detailStrong">{t('today.skipped')}</AppText>
          ) : (
            <RatingList checkIn={checkIn} />
          )}
        </View>
      </View>
      <Divider />
      <ReadinessActions checkIn={checkIn} />
    </Card>
  );
});

function createStyles({ spacing }) {
  return {
    card: { gap: 0, paddingVertical: 0 },
    summary: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
    texts: { flex: 1, gap: 2 },
  };
}
