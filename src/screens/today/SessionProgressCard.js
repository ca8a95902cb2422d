import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';
import { getLoggedSetCount, getRemainingSetCount } from '../../training/session/progress';

export function SessionProgressCard({ session }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const doneCount = getLoggedSetCount(session);
  const count = doneCount + getRemainingSetCount(session);
  const progressText = t('today.active.setProgress', { doneCount, count });

  return (
    <Card tone="action" style={styles.card}>
      <SectionTitle title={t('today.active.title')} />
      <View style={styles.row}>
        <AppText variant="heading">{progressText}</AppText>
        <AppText variant="detail" color="textSubtle">
          {t('today.active.startedAt', { time: format.formatTimestampTime(session.startedAt) })}
        </AppText>
      </View>
      <ProgressBar label={progressText} progress={count > 0 ? doneCount / count : 0} height={8} />
    </Card>
  );
}

function createStyles({ spacing, splitRow }) {
  return {
    card: { gap: spacing.sm },
    row: { ...splitRow, alignItems: 'baseline' },
  };
}
