import { memoize } from '../memoize';
import { createExerciseMatcher, getImportedExerciseId } from './createExerciseMatcher';

/**
 * `findFileExercise(name)` returns the one `{ id, match, name, category, sets }` of all names that
 * mean the same exercise, with `match` from `library`. `buildSessionExercises` fills in `category`
 * and `sets`, oldest first.
 */
export function createExerciseIndex(library) {
  const findMatch = createExerciseMatcher(library);
  const fileExercisesById = new Map();
  const findFileExercise = memoize((name) => {
    const match = findMatch(name);
    const id = match?.id ?? getImportedExerciseId(name);
    if (!fileExercisesById.has(id)) {
      fileExercisesById.set(id, { id, match, name, category: '', sets: [] });
    }
    return fileExercisesById.get(id);
  });
  return { findFileExercise, getFileExercises: () => [...fileExercisesById.values()] };
}
