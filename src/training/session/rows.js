// Each function takes an exercise of the active session and returns its new value.

import { updateById } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { getWarmupRow } from '../warmup';
import { convertToExerciseUnit } from '../weights';
import { findSet, getPendingRows } from './progress';

/** Renumbers the sets in row order and derives the fields that depend on them. */
function withRowsAndSets(sessionExercise, rows, sets) {
  const workingRows = rows.filter((row) => row.kind === 'working');
  const extraRowIds = workingRows.slice(sessionExercise.plannedSets).map((row) => row.id);
  const orderedSets = rows
    .flatMap((row) => sets.filter((set) => set.id === row.id))
    .map(({ isExtra: _isExtra, ...set }, index) =>
      extraRowIds.includes(set.id) ? { ...set, index, isExtra: true } : { ...set, index },
    );
  const times = sets.map((set) => set.confirmedAt).sort();
  return {
    ...sessionExercise,
    rows,
    sets: orderedSets,
    startedAt: times[0] ?? null,
    endedAt: times.at(-1) ?? null,
  };
}

/** Applies `changes` to a row. A new weight carries to the later pending rows that had the old one. */
function getChangedRows(sessionExercise, rowId, changes) {
  const index = sessionExercise.rows.findIndex((row) => row.id === rowId);
  const changedRow = sessionExercise.rows[index];
  const isFollower = (row) =>
    row.kind === changedRow.kind &&
    row.weight === changedRow.weight &&
    row.unit === changedRow.unit &&
    !findSet(sessionExercise, row.id);

  return sessionExercise.rows.map((row, rowIndex) => {
    if (row === changedRow) return { ...row, ...changes };
    const isCarried = 'weight' in changes && rowIndex > index && isFollower(row);
    return isCarried ? { ...row, weight: changes.weight } : row;
  });
}

/** Changes an unconfirmed row. */
export function changeRow(sessionExercise, rowId, changes) {
  if (!getPendingRows(sessionExercise).some((row) => row.id === rowId)) return sessionExercise;
  return { ...sessionExercise, rows: getChangedRows(sessionExercise, rowId, changes) };
}

export function confirmRow(sessionExercise, rowId, confirmedAt) {
  const { weight, reps, unit, kind } = sessionExercise.rows.find((row) => row.id === rowId);
  const sessionExerciseId = sessionExercise.id;
  const set = { id: rowId, sessionExerciseId, weight, reps, unit, kind, confirmedAt };
  return withRowsAndSets(sessionExercise, sessionExercise.rows, [...sessionExercise.sets, set]);
}

export function unconfirmRow(sessionExercise, rowId) {
  const sets = sessionExercise.sets.filter((set) => set.id !== rowId);
  return withRowsAndSets(sessionExercise, sessionExercise.rows, sets);
}

/** Only the correction of the last set carries to the pending rows. */
export function correctSet(sessionExercise, rowId, { weight, reps }) {
  const correct = (entry) => ({ ...entry, weight, reps });
  const { rows, sets } = sessionExercise;
  const correctedRows =
    sets.at(-1)?.id === rowId
      ? getChangedRows(sessionExercise, rowId, { weight, reps })
      : updateById(rows, rowId, correct);
  return withRowsAndSets(sessionExercise, correctedRows, updateById(sets, rowId, correct));
}

/** Removes an unconfirmed row. `plannedSets` stays, so fewer sets cannot earn a jump. */
export function removeRow(sessionExercise, rowId) {
  if (findSet(sessionExercise, rowId)) return sessionExercise;
  const rows = sessionExercise.rows.filter((row) => row.id !== rowId);
  return withRowsAndSets(sessionExercise, rows, sessionExercise.sets);
}

function createAddedRow(kind, { weight, reps, unit }) {
  return { id: createId(), kind, weight, reps, unit, targetIndex: null };
}

function getTemplateRows(sessionExercise, exercise) {
  const workingRows = sessionExercise.rows.filter((row) => row.kind === 'working');
  return workingRows.length > 0
    ? workingRows
    : [{ ...sessionExercise.targets[0], unit: exercise.unit }];
}

export function addWorkingRow(sessionExercise, exercise) {
  const row = createAddedRow('working', getTemplateRows(sessionExercise, exercise).at(-1));
  return { ...sessionExercise, rows: [...sessionExercise.rows, row] };
}

/** Inserts a warm-up row before the next working row. */
export function addWarmupRow(sessionExercise, exercise) {
  const [template] = getTemplateRows(sessionExercise, exercise);
  const row = createAddedRow('warmup', { ...template, ...getWarmupRow(template, exercise) });
  const nextRow = getPendingRows(sessionExercise).find(({ kind }) => kind === 'working');
  const rows = [...sessionExercise.rows];
  rows.splice(nextRow ? rows.indexOf(nextRow) : rows.length, 0, row);
  return { ...sessionExercise, rows };
}

/** Marks the exercise as trained light. Without a planned weight, today's typed one is halved. */
export function markTrainingLight(sessionExercise, exercise) {
  const { item, rows, suggestedWeight } = sessionExercise;
  const typedRow = rows.find((row) => row.kind === 'working' && row.weight !== null);
  const startWeight =
    suggestedWeight === null && typedRow
      ? convertToExerciseUnit(typedRow, exercise)
      : item.startWeight;
  return { ...sessionExercise, status: 'light', item: { ...item, startWeight } };
}

/** Adds a row for each set that was stored just before the app stopped, ahead of its row. */
export function restoreMissingRows(sessionExercise) {
  const { rows, sets } = sessionExercise;
  const missingRows = sets
    .filter((set) => !rows.some((row) => row.id === set.id))
    .map((set) => ({ ...createAddedRow(set.kind, set), id: set.id }));
  return missingRows.length > 0
    ? { ...sessionExercise, rows: [...rows, ...missingRows] }
    : sessionExercise;
}
