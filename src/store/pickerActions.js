import { getOptionEntry } from '../training/exerciseOptions';
import { addCatalogExercise } from './exerciseActions';
import { addItems } from './routineActions';
import { selectExercisesById } from './selectors';
import { addExerciseForToday, swapExercise } from './sessionExerciseActions';

/** Returns the exercise ids of the options `keys`, adding catalog entries to the library. */
function resolveExerciseIds(store, keys) {
  const exerciseIds = keys.map((key) => {
    const entry = getOptionEntry(key);
    return entry ? addCatalogExercise(store, entry) : key;
  });
  return [...new Set(exerciseIds)].filter((id) => selectExercisesById(store.getState()).has(id));
}

/**
 * Gives the picked options to `target`: `{ type: 'day', dayId }`, `{ type: 'session' }`,
 * `{ type: 'swap', sessionExerciseId }` or `{ type: 'library' }`.
 */
export function pickExercises(store, target, keys) {
  const exerciseIds = resolveExerciseIds(store, keys);
  if (target.type === 'day') addItems(store, target.dayId, exerciseIds);
  if (target.type === 'session') addExerciseForToday(store, exerciseIds[0]);
  if (target.type === 'swap') swapExercise(store, target.sessionExerciseId, exerciseIds[0]);
}
