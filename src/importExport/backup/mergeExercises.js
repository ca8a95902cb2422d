import { indexById } from '../../utils/collections';
import { getNameKey } from '../../utils/text';
import { createUniqueNamer } from '../names';

/**
 * Merges exercises by id, then by name. A stored placeholder gives way to the file's record.
 * Returns the merged `exercises`, the `newExercises` among them, and two Maps from an exercise id
 * to `{ source, target }`, the record whose unit its references use and the merged record:
 * `fileRedirects` for the file's references, and `storedRedirects` for the stored ones.
 */
export function mergeExercises(storedExercises, fileExercises) {
  const fileById = indexById(fileExercises);
  const isReplaced = ({ id, isPlaceholder }) =>
    isPlaceholder && fileById.has(id) && !fileById.get(id).isPlaceholder;
  const keptExercises = storedExercises.filter((exercise) => !isReplaced(exercise));
  const keptById = indexById(keptExercises);

  // An exercise that the file holds under its own id is known to differ from the file's others.
  const keptByName = new Map(
    keptExercises
      .filter(({ id, isPlaceholder }) => !fileById.has(id) && !isPlaceholder)
      .map((exercise) => [getNameKey(exercise.name), exercise]),
  );
  const findMatch = ({ id, name, isPlaceholder }) =>
    keptById.get(id) ?? (isPlaceholder ? undefined : keptByName.get(getNameKey(name)));

  const getUniqueName = createUniqueNamer(keptExercises.map(({ name }) => name));
  const newExercises = [];
  const fileRedirects = new Map();
  for (const fileExercise of fileExercises) {
    const match = findMatch(fileExercise);
    const target = match ?? { ...fileExercise, name: getUniqueName(fileExercise.name) };
    if (!match) newExercises.push(target);
    // A placeholder's unit is a guess, so nothing is converted from it.
    const source = fileExercise.isPlaceholder ? target : fileExercise;
    fileRedirects.set(fileExercise.id, { source, target });
  }

  const storedRedirects = new Map(
    storedExercises.filter(isReplaced).map(({ id }) => [id, fileRedirects.get(id)]),
  );
  const exercises = [...keptExercises, ...newExercises];
  return { exercises, newExercises, fileRedirects, storedRedirects };
}
