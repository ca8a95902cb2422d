import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useExercise } from '../../components/useExercise';
import { useFormat } from '../../i18n/useFormat';
import { showExercise } from '../../store/sessionExerciseActions';
import { useAppStore } from '../../store/StoreContext';
import {
  findSubstitute,
  getCurrentExercise,
  getPendingRows,
  isJumpPending,
} from '../../training/session/progress';
import { joinLabels } from '../../utils/text';
import { closeBefore } from './closeBefore';

const BADGES = {
  skipped: { tone: 'neutral' },
  swapped: { tone: 'neutral' },
  setAside: { tone: 'red', icon: 'bandage' },
  done: { tone: 'green', icon: 'checkmark' },
  now: { tone: 'action' },
  light: { tone: 'yellow' },
  jump: { tone: 'green', icon: 'arrow-up' },
};

function getBadgeName(session, sessionExercise) {
  const { status } = sessionExercise;
  if (status === 'skipped') return findSubstitute(session, sessionExercise) ? 'swapped' : 'skipped';
  if (status === 'setAside') return 'setAside';
  if (getPendingRows(sessionExercise).length === 0) return 'done';
  if (sessionExercise === getCurrentExercise(session)) return 'now';
  if (status === 'light') return 'light';
  return isJumpPending(sessionExercise) ? 'jump' : null;
}

/** Every exercise of the session, to do in any order. */
export function OverviewSheet({ session, onDiscard, onClose }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();

  return (
    <BottomSheet
      title={t('session.overview.title')}
      subtitle={t('session.overview.subtitle')}
      onClose={onClose}
    >
      <DividedList>
        {session.exercises.map((sessionExercise) => (
          <OverviewRow
            key={sessionExercise.id}
            sessionExercise={sessionExercise}
            badgeName={getBadgeName(session, sessionExercise)}
            onPress={closeBefore(onClose, () => showExercise(store, sessionExercise.id))}
          />
        ))}
        <ListRow
          icon="add-circle-outline"
          title={t('session.overview.add')}
          onPress={closeBefore(onClose, () =>
            navigation.navigate('ExercisePicker', { target: { type: 'session' } }),
          )}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('session.discard.action')}
          onPress={closeBefore(onClose, onDiscard)}
        />
      </DividedList>
    </BottomSheet>
  );
}

function OverviewRow({ sessionExercise, badgeName, onPress }) {
  const { t } = useTranslation();
  const { formatPlan } = useFormat();
  const exercise = useExercise(sessionExercise.exerciseId);
  const { rows, sets } = sessionExercise;
  const badgeLabel = badgeName && t(`session.overview.${badgeName}`);
  const subtitle =
    sets.length > 0
      ? t('session.overview.progress', { done: sets.length, count: rows.length })
      : formatPlan(rows, exercise);

  return (
    <ListRow
      title={exercise.name}
      subtitle={subtitle}
      label={joinLabels([exercise.name, subtitle, badgeLabel])}
      trailing={badgeName && <Pill label={badgeLabel} {...BADGES[badgeName]} />}
      onPress={onPress}
    />
  );
}
