import { toIsoString } from '../../utils/time';
import { findMostFrequent, memoize } from '../collections';
import { createUniqueNamer } from '../names';
import { PROGRESS_RANGES, visitInChunks } from '../progress';
import { classifyExercise } from './classifyExercise';
import { createExerciseMatcher, getImportedExerciseId } from './createExerciseMatcher';
import { inferIncrement, inferUnit } from './inferLoading';
import { restoreUnits } from './restoreUnits';

const NAME_CHUNKS = { chunkSize: 100, range: PROGRESS_RANGES.names };
const UNIT_CHUNKS = { chunkSize: 5, range: PROGRESS_RANGES.units };
const EXERCISE_CHUNKS = { chunkSize: 20, range: PROGRESS_RANGES.exercises };

function buildExercise({ id, name, rows, loadedRows, unit, now }) {
  const { exerciseName, category } = rows[rows.length - 1];
  const traits = classifyExercise({ name: exerciseName, category, hasLoad: loadedRows.length > 0 });
  return {
    id,
    name,
    createdAt: toIsoString(now),
    note: '',
    ...traits,
    unit,
    increment: inferIncrement({ loadedRows, equipment: traits.equipment, unit }),
    archived: false,
  };
}

/** A row without a unit takes that of the exercise's previous row, or else `fileUnit`. */
function fillMissingUnits(rows, fileUnit) {
  let previousUnit = rows.find((row) => row.unit)?.unit ?? fileUnit;
  rows.forEach((row) => {
    row.unit ??= previousUnit;
    previousUnit = row.unit;
  });
}

/**
 * Matches or creates an exercise for every name in `workouts` (oldest first), and gives each row
 * its `exerciseId` and its real weight and unit. Returns the created exercises.
 */
export function* resolveExercises({ workouts, library, fileUnit, mayHoldConversions, now }) {
  const findMatch = createExerciseMatcher(library);
  const groupsById = new Map();
  const findGroup = memoize((name) => {
    const match = findMatch(name);
    const id = match?.id ?? getImportedExerciseId(name);
    if (!groupsById.has(id)) groupsById.set(id, { id, match, rows: [], loadedRows: [] });
    return groupsById.get(id);
  });
  const addRow = (row) => {
    const group = findGroup(row.exerciseName);
    row.exerciseId = group.id;
    group.rows.push(row);
    if (row.weight > 0) group.loadedRows.push(row);
  };
  yield* visitInChunks(workouts, NAME_CHUNKS, (workout) => workout.rows.forEach(addRow));

  const groups = [...groupsById.values()];
  yield* visitInChunks(groups, UNIT_CHUNKS, (group) => {
    fillMissingUnits(group.rows, fileUnit);
    if (mayHoldConversions) restoreUnits(group.loadedRows);
    group.unit = inferUnit(group.loadedRows);
  });

  // An exercise that never had a weight takes the unit that the lifter really uses.
  const usualUnit = findMostFrequent(groups.map((group) => group.unit).filter(Boolean)) ?? fileUnit;
  const createName = createUniqueNamer(library.map((exercise) => exercise.name));
  const createdExercises = [];
  yield* visitInChunks(groups, EXERCISE_CHUNKS, (group) => {
    const unit = group.match?.unit ?? group.unit ?? usualUnit;
    group.rows.forEach((row) => {
      if (row.weight === 0 && mayHoldConversions) row.unit = unit;
    });
    if (!group.match) {
      const name = createName(group.rows[0].exerciseName);
      createdExercises.push(buildExercise({ ...group, name, unit, now }));
    }
  });
  return createdExercises;
}
