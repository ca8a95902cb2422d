// Maps the store's data to documents, a Map from storage key to records, and back.

import { getMonth } from '../utils/calendar';
import { countCommonSuffix } from '../utils/collections';
import { flattenSessions, nestSessions, sortCheckIns, sortSessions } from '../utils/sessionRecords';
import {
  getCollection,
  getKeyMonth,
  serializeDocument,
  SESSION_COLLECTIONS,
} from './documentFormat';

// Android cannot read back a value over about 2 MB. The margin leaves room for later sessions.
const MAX_DOCUMENT_BYTES = 1.5 * 1024 * 1024;

export const EMPTY_DATA = {
  settings: null,
  exercises: [],
  routineDays: [],
  checkIns: [],
  sessions: [],
};

/** Returns the records of `a` and `b` between their common prefix and their common suffix. */
function getDifferingRecords(a, b) {
  const suffixLength = countCommonSuffix(a, b);
  const heads = [a, b].map((records) => records.slice(0, records.length - suffixLength));
  let prefixLength = 0;
  while (prefixLength < heads[0].length && heads[0][prefixLength] === heads[1][prefixLength])
    prefixLength += 1;
  return heads.flatMap((head) => head.slice(prefixLength));
}

/** Returns the records of each month in which one may have been added, replaced or removed. */
function getChangedMonths(previousRecords, records, dateField) {
  if (previousRecords === records) return [];
  const getRecordMonth = (record) => getMonth(record[dateField]);
  const differingRecords = getDifferingRecords(previousRecords, records);
  const groups = new Map(differingRecords.map((record) => [getRecordMonth(record), []]));
  records.forEach((record) => groups.get(getRecordMonth(record))?.push(record));
  return groups;
}

/** Returns the documents of `data` that may differ from those of `previousData`. */
export function getChangedDocuments(previousData, data) {
  const documents = new Map();
  if (data.settings !== previousData.settings) {
    documents.set('settings', [{ id: 'settings', ...data.settings }]);
  }
  for (const key of ['exercises', 'routineDays']) {
    if (data[key] !== previousData[key]) documents.set(key, data[key]);
  }
  for (const [month, group] of getChangedMonths(previousData.checkIns, data.checkIns, 'date')) {
    documents.set(`checkIns:${month}`, group);
  }
  const sessionMonths = getChangedMonths(previousData.sessions, data.sessions, 'startedAt');
  for (const [month, group] of sessionMonths) {
    const collections = flattenSessions(group);
    for (const name of SESSION_COLLECTIONS) documents.set(`${name}:${month}`, collections[name]);
  }
  return documents;
}

/** Returns the key of a document that would grow too large to read back, or null. */
export function findOversizedDocument(previousData, data) {
  const encoder = new TextEncoder();
  for (const [key, records] of getChangedDocuments(previousData, data)) {
    if (encoder.encode(serializeDocument(records)).length > MAX_DOCUMENT_BYTES) return key;
  }
  return null;
}

/** Returns the `data` that `documents` hold, and as `orphanDocuments` the parentless records. */
export function joinDocuments(documents, defaultSettings) {
  const getRecords = (key) => documents.get(key) ?? [];
  const keys = [...documents.keys()].sort();
  const sessionKeys = keys.filter((key) => SESSION_COLLECTIONS.includes(getCollection(key)));
  const checkInKeys = keys.filter((key) => getCollection(key) === 'checkIns');

  const orphanDocuments = new Map();
  const sessions = [...new Set(sessionKeys.map(getKeyMonth))].reverse().flatMap((month) => {
    const { sessions: monthSessions, orphans } = nestSessions({
      sessions: getRecords(`sessions:${month}`),
      sessionExercises: getRecords(`sessionExercises:${month}`),
      setLogs: getRecords(`setLogs:${month}`),
    });
    orphanDocuments.set(`sessionExercises:${month}`, orphans.sessionExercises);
    orphanDocuments.set(`setLogs:${month}`, orphans.setLogs);
    return monthSessions;
  });

  const { id: _id, ...storedSettings } = getRecords('settings')[0] ?? {};
  const data = {
    settings: { ...defaultSettings, ...storedSettings },
    exercises: getRecords('exercises'),
    routineDays: getRecords('routineDays'),
    checkIns: sortCheckIns(checkInKeys.flatMap(getRecords)),
    sessions: sortSessions(sessions),
  };
  return { data, orphanDocuments };
}
