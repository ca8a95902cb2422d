// Orders writes so that stopping after any of them leaves data that opens.

import { unionById } from '../utils/collections';
import { COLLECTIONS_IN_WRITE_ORDER, getCollection } from './documentFormat';

const REFERENCED_COLLECTIONS = ['exercises', 'checkIns'];

// A session goes before its children, and the settings go last.
const COLLECTIONS_IN_DELETE_ORDER = [
  'sessions',
  'routineDays',
  'sessionExercises',
  'setLogs',
  'checkIns',
  'exercises',
  'corrupt',
  'settings',
];

function sortKeys(keys, collections) {
  const getRank = (key) => collections.indexOf(getCollection(key));
  return [...keys].sort((a, b) => getRank(a) - getRank(b));
}

export function sortKeysForDeletion(keys) {
  return sortKeys(keys, COLLECTIONS_IN_DELETE_ORDER);
}

function isSameRecord(a, b) {
  if (a === b) return true;
  const hasFieldsOf = (source, target) =>
    Object.keys(source).every((field) => source[field] === target[field]);
  return hasFieldsOf(a, b) && hasFieldsOf(b, a);
}

export function areSameRecords(a, b) {
  return a.length === b.length && a.every((record, index) => isSameRecord(record, b[index]));
}

/**
 * Returns the `[key, records]` writes that turn `storedDocuments` into `documents`, in three
 * phases: remove deleted sessions, write children before parents, remove referenced records.
 */
export function planWrites(storedDocuments, documents) {
  const firstWrites = [];
  const mainWrites = [];
  const lastWrites = [];
  for (const key of sortKeys(documents.keys(), COLLECTIONS_IN_WRITE_ORDER)) {
    const records = documents.get(key);
    const storedRecords = storedDocuments.get(key) ?? [];
    const collection = getCollection(key);
    if (collection === 'sessions') {
      const ids = new Set(records.map((record) => record.id));
      firstWrites.push([key, storedRecords.filter((record) => ids.has(record.id))]);
    }
    if (REFERENCED_COLLECTIONS.includes(collection)) {
      mainWrites.push([key, unionById(storedRecords, records)]);
      lastWrites.push([key, records]);
    } else {
      mainWrites.push([key, records]);
    }
  }
  return [...firstWrites, ...mainWrites, ...lastWrites];
}
