import { CATALOG } from '../constants/catalog';
import { findCatalogEntry } from '../importExport/exercises/findCatalogEntry';
import { parseExerciseName } from '../importExport/exercises/parseExerciseName';
import { listCatalogOptions, listExerciseOptions } from '../training/exerciseOptions';
import { getNameKey } from '../utils/text';
import { createSelector } from './createSelector';
import { selectExercises } from './selectors';

const ENTRIES_BY_NAME = new Map(
  CATALOG.flatMap((entry) => Object.values(entry.names).map((name) => [getNameKey(name), entry])),
);

function findNamedEntry({ name }) {
  return ENTRIES_BY_NAME.get(getNameKey(name));
}

// Parsing a name is slow, and the matches are rebuilt each time that one exercise changes.
const equivalentEntriesByExercise = new WeakMap();

/** Finds the entry of the same movement and equipment, such as for "Bench Press (Barbell)". */
function findEquivalentEntry(exercise) {
  if (!equivalentEntriesByExercise.has(exercise)) {
    const { name, equipment, isAssisted } = exercise;
    const entry = findCatalogEntry({ ...parseExerciseName(name), equipment });
    equivalentEntriesByExercise.set(exercise, entry?.isAssisted === isAssisted ? entry : undefined);
  }
  return equivalentEntriesByExercise.get(exercise);
}

function matchCatalog(exercises) {
  const active = exercises.filter((exercise) => !exercise.archived);
  const archived = exercises.filter((exercise) => exercise.archived);
  // A later pair overrides an earlier one, so an active exercise with the entry's name wins.
  const pairs = [
    ...archived.map((exercise) => [findNamedEntry(exercise), exercise]),
    ...active
      .filter((exercise) => !findNamedEntry(exercise))
      .map((exercise) => [findEquivalentEntry(exercise), exercise]),
    ...active.map((exercise) => [findNamedEntry(exercise), exercise]),
  ];
  return new Map(
    pairs.filter(([entry]) => entry).map(([entry, exercise]) => [entry.key, exercise]),
  );
}

/** Maps the key of a catalog entry to the lifter's exercise for it, which may be archived. */
export const selectCatalogMatches = createSelector([selectExercises], matchCatalog);

/** The exercises that are not archived. */
export const selectLibraryExercises = createSelector([selectExercises], (exercises) =>
  exercises.filter((exercise) => !exercise.archived),
);

/** The lifter's exercises as list options, archived ones included. */
export const selectExerciseOptions = createSelector(
  [selectExercises, selectCatalogMatches],
  listExerciseOptions,
);

export const selectCatalogOptions = createSelector(
  [selectCatalogMatches, (state) => state.settings.language],
  listCatalogOptions,
);
