import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { LightPill } from '../../components/LightPill';
import { openInTab } from '../../components/navigationRef';
import { Screen } from '../../components/Screen';
import { SessionTotals } from '../../components/SessionTotals';
import { TitleHeader } from '../../components/TitleHeader';
import { selectCheckInsById, selectFinishedSessions } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { ExerciseTimesCard } from './ExerciseTimesCard';
import { ProgressCard } from './ProgressCard';

/** Makes a return from another tab land on this tab's root. The stack handles a press while in it. */
function useCloseOnTabReturn(navigation) {
  useEffect(() => {
    const tabNavigation = navigation.getParent();
    return tabNavigation.addListener('tabPress', () => {
      if (!tabNavigation.isFocused()) navigation.popToTop();
    });
  }, [navigation]);
}

export function SessionSummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const session = useSelector(selectFinishedSessions).find(
    ({ id }) => id === route.params.sessionId,
  );
  const light = useSelector(selectCheckInsById).get(session?.checkInId)?.light;
  useCloseOnTabReturn(navigation);

  function handleViewHistory() {
    navigation.popToTop();
    openInTab('HistoryTab', 'History');
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.action.done')}
        onPress={() => navigation.goBack()}
      />
      <Button label={t('summary.viewHistory')} onPress={handleViewHistory} />
    </ButtonRow>
  );

  if (!session) {
    return (
      <Screen footer={footer}>
        <EmptyState
          illustration="history"
          title={t('summary.deleted.title')}
          message={t('summary.deleted.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <TitleHeader
          overline={t('summary.title')}
          title={session.dayName}
          trailing={light && <LightPill light={light} isLong />}
        />
      }
      footer={footer}
    >
      <SessionTotals session={session} />
      <ProgressCard session={session} light={light} />
      <ExerciseTimesCard session={session} />
    </Screen>
  );
}
