import { serializeDocument } from './documentFormat';
import { areSameRecords, planWrites, sortKeysForDeletion } from './writePlan';

/**
 * Serializes all writes to `storage`. What fails stays queued for the next `flush`.
 * `isKeyBlocked(key)` holds back a document; `onResult(isSuccess)` follows each attempt.
 */
export function createWriter({ storage, clock, isKeyBlocked, onResult }) {
  const storedDocuments = new Map();
  const pendingDocuments = new Map();
  const pendingCorruptTexts = new Map();
  let isDeletionPending = false;
  let lastAttempt = Promise.resolve();

  async function deleteAllKeys() {
    for (const key of sortKeysForDeletion(await storage.getAllKeys())) {
      await storage.removeItem(key);
    }
    storedDocuments.clear();
    isDeletionPending = false;
  }

  async function moveCorruptTexts() {
    for (const [key, text] of pendingCorruptTexts) {
      await storage.setItem(`corrupt:${key}:${clock.now()}`, text);
      await storage.removeItem(key);
      pendingCorruptTexts.delete(key);
    }
  }

  async function writeDocument(key, records) {
    if (areSameRecords(storedDocuments.get(key) ?? [], records)) return;
    if (records.length === 0) await storage.removeItem(key);
    else await storage.setItem(key, serializeDocument(records));
    storedDocuments.set(key, records);
  }

  async function writePendingDocuments() {
    const documents = new Map([...pendingDocuments].filter(([key]) => !isKeyBlocked(key)));
    for (const [key, records] of planWrites(storedDocuments, documents)) {
      if (isDeletionPending) return;
      await writeDocument(key, records);
    }
    for (const [key, records] of documents) {
      if (pendingDocuments.get(key) === records) pendingDocuments.delete(key);
    }
  }

  async function attemptWrites() {
    if (isDeletionPending) await deleteAllKeys();
    await moveCorruptTexts();
    await writePendingDocuments();
  }

  return {
    /** Records what a read found. Corrupt text is moved aside before anything else is written. */
    addReadResult({ documents, corruptTexts }) {
      documents.forEach((records, key) => storedDocuments.set(key, records));
      corruptTexts.forEach((text, key) => pendingCorruptTexts.set(key, text));
    },

    queueDocument(key, records) {
      pendingDocuments.set(key, records);
    },

    queueDeletion() {
      pendingDocuments.clear();
      pendingCorruptTexts.clear();
      isDeletionPending = true;
    },

    /** Resolves to true when everything queued so far, except blocked keys, is written. */
    flush() {
      lastAttempt = lastAttempt
        .then(attemptWrites)
        .then(
          () => true,
          () => false,
        )
        .then((isSuccess) => {
          onResult(isSuccess);
          return isSuccess;
        });
      return lastAttempt;
    },
  };
}
