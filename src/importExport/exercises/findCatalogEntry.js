import { CATALOG } from '../../constants/catalog';
import { parseExerciseName } from './parseExerciseName';

let catalogIndex = null;

export function getVariantKey({ movementKey, equipment }) {
  return `${movementKey}|${equipment ?? ''}`;
}

function buildCatalogIndex() {
  const index = new Map();
  for (const entry of CATALOG) {
    for (const name of [...Object.values(entry.names), ...entry.aliases]) {
      const parsedName = parseExerciseName(name);
      index.set(getVariantKey({ ...parsedName, equipment: entry.equipment }), entry);
      // Only a catalog name without equipment says what a bare "Bench Press" is done with.
      if (!parsedName.equipment) index.set(getVariantKey(parsedName), entry);
    }
  }
  return index;
}

/** Returns the catalog entry for a result of `parseExerciseName`, or undefined. */
export function findCatalogEntry(parsedName) {
  catalogIndex ??= buildCatalogIndex();
  return catalogIndex.get(getVariantKey(parsedName));
}
