import { isDocumentKey, parseDocument } from './documentFormat';

/** Stands for every key when the list of keys itself cannot be read. */
export const ALL_KEYS = '*';

/**
 * Reads `keys` one by one, so that an unreadable document does not hide the others.
 * Returns the valid `documents`, the `corruptTexts` by key, and the keys whose read threw.
 */
export async function readDocuments(storage, keys) {
  const result = {
    documents: new Map(),
    corruptTexts: new Map(),
    unreadableKeys: [],
    hasNewerFormat: false,
  };

  async function readDocument(key) {
    const text = await storage.getItem(key);
    if (text === null) return;
    const { state, records } = parseDocument(text);
    if (state === 'valid') result.documents.set(key, records);
    if (state === 'corrupt') result.corruptTexts.set(key, text);
    if (state === 'newer') result.hasNewerFormat = true;
  }

  async function readAllDocuments() {
    await readKeys((await storage.getAllKeys()).filter(isDocumentKey));
  }

  function readKeys(keysToRead) {
    return Promise.all(
      keysToRead.map((key) =>
        (key === ALL_KEYS ? readAllDocuments() : readDocument(key)).catch(() => {
          result.unreadableKeys.push(key);
        }),
      ),
    );
  }

  await readKeys(keys);
  return result;
}
