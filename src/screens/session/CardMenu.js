import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { answerJump } from '../../store/sessionExerciseActions';
import { addSet, addWarmupSet, removeSet } from '../../store/setActions';
import { useAppStore } from '../../store/StoreContext';
import { getPendingRows, hasWorkingSet, isTrainable } from '../../training/session/progress';

function listSetActions({ store, t, sessionExercise }) {
  const { id, status, rows, jumpOffered, jumpAccepted, isJumpAnswered } = sessionExercise;
  if (status === 'skipped' || status === 'setAside') return [];

  const removableRows = rows.length > 1 ? getPendingRows(sessionExercise) : [];
  const createRemoval = (kind, labelKey) => {
    const row = removableRows.findLast((candidate) => candidate.kind === kind);
    const onPress = () => removeSet(store, { sessionExerciseId: id, rowId: row.id });
    return row && { label: t(labelKey), icon: 'remove-circle-outline', onPress };
  };
  const canChangeAnswer = jumpOffered && isJumpAnswered && !hasWorkingSet(sessionExercise);

  return [
    canChangeAnswer && {
      label: t(jumpAccepted ? 'session.menu.cancelJump' : 'session.menu.takeJump'),
      icon: jumpAccepted ? 'arrow-undo-outline' : 'arrow-up-circle-outline',
      onPress: () => answerJump(store, id, !jumpAccepted),
    },
    {
      label: t('session.menu.addSet'),
      icon: 'add-circle-outline',
      onPress: () => addSet(store, id),
    },
    isTrainable(sessionExercise) && {
      label: t('session.menu.addWarmup'),
      icon: 'flame-outline',
      onPress: () => addWarmupSet(store, id),
    },
    createRemoval('warmup', 'session.menu.removeWarmup'),
    createRemoval('working', 'session.menu.removeSet'),
  ];
}

export function CardMenu({ sessionExercise, exercise, onOpenNote, onClose }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const exerciseId = exercise.id;

  const actions = [
    ...listSetActions({ store, t, sessionExercise }),
    {
      label: t('session.menu.reportPain'),
      icon: 'bandage-outline',
      onPress: () => navigation.navigate('Pain'),
    },
    {
      label: t(exercise.note === '' ? 'session.menu.addNote' : 'session.menu.editNote'),
      icon: 'document-text-outline',
      onPress: onOpenNote,
    },
    {
      label: t('session.menu.progress'),
      icon: 'trending-up',
      onPress: () => navigation.navigate('ExerciseProgress', { exerciseId }),
    },
    {
      label: t('session.menu.editExercise'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('ExerciseEditor', { exerciseId }),
    },
  ];

  return <ActionSheet title={exercise.name} actions={actions} onClose={onClose} />;
}
