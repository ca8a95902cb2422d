import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../../components/BackHeader';
import { CardListItem } from '../../../components/CardListItem';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { SectionTitle } from '../../../components/SectionTitle';
import { selectHistory } from '../../../store/selectors';
import { useSelector } from '../../../store/StoreContext';
import { useStyles } from '../../../theme/ThemeContext';
import { getExerciseProgress } from '../../../training/exerciseProgress';
import { ChartCard } from './ChartCard';
import { PerformanceRow } from './PerformanceRow';
import { ProgressStats } from './ProgressStats';

export function ExerciseProgress({ exercise }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const history = useSelector(selectHistory);
  const progress = useMemo(() => getExerciseProgress(history, exercise), [history, exercise]);
  const { sessions, points, metric, recordPoint } = progress;
  const header = <BackHeader title={exercise.name} />;

  const openSession = useCallback(
    (sessionId) => navigation.push('SessionDetail', { sessionId }),
    [navigation],
  );

  if (points.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="history"
          title={t('history.progress.emptyTitle')}
          message={t('history.progress.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList
        data={sessions}
        renderItem={({ item: session, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === sessions.length - 1}>
            <PerformanceRow
              session={session}
              exercise={exercise}
              isRecord={session === recordPoint.session && points.length > 1}
              onOpen={openSession}
            />
          </CardListItem>
        )}
        initialNumToRender={3}
        windowSize={5}
        ListHeaderComponentStyle={styles.overview}
        ListHeaderComponent={
          <>
            <ChartCard points={points} metric={metric} exercise={exercise} />
            <ProgressStats progress={progress} exercise={exercise} />
            <SectionTitle title={t('history.progress.performances')} style={styles.listTitle} />
          </>
        }
      />
    </Screen>
  );
}

function createStyles({ spacing }) {
  return {
    overview: { gap: spacing.md, paddingBottom: spacing.sm },
    listTitle: { paddingTop: spacing.xs },
  };
}
