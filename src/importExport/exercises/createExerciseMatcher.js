import { getNameKey } from '../../utils/text';
import { createStableId } from '../createStableId';
import { getMatchKey } from '../names';
import { findCatalogEntry, getVariantKey } from './findCatalogEntry';
import { parseExerciseName } from './parseExerciseName';

export function getImportedExerciseId(name) {
  return createStableId('e', getMatchKey(name));
}

/** Two names have one identity when they name the same movement with the same equipment. */
function getIdentity(parsedName, isAssisted) {
  return `${findCatalogEntry(parsedName)?.key ?? getVariantKey(parsedName)}|${isAssisted}`;
}

function getLibraryIdentities({ name, equipment, isAssisted }) {
  const parsedName = parseExerciseName(name);
  const identities = [getIdentity({ ...parsedName, equipment }, isAssisted)];
  if (!parsedName.equipment && !findCatalogEntry(parsedName)) {
    identities.push(getIdentity(parsedName, isAssisted));
  }
  return identities;
}

/** Maps every key to the first exercise that has it. */
function indexExercises(exercises, getKeys) {
  const entries = exercises.flatMap((exercise) => getKeys(exercise).map((key) => [key, exercise]));
  return new Map(entries.reverse());
}

/** The id finds an exercise of an earlier import that was shortened or renamed since. */
function createNameLookup(exercises) {
  const byName = indexExercises(exercises, ({ name }) => [getNameKey(name)]);
  const byMatchKey = indexExercises(exercises, ({ name }) => [getMatchKey(name)]);
  const byId = indexExercises(exercises, ({ id }) => [id]);
  return (name) =>
    byName.get(getNameKey(name)) ??
    byMatchKey.get(getMatchKey(name)) ??
    byId.get(getImportedExerciseId(name));
}

/**
 * Returns a function from a name in the file to the lifter's exercise, or undefined. An archived
 * exercise matches only by name and only when no other does. A placeholder never matches.
 */
export function createExerciseMatcher(library) {
  const exercises = library.filter((exercise) => !exercise.isPlaceholder);
  const activeExercises = exercises.filter((exercise) => !exercise.archived);
  const findActive = createNameLookup(activeExercises);
  const findArchived = createNameLookup(exercises.filter((exercise) => exercise.archived));
  const activeByIdentity = indexExercises(activeExercises, getLibraryIdentities);

  function findEquivalent(name) {
    if (activeByIdentity.size === 0) return undefined;
    const parsedName = parseExerciseName(name);
    if (!parsedName.movementKey) return undefined;
    return activeByIdentity.get(getIdentity(parsedName, parsedName.isAssisted));
  }

  return (name) => findActive(name) ?? findEquivalent(name) ?? findArchived(name);
}
