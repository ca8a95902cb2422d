import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../../components/BackHeader';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SessionTotals } from '../../../components/SessionTotals';
import { useProgressiveItems } from '../../../components/useProgressiveItems';
import { useFormat } from '../../../i18n/useFormat';
import { isFinished } from '../../../training/history';
import { getLoggedSetCount } from '../../../training/session/progress';
import { getExerciseDurations } from '../../../training/sessionTimes';
import { joinDetails } from '../../../utils/text';
import { getSessionTitle } from '../sessionText';
import { ConditionCard } from './ConditionCard';
import { PastExerciseCard } from './PastExerciseCard';
import { UnfinishedBanner } from './UnfinishedBanner';
import { useSessionDeletion } from './useSessionDeletion';

const INITIAL_CARD_COUNT = 2;

export function SessionDetail({ session }) {
  const { t } = useTranslation();
  const format = useFormat();
  const requestDeletion = useSessionDeletion(session.id);
  const sessionExercises = useProgressiveItems(session.exercises, INITIAL_CARD_COUNT);
  const durations = getExerciseDurations(session);
  const subtitle = joinDetails([
    format.formatMediumDate(session.date),
    !session.isDateOnly && format.formatTimestampTime(session.startedAt),
  ]);

  return (
    <Screen header={<BackHeader title={getSessionTitle(session, t)} subtitle={subtitle} />}>
      {!isFinished(session) && <UnfinishedBanner sessionId={session.id} />}
      {session.source === 'import' && (
        <Banner icon="download-outline" message={t('history.detail.importedMessage')} />
      )}
      <SessionTotals session={session} />
      <ConditionCard session={session} />
      <Section title={t('history.detail.exercises')}>
        {sessionExercises.map((sessionExercise) => (
          <PastExerciseCard
            key={sessionExercise.id}
            session={session}
            sessionExercise={sessionExercise}
            duration={durations.get(sessionExercise.id)}
          />
        ))}
      </Section>
      <Button
        label={t('history.detail.delete')}
        icon="trash-outline"
        variant="dangerLink"
        onPress={() =>
          requestDeletion(t('history.detail.deleteMessage', { count: getLoggedSetCount(session) }))
        }
      />
    </Screen>
  );
}
