import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { Pill } from '../../../components/Pill';
import { ProgressRing } from '../../../components/ProgressRing';
import { MAX_SCORE, RATING_NAMES } from '../../../constants/rules';
import { useStyles } from '../../../theme/ThemeContext';
import { joinDetails } from '../sessionText';

const RING_SIZE = 56;

export function CheckInSummary({ checkIn }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { light, score, pains, skipped } = checkIn;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {skipped ? (
          <IconBadge icon="play-skip-forward" tone={light} />
        ) : (
          <ProgressRing
            label={t('history.detail.score', { score, max: MAX_SCORE })}
            progress={score / MAX_SCORE}
            tone={light}
            size={RING_SIZE}
            strokeWidth={6}
          >
            <AppText variant="heading">{score}</AppText>
          </ProgressRing>
        )}
        <View style={styles.texts}>
          <AppText variant="heading" color={light}>
            {t(`common.lightDay.${light}`)}
          </AppText>
          {skipped ? (
            <AppText variant="detail" color="textSubtle">
              {t('history.detail.checkInSkipped')}
            </AppText>
          ) : (
            <View style={styles.ratings}>
              {RATING_NAMES.map((name) => (
                <AppText key={name} variant="detail" color="textSubtle">
                  {t(`common.rating.${name}`)}{' '}
                  <AppText variant="detailStrong">{checkIn[name]}</AppText>
                </AppText>
              ))}
            </View>
          )}
        </View>
      </View>
      {pains.length > 0 && (
        <View style={styles.pains}>
          {pains.map(({ zone, kind }) => (
            <Pill
              key={zone}
              tone={kind === 'sharp' ? 'red' : 'yellow'}
              icon={kind === 'sharp' ? 'bandage' : 'warning'}
              label={joinDetails([t(`common.zone.${zone}`), t(`common.painKind.${kind}`)])}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    summary: { gap: spacing.md, paddingVertical: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
    ratings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
    pains: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  };
}
