import { getCollection, getKeyMonth, SESSION_COLLECTIONS } from '../storage/documentFormat';
import { ALL_KEYS } from '../storage/readDocuments';
import { groupBy } from '../utils/collections';

function getSubject(key) {
  if (key === ALL_KEYS) return 'all';
  const collection = getCollection(key);
  return SESSION_COLLECTIONS.includes(collection) ? 'sessions' : collection;
}

/** Names what the documents under `keys` hold: "your routine, sessions from December 2026" */
export function describeStorageKeys(keys, { t, format }) {
  return [...groupBy([...keys].sort(), getSubject)]
    .map(([subject, subjectKeys]) => {
      const months = [...new Set(subjectKeys.map(getKeyMonth))];
      return t(`storage.subject.${subject}`, {
        count: months.length,
        month: months[0] && format.formatMonth(months[0]),
      });
    })
    .join(', ');
}
