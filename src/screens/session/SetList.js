import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { confirmSet } from '../../store/setActions';
import { useAppStore } from '../../store/StoreContext';
import {
  findSet,
  getPendingRows,
  getSetNumber,
  isJumpPending,
} from '../../training/session/progress';
import { getLoadKind } from '../../utils/loadKind';
import { EditSetSheet } from './EditSetSheet';
import { PlateLine } from './PlateLine';
import { SetEditor } from './SetEditor';
import { SetRow } from './SetRow';

/** The rows of a card. Without `canLog` only the confirmed ones show. */
export const SetList = memo(function SetList({
  sessionExercise,
  exercise,
  plan,
  canLog,
  editorProps,
}) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { formatNumber, formatSet } = useFormat();
  const [editedSetId, setEditedSetId] = useState(null);
  const { rows, sets, targets } = sessionExercise;
  const editedSet = findSet(sessionExercise, editedSetId);

  const [nextRow] = canLog ? getPendingRows(sessionExercise) : [];
  // The jump banner is the main action until it is answered, except during a warm-up.
  const currentRow = isJumpPending(sessionExercise) && nextRow?.kind === 'working' ? null : nextRow;

  const getAddress = (row) => ({ sessionExerciseId: sessionExercise.id, rowId: row.id });
  const getName = (row) => t(`session.set.${row.kind}`, { number: getSetNumber(rows, row) });

  function describeLastSet(row) {
    const last = plan.lastRows[row.targetIndex];
    if (!last) return null;
    const sign = getLoadKind(exercise) === 'added' ? '+' : '';
    const set =
      last.weight > 0
        ? `${sign}${formatNumber(last.weight)} × ${last.reps}`
        : formatSet(last, exercise);
    return t('session.set.last', { set });
  }

  function renderRow(row) {
    const set = findSet(sessionExercise, row.id);
    if (!set && !canLog) return null;
    const rowProps = { exercise, name: getName(row), lastText: describeLastSet(row) };
    if (row === currentRow) {
      // The editor holds typed text, so it starts afresh when the plan or a correction rewrites its row.
      const key = JSON.stringify([row.id, row.unit, targets, sets.map(({ weight }) => weight)]);
      return (
        <SetEditor
          key={key}
          {...rowProps}
          row={row}
          address={getAddress(row)}
          viewProps={editorProps}
        />
      );
    }
    return (
      <SetRow
        key={row.id}
        {...rowProps}
        set={set ?? row}
        mark={row.kind === 'warmup' ? t('session.set.warmupMark') : getSetNumber(rows, row)}
        isConfirmed={set !== null}
        onPress={() => (set ? setEditedSetId(row.id) : confirmSet(store, getAddress(row)))}
      />
    );
  }

  return (
    <>
      {rows.map(renderRow)}
      {exercise.equipment === 'barbell' && currentRow?.weight > 0 && <PlateLine row={currentRow} />}
      {editedSet && (
        <EditSetSheet
          name={getName(editedSet)}
          set={editedSet}
          exercise={exercise}
          address={getAddress(editedSet)}
          onClose={() => setEditedSetId(null)}
        />
      )}
    </>
  );
});
