import { FORMAT_VERSION } from '../constants/records';

/** Referenced records come before those that refer to them, and children before their parents. */
export const COLLECTIONS_IN_WRITE_ORDER = [
  'exercises',
  'checkIns',
  'setLogs',
  'sessionExercises',
  'sessions',
  'routineDays',
  'settings',
];

export const SESSION_COLLECTIONS = ['sessions', 'sessionExercises', 'setLogs'];

export function getCollection(key) {
  return key.split(':')[0];
}

export function getKeyMonth(key) {
  return key.split(':')[1];
}

export function isDocumentKey(key) {
  return COLLECTIONS_IN_WRITE_ORDER.includes(getCollection(key));
}

export function serializeDocument(records) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, records });
}

/** Returns `{ state: 'valid', records }`, `{ state: 'newer' }` or `{ state: 'corrupt' }`. */
export function parseDocument(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch {
    return { state: 'corrupt' };
  }
  if (document?.formatVersion > FORMAT_VERSION) return { state: 'newer' };
  const isValid =
    document?.formatVersion === FORMAT_VERSION &&
    Array.isArray(document.records) &&
    document.records.every((record) => typeof record?.id === 'string');
  return isValid ? { state: 'valid', records: document.records } : { state: 'corrupt' };
}
