import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PAIN_APPEARANCE } from '../../../components/painAppearance';
import { Pill } from '../../../components/Pill';
import { ScoreRing } from '../../../components/ScoreRing';
import { RATING_NAMES } from '../../../constants/rules';
import { useStyles } from '../../../theme/ThemeContext';
import { joinDetails } from '../../../utils/text';

export function CheckInSummary({ checkIn }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { light, pains, skipped } = checkIn;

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
    ratings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
    pains: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  };
}
