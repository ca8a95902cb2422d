import { CATALOG } from '../constants/catalog';
import { compareText } from '../utils/collections';
import { getSearchKey } from '../utils/text';
import { searchRecords } from './exerciseSearch';

// An option is one row of an exercise list: `{ key, name, exercise, entry, searchText, ... }`, with
// the lifter's `exercise`, a catalog `entry` or both.

const CATALOG_KEY_PREFIX = 'catalog:';

const ENTRIES_BY_KEY = new Map(CATALOG.map((entry) => [entry.key, entry]));

export function getCatalogEntry(catalogKey) {
  return ENTRIES_BY_KEY.get(catalogKey);
}

/** Returns the catalog entry of an option's `key`, or null when `key` is an exercise id. */
export function getOptionEntry(key) {
  return key.startsWith(CATALOG_KEY_PREFIX)
    ? getCatalogEntry(key.slice(CATALOG_KEY_PREFIX.length))
    : null;
}

function createOption({ key, name, exercise, entry }) {
  const { primaryMuscle, equipment, loadZones } = exercise ?? entry;
  const otherNames = entry ? [...Object.values(entry.names), ...entry.aliases] : [];
  const searchText = [name, ...otherNames].join('; ');
  return { key, name, exercise, entry, primaryMuscle, equipment, loadZones, searchText };
}

/** Returns the options for `exercises`, by name. `catalogMatches` maps catalog keys to exercises. */
export function listExerciseOptions(exercises, catalogMatches) {
  const entriesByExerciseId = new Map(
    [...catalogMatches].map(([catalogKey, { id }]) => [id, getCatalogEntry(catalogKey)]),
  );
  return exercises
    .map((exercise) => ({ exercise, sortKey: getSearchKey(exercise.name) }))
    .sort((a, b) => compareText(a.sortKey, b.sortKey))
    .map(({ exercise }) =>
      createOption({
        key: exercise.id,
        name: exercise.name,
        exercise,
        entry: entriesByExerciseId.get(exercise.id),
      }),
    );
}

/** Returns the options for the catalog entries that the library lacks or has only archived. */
export function listCatalogOptions(catalogMatches, language) {
  return CATALOG.filter((entry) => catalogMatches.get(entry.key)?.archived !== false).map((entry) =>
    createOption({
      key: `${CATALOG_KEY_PREFIX}${entry.key}`,
      name: entry.names[language],
      exercise: catalogMatches.get(entry.key),
      entry,
    }),
  );
}

/** A null `muscle` or `equipment` accepts all. `query` also searches the text of `describe(option)`. */
export function filterOptions(options, { query, muscle, equipment }, describe) {
  const candidates = options.filter(
    (option) =>
      (muscle === null || option.primaryMuscle === muscle) &&
      (equipment === null || option.equipment === equipment),
  );
  return searchRecords(candidates, query, (option) => `${option.searchText}; ${describe(option)}`);
}
