import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/FormSheet';
import { useUndoToast } from '../../../components/useUndoToast';
import {
  addPastSet,
  correctPastSet,
  deletePastSet,
  restorePastSet,
} from '../../../store/historyActions';
import { useAppStore } from '../../../store/StoreContext';
import { getLoggedSetCount, getSetNumber } from '../../../training/session/progress';
import { PastSetForm } from './PastSetForm';
import { useSessionDeletion } from './useSessionDeletion';

/** Corrects or deletes `set`. A `set` without an id holds the starting values of a new one. */
export function PastSetSheet({ session, sessionExercise, exercise, set, onClose }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const requestSessionDeletion = useSessionDeletion(session.id);
  const address = { sessionId: session.id, sessionExerciseId: sessionExercise.id };
  const isNew = set.id === undefined;

  function saveSet(values) {
    onClose();
    if (isNew) addPastSet(store, address, { ...values, unit: set.unit });
    else correctPastSet(store, address, set.id, values);
  }

  function deleteSet() {
    onClose();
    if (getLoggedSetCount(session) === 1) {
      requestSessionDeletion(t('history.detail.deleteLastSetMessage'));
      return;
    }
    deletePastSet(store, address, set.id);
    showUndoToast({
      message: t('history.set.deleted'),
      onUndo: () => restorePastSet(store, address, set),
    });
  }

  const title = isNew
    ? t('history.set.add')
    : t(`history.set.name.${set.kind}`, { number: getSetNumber(sessionExercise.sets, set) });

  return (
    <FormSheet title={title} subtitle={exercise.name} onClose={onClose}>
      <PastSetForm
        set={set}
        exercise={exercise}
        onSave={saveSet}
        onDelete={isNew ? null : deleteSet}
      />
    </FormSheet>
  );
}
