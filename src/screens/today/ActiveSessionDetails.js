import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useExercise } from '../../components/useExercise';
import { planSessionExercise } from '../../store/activeSession';
import { selectActiveSession } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { selectCurrentCheckIn, selectReadiness } from '../../store/todaySelectors';
import { findSubstitute, getPendingRows } from '../../training/session/progress';
import { ExerciseRow } from './ExerciseRow';
import { SessionProgressCard } from './SessionProgressCard';

/** The progress of the active session and the state of each of its exercises. */
export function ActiveSessionDetails() {
  const session = useSelector(selectActiveSession);
  if (!session) return null;

  return (
    <>
      <SessionProgressCard session={session} />
      <Card isList>
        {session.exercises.map((sessionExercise) => (
          <SessionExerciseRow
            key={sessionExercise.id}
            sessionExercise={sessionExercise}
            isSwapped={findSubstitute(session, sessionExercise) !== null}
          />
        ))}
      </Card>
    </>
  );
}

/** Returns null while the numbers or the reason of the plan say more than the status. */
function getStatusPill(sessionExercise, isSwapped, t) {
  const { status, sets, rows } = sessionExercise;
  if (status === 'skipped') {
    return isSwapped
      ? { icon: 'swap-horizontal', label: t('today.active.swapped') }
      : { icon: 'play-skip-forward', label: t('today.active.skipped') };
  }
  if (sets.length === 0 || status === 'setAside') return null;
  if (getPendingRows(sessionExercise).length === 0) {
    return { tone: 'green', icon: 'checkmark', label: t('today.active.done') };
  }
  const label = t('today.active.setProgress', { doneCount: sets.length, count: rows.length });
  return { tone: 'action', label };
}

const SessionExerciseRow = memo(function SessionExerciseRow({ sessionExercise, isSwapped }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const exercise = useExercise(sessionExercise.exerciseId);
  const checkIn = useSelector(selectCurrentCheckIn);
  const { pains } = useSelector(selectReadiness);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { item, reason, targets } = sessionExercise;

  return (
    <>
      <ExerciseRow
        exercise={exercise}
        rows={targets}
        reason={reason}
        pains={pains}
        statusPill={getStatusPill(sessionExercise, isSwapped, t)}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <ReasonSheet
          exercise={exercise}
          item={item}
          plan={planSessionExercise(store.getState(), sessionExercise)}
          reason={reason}
          rows={targets}
          checkIn={checkIn}
          onClose={() => setIsSheetVisible(false)}
          onOpenRules={() => navigation.navigate('Rules')}
        />
      )}
    </>
  );
});
