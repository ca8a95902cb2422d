import { useTranslation } from 'react-i18next';

import { MAX_SCORE } from '../constants/rules';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { ProgressRing } from './ProgressRing';

const COMPACT_RING = { size: 56, strokeWidth: 6 };

/** The score of `checkIn`. A skipped check-in has none to show. */
export function ScoreRing({ checkIn, isCompact = false }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { light, score, skipped } = checkIn;
  if (skipped) return <IconBadge icon="play-skip-forward" tone={light} size={COMPACT_RING.size} />;

  return (
    <ProgressRing
      label={t('today.scoreLabel', { score, maxScore: MAX_SCORE })}
      progress={score / MAX_SCORE}
      tone={light}
      {...(isCompact && COMPACT_RING)}
    >
      <AppText
        variant={isCompact ? 'heading' : 'number'}
        maxFontSizeMultiplier={1}
        style={styles.score}
      >
        {score}
      </AppText>
      {!isCompact && (
        <AppText variant="caption" color="textSubtle" maxFontSizeMultiplier={1}>
          {t('today.scoreTotal', { maxScore: MAX_SCORE })}
        </AppText>
      )}
    </ProgressRing>
  );
}

function createStyles() {
  return { score: { marginVertical: -3 } };
}
