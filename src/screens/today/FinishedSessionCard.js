import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';
import { getLoggedSetCount } from '../../training/session/progress';
import { getSessionDuration } from '../../training/sessionTimes';

export function FinishedSessionCard({ session }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const exerciseCount = session.exercises.filter(({ sets }) => sets.length > 0).length;
  const facts = [
    format.formatDuration(getSessionDuration(session)),
    t('common.count.exercises', { count: exerciseCount }),
    t('common.count.sets', { count: getLoggedSetCount(session) }),
  ];

  return (
    <Card tone="green">
      <View style={styles.row}>
        <IconBadge icon="checkmark-done" tone="green" size={52} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {session.dayName}
          </AppText>
          <AppText variant="detail" color="textSubtle">
            {facts.join(' · ')}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        label={t('today.done.viewSummary')}
        isCompact
        onPress={() => navigation.navigate('SessionSummary', { sessionId: session.id })}
      />
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
  };
}
