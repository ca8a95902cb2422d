import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PAIN_APPEARANCE } from '../../../components/painAppearance';
import { Pill } from '../../../components/Pill';
import { ScoreRing } from '../../../components/ScoreRing';
import { RATING_NAMES } from '../../../constants/rules';
import { useStyles } from '../../../theme/ThemeContext';
import { joinDetails } from '../../../utils/text';

/** The ratings wrap in pairs, so that none stands alone on a line. */
const RATING_PAIRS = [RATING_NAMES.slice(0, 2), RATING_NAMES.slice(2)];

export function CheckInSummary({ checkIn }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { light, pains, skipped } = checkIn;

  const renderRating = (name) => (
    <AppText key={name} variant="detail" color="textSubtle">
      {t(`common.rating.${name}`)} <AppText variant="detailStrong">{checkIn[name]}</AppText>
    </AppText>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <ScoreRing checkIn={checkIn} isCompact />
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
              {RATING_PAIRS.map((names) => (
                <View key={names[0]} style={styles.ratings}>
                  {names.map(renderRating)}
                </View>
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
              {...PAIN_APPEARANCE[kind]}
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
    ratings: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
    pains: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  };
}
