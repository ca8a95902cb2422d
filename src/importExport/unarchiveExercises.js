import { listItems } from '../training/routineEdits';

/** A routine holds no archived exercise, so those of `routineDays` leave the archive. */
export function unarchiveExercises(exercises, routineDays) {
  const usedIds = new Set(listItems(routineDays).map(({ exerciseId }) => exerciseId));
  return exercises.map((exercise) =>
    exercise.archived && usedIds.has(exercise.id) ? { ...exercise, archived: false } : exercise,
  );
}
