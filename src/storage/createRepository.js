import { getMonth } from '../utils/calendar';
import { unionById } from '../utils/collections';
import { createWriter } from './createWriter';
import { getCollection, getKeyMonth, SESSION_COLLECTIONS } from './documentFormat';
import { EMPTY_DATA, getChangedDocuments, joinDocuments } from './documents';
import { ALL_KEYS, readDocuments } from './readDocuments';

export const HEALTHY_STORAGE_STATUS = {
  unreadableKeys: [],
  corruptKeys: [],
  hasNewerFormat: false,
  failedWriteCount: 0,
};

/** A month's sessions, exercises and sets are written together or not at all. */
function getDependentKeys(key) {
  if (!SESSION_COLLECTIONS.includes(getCollection(key))) return [key];
  return SESSION_COLLECTIONS.map((collection) => `${collection}:${getKeyMonth(key)}`);
}

/** Keeps the store's data in `storage`. docs/architecture.md lists the guarantees. */
export function createRepository({ storage, clock, onStatusChange }) {
  let status = HEALTHY_STORAGE_STATUS;
  let savedData = null;
  // Records whose parent is missing or unreadable. They stay in their document when it is rewritten.
  let orphanDocuments = new Map();
  // Sessions that were loaded without some of their records. They look empty and may be dropped
  // from the data for it, so they come back when their month is read.
  let partialSessions = [];

  function updateStatus(changes) {
    status = { ...status, ...changes };
    onStatusChange(status);
  }

  function isKeyBlocked(key) {
    return [ALL_KEYS, ...getDependentKeys(key)].some((k) => status.unreadableKeys.includes(k));
  }

  function selectPartialSessions(sessions) {
    if (status.unreadableKeys.length === 0) return [];
    return sessions.filter(({ startedAt }) => isKeyBlocked(`sessions:${getMonth(startedAt)}`));
  }

  function handleWriteResult(isSuccess) {
    const failedWriteCount = isSuccess ? 0 : status.failedWriteCount + 1;
    if (failedWriteCount !== status.failedWriteCount) updateStatus({ failedWriteCount });
  }

  const writer = createWriter({ storage, clock, isKeyBlocked, onResult: handleWriteResult });

  function applyReadResult(result) {
    writer.addReadResult(result);
    updateStatus({
      unreadableKeys: result.unreadableKeys,
      corruptKeys: [...status.corruptKeys, ...result.corruptTexts.keys()],
      hasNewerFormat: status.hasNewerFormat || result.hasNewerFormat,
    });
  }

  function flush() {
    return status.hasNewerFormat ? Promise.resolve(false) : writer.flush();
  }

  /** Resolves to the stored data. An unreadable document counts as empty. */
  async function load(defaultSettings) {
    const result = await readDocuments(storage, [ALL_KEYS]);
    applyReadResult(result);
    ({ data: savedData, orphanDocuments } = joinDocuments(result.documents, defaultSettings));
    partialSessions = selectPartialSessions(savedData.sessions);
    return savedData;
  }

  /** Writes the documents in which `data` differs from the last saved data. */
  function save(data) {
    for (const [key, records] of getChangedDocuments(savedData, data)) {
      const document = unionById(records, orphanDocuments.get(key) ?? []);
      orphanDocuments.set(key, document.slice(records.length));
      writer.queueDocument(key, document);
    }
    savedData = data;
    return flush();
  }

  /**
   * Reads the unreadable keys again. When one is read, calls `onRecover` with the last saved data
   * plus the recovered records; a recovered record wins over one with the same id.
   */
  async function retryReads(onRecover) {
    const { unreadableKeys } = status;
    const result = await readDocuments(storage, unreadableKeys);
    const isSuperseded = status.unreadableKeys !== unreadableKeys;
    if (isSuperseded) return;
    applyReadResult(result);
    const sessions = unionById(savedData.sessions, partialSessions);
    partialSessions = selectPartialSessions(partialSessions);
    if (result.documents.size === 0) return;

    const documents = getChangedDocuments(EMPTY_DATA, { ...savedData, sessions });
    orphanDocuments.forEach((records, key) => {
      documents.set(key, unionById(documents.get(key) ?? [], records));
    });
    result.documents.forEach((records, key) => {
      documents.set(key, unionById(records, documents.get(key) ?? []));
    });
    const joined = joinDocuments(documents, savedData.settings);
    orphanDocuments = joined.orphanDocuments;
    partialSessions = selectPartialSessions(joined.data.sessions);
    onRecover(joined.data);
  }

  /** Removes every key, dropping queued writes. `emptyData` is the data that follows. */
  function deleteAll(emptyData) {
    savedData = emptyData;
    orphanDocuments = new Map();
    partialSessions = [];
    writer.queueDeletion();
    updateStatus({ unreadableKeys: [], corruptKeys: [] });
    return flush();
  }

  function dismissCorruptKeys() {
    updateStatus({ corruptKeys: [] });
  }

  return { load, save, flush, retryReads, deleteAll, dismissCorruptKeys };
}
