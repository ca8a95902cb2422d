import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { ProgressRing } from '../../components/ProgressRing';
import { MAX_SCORE } from '../../constants/rules';
import { useStyles } from '../../theme/ThemeContext';

/** The score of `checkIn`. A skipped check-in has none to show. */
export function ScoreRing({ checkIn }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { light, score, skipped } = checkIn;
  if (skipped) return <IconBadge icon="play-skip-forward" tone={light} size={56} />;

  return (
    <ProgressRing
      label={t('today.scoreLabel', { score, maxScore: MAX_SCORE })}
      progress={score / MAX_SCORE}
      tone={light}
    >
      <AppText variant="number" maxFontSizeMultiplier={1} style={styles.score}>
        {score}
      </AppText>
      <AppText variant="caption" color="textSubtle" maxFontSizeMultiplier={1}>
        {t('today.scoreTotal', { maxScore: MAX_SCORE })}
      </AppText>
    </ProgressRing>
  );
}

function createStyles() {
  return { score: { marginVertical: -3 } };
}
