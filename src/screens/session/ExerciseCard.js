import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useExercise } from '../../components/useExercise';
import { selectHistory } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectReadiness } from '../../store/todaySelectors';
import { useStyles } from '../../theme/ThemeContext';
import { getUnreviewedZones } from '../../training/pain';
import { planFromHistory } from '../../training/planFromHistory';
import { getPendingRows, isJumpPending, isTrainable } from '../../training/session/progress';
import { CardHeader } from './CardHeader';
import { CardMenu } from './CardMenu';
import { CardNotes } from './CardNotes';
import { JumpBanner } from './JumpBanner';
import { NoteSheet } from './NoteSheet';
import { SetAsideNotice } from './SetAsideNotice';
import { SetList } from './SetList';
import { SkippedNotice } from './SkippedNotice';
import { SwapSheet } from './SwapSheet';
import { ZoneQuestion } from './ZoneQuestion';

export function ExerciseCard({ session, sessionExercise, editorProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const { routineItemId, item, status } = sessionExercise;
  const exercise = useExercise(sessionExercise.exerciseId);
  const history = useSelector(selectHistory);
  const checkIn = useSelector(selectReadiness);
  const plan = useMemo(
    () => planFromHistory(history, { routineItemId, item, exercise, checkIn }),
    [history, routineItemId, item, exercise, checkIn],
  );

  const isOpen = isTrainable(sessionExercise);
  const [unreviewedZone] =
    status === 'planned' && isOpen ? getUnreviewedZones(exercise, checkIn.pains) : [];
  const canLog = isOpen && !unreviewedZone;
  const hasJumpBanner = canLog && isJumpPending(sessionExercise);
  const canLeave = status !== 'skipped' && getPendingRows(sessionExercise).length > 0;
  const cardProps = { sessionExercise, exercise, plan };

  return (
    <Card style={styles.card}>
      <CardHeader {...cardProps} onOpenMenu={() => setOpenSheet('menu')} />
      <CardNotes
        {...cardProps}
        isReasonVisible={
          !hasJumpBanner && !unreviewedZone && status !== 'setAside' && status !== 'skipped'
        }
        onOpenReason={() => setOpenSheet('reason')}
        onOpenNote={() => setOpenSheet('note')}
      />
      {Boolean(unreviewedZone) && <ZoneQuestion exercise={exercise} zone={unreviewedZone} />}
      {status === 'setAside' && <SetAsideNotice {...cardProps} />}
      {status === 'skipped' && (
        <SkippedNotice session={session} sessionExercise={sessionExercise} />
      )}
      {hasJumpBanner && <JumpBanner {...cardProps} />}
      <SetList {...cardProps} canLog={canLog} editorProps={editorProps} />
      {canLeave && (
        <FieldRow>
          <Button
            variant="secondary"
            isCompact
            icon="play-skip-forward-outline"
            label={t('session.card.skip')}
            onPress={() => setOpenSheet('skip')}
          />
          <Button
            variant="secondary"
            isCompact
            icon="swap-horizontal"
            label={t('session.card.swap')}
            onPress={() => setOpenSheet('swap')}
          />
        </FieldRow>
      )}

      {openSheet === 'menu' && (
        <CardMenu {...cardProps} onOpenNote={() => setOpenSheet('note')} onClose={closeSheet} />
      )}
      {openSheet === 'note' && <NoteSheet exercise={exercise} onClose={closeSheet} />}
      {(openSheet === 'skip' || openSheet === 'swap') && (
        <SwapSheet
          {...cardProps}
          session={session}
          isSkipping={openSheet === 'skip'}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reason' && (
        <ReasonSheet
          exercise={exercise}
          item={item}
          plan={plan}
          reason={sessionExercise.reason}
          rows={sessionExercise.targets}
          checkIn={checkIn}
          onClose={closeSheet}
          onOpenRules={() => navigation.navigate('Rules')}
        />
      )}
    </Card>
  );
}

function createStyles({ spacing }) {
  return { card: { gap: spacing.sm, paddingHorizontal: 14 } };
}
