import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { selectActiveSession } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { getLoggedSetCount, getRemainingSetCount } from '../../training/session/progress';
import { FinishSheet } from './FinishSheet';
import { OverviewSheet } from './OverviewSheet';
import { SessionBody } from './SessionBody';
import { SessionHeader } from './SessionHeader';
import { useDiscardSession } from './useDiscardSession';

export function SessionScreen({ navigation }) {
  const { keepAwake } = useAppStore().services;
  const session = useSelector(selectActiveSession);
  const hasSession = session !== null;

  useFocusEffect(
    useCallback(() => {
      if (!hasSession) {
        navigation.popToTop();
        return undefined;
      }
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [hasSession, keepAwake, navigation]),
  );

  return session ? <ActiveSession session={session} /> : <Screen />;
}

function ActiveSession({ session }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const discardSession = useDiscardSession(session);
  const closeSheet = () => setOpenSheet(null);
  const hasSets = getLoggedSetCount(session) > 0;
  const handleFinish = hasSets ? () => setOpenSheet('finish') : discardSession;
  const isComplete = hasSets && getRemainingSetCount(session) === 0;

  return (
    <Screen
      isScrollable={false}
      header={
        <SessionHeader
          session={session}
          onOpenOverview={() => setOpenSheet('overview')}
          onFinish={handleFinish}
        />
      }
      footer={
        isComplete && (
          <Button icon="flag" label={t('session.finish.mainAction')} onPress={handleFinish} />
        )
      }
    >
      <SessionBody session={session} isComplete={isComplete} />
      {openSheet === 'overview' && (
        <OverviewSheet session={session} onDiscard={discardSession} onClose={closeSheet} />
      )}
      {openSheet === 'finish' && <FinishSheet session={session} onClose={closeSheet} />}
    </Screen>
  );
}
