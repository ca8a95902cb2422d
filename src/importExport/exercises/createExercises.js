import { createExercise } from '../../training/createExercise';
import { toIsoString } from '../../utils/time';
import { createUniqueNamer } from '../names';
import { PROGRESS_RANGES, visitInChunks } from '../progress';
import { classifyExercise } from './classifyExercise';
import { inferIncrement } from './inferLoading';

const CHUNKS = { chunkSize: 20, range: PROGRESS_RANGES.exercises };

/** Returns an Exercise record for each result of `resolveUnits` that has no match in `library`. */
export function* createExercises({ fileExercises, library, now }) {
  const createName = createUniqueNamer(library.map((exercise) => exercise.name));
  const createdAt = toIsoString(now);
  const exercises = [];
  yield* visitInChunks(fileExercises, CHUNKS, ({ id, match, name, category, unit, loadedSets }) => {
    if (match) return;
    const traits = classifyExercise({ name, category, hasLoad: loadedSets.length > 0 });
    const increment = inferIncrement({ loadedSets, equipment: traits.equipment, unit });
    exercises.push(
      createExercise({ ...traits, id, name: createName(name), unit, increment, createdAt }),
    );
  });
  return exercises;
}
