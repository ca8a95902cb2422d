import { toIsoString } from '../../utils/time';
import { findMostFrequent, groupBy } from '../collections';
import { createUniqueNamer } from '../names';
import { PROGRESS_RANGES, visitInChunks } from '../progress';
import { classifyExercise } from './classifyExercise';
import { createExerciseMatcher, getImportedExerciseId } from './createExerciseMatcher';
import { inferIncrement, inferUnit } from './inferLoading';
import { restoreUnits } from './restoreUnits';

const NAME_CHUNKS = { chunkSize: 50, range: PROGRESS_RANGES.names };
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
  for (const row of rows) {
    row.unit ??= previousUnit;
    previousUnit = row.unit;
  }
}

/**
 * Matches or creates an exercise for every name in `rows` (oldest first), and gives each row its
 * real weight and unit. Returns `{ exerciseIds, createdExercises }`, with ids by name in the file.
 */
export function* resolveExercises({ rows, library, fileUnit, mayHoldConversions, now }) {
  const findMatch = createExerciseMatcher(library);
  const exerciseIds = new Map();
  const matchesById = new Map();
  const names = [...new Set(rows.map((row) => row.exerciseName))];
  yield* visitInChunks(names, NAME_CHUNKS, (name) => {
    const match = findMatch(name);
    exerciseIds.set(name, match?.id ?? getImportedExerciseId(name));
    if (match) matchesById.set(match.id, match);
  });

  const groups = [];
  const rowsById = groupBy(rows, (row) => exerciseIds.get(row.exerciseName));
  yield* visitInChunks([...rowsById], UNIT_CHUNKS, ([id, exerciseRows]) => {
    fillMissingUnits(exerciseRows, fileUnit);
    const loadedRows = exerciseRows.filter((row) => row.weight > 0);
    if (mayHoldConversions) restoreUnits(loadedRows);
    groups.push({ id, rows: exerciseRows, loadedRows, unit: inferUnit(loadedRows) });
  });

  // An exercise that never had a weight takes the unit that the lifter really uses.
  const usualUnit = findMostFrequent(groups.map((group) => group.unit).filter(Boolean)) ?? fileUnit;
  const createName = createUniqueNamer(library.map((exercise) => exercise.name));
  const createdExercises = [];
  yield* visitInChunks(groups, EXERCISE_CHUNKS, (group) => {
    const match = matchesById.get(group.id);
    const unit = match?.unit ?? group.unit ?? usualUnit;
    for (const row of group.rows) {
      if (row.weight === 0 && mayHoldConversions) row.unit = unit;
    }
    if (!match) {
      const name = createName(group.rows[0].exerciseName);
      createdExercises.push(buildExercise({ ...group, name, unit, now }));
    }
  });
  return { exerciseIds, createdExercises };
}
