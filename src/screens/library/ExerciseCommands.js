import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/useConfirm';
import { deleteExercise, mergeExercises } from '../../store/exerciseActions';
import { selectLibraryExercises } from '../../store/librarySelectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { showToast } from '../../store/toastActions';
import { canMergeInto, isExerciseInSessions } from '../../training/exerciseEdits';
import { getDaysWithExercise } from '../../training/routineEdits';
import { MergeSheet } from './MergeSheet';

/** Merge and delete. Both ask first, and call `onLeave` before the exercise disappears. */
export function ExerciseCommands({ exercise, onLeave }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const canMerge = useSelector(selectLibraryExercises).some((other) =>
    canMergeInto(exercise, other),
  );
  const [isMergeSheetOpen, setIsMergeSheetOpen] = useState(false);
  const { id, name } = exercise;

  function describeDeletion() {
    const { routineDays, sessions } = store.getState();
    const dayNames = getDaysWithExercise(routineDays, id).map((day) => day.name);
    return [
      dayNames.length > 0 && t('library.delete.inRoutine', { days: dayNames.join(', ') }),
      isExerciseInSessions(sessions, id)
        ? t('library.delete.keepsHistory')
        : t('library.delete.noHistory'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t('library.delete.title', { name }),
      message: describeDeletion(),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onLeave();
    deleteExercise(store, id);
    showToast(store, { type: 'success', messageKey: 'library.delete.done', params: { name } });
  }

  async function handleMerge(target) {
    const params = { source: name, target: target.name };
    const isConfirmed = await confirm({
      title: t('library.merge.confirmTitle', params),
      message: t('library.merge.confirmMessage', params),
      confirmLabel: t('library.merge.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsMergeSheetOpen(false);
    onLeave();
    mergeExercises(store, { sourceId: id, targetId: target.id });
    showToast(store, { type: 'success', messageKey: 'library.merge.done', params });
  }

  return (
    <>
      <Card isList>
        {canMerge && (
          <ListRow
            icon="git-merge-outline"
            title={t('library.merge.open')}
            subtitle={t('library.merge.hint')}
            onPress={() => setIsMergeSheetOpen(true)}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('library.delete.open')}
          isDestructive
          onPress={handleDelete}
        />
      </Card>
      {isMergeSheetOpen && (
        <MergeSheet
          exercise={exercise}
          onChoose={handleMerge}
          onClose={() => setIsMergeSheetOpen(false)}
        />
      )}
    </>
  );
}
