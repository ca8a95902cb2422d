import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { useStyles } from '../../theme/ThemeContext';
import { isLightCapped } from '../../training/readiness';
import { RatingList } from './RatingList';
import { ReadinessActions } from './ReadinessActions';
import { ScoreRing } from './ScoreRing';

/** Below this window width the headline is smaller, so that it takes fewer lines. */
const FULL_SIZE_MIN_WIDTH = 360;

/** The light of `checkIn`. `message` is an optional sentence on what it means for the plan. */
export const ReadinessCard = memo(function ReadinessCard({ checkIn, message }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isFullSize = useWindowDimensions().width >= FULL_SIZE_MIN_WIDTH;
  const { light, skipped } = checkIn;

  return (
    <Card tone={light} style={styles.card}>
      <View style={styles.summary}>
        <ScoreRing checkIn={checkIn} />
        <View style={styles.texts}>
          <AppText variant={isFullSize ? 'heading' : 'rowTitle'} role="heading" color={light}>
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
