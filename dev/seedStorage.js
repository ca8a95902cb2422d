import { DEFAULT_SETTINGS } from '../src/constants/records';
import { serializeDocument } from '../src/storage/documentFormat';
import { EMPTY_DATA, getChangedDocuments } from '../src/storage/documents';

/** Writes `data` to `storage` as the app would. Onboarding counts as done unless it says otherwise. */
export async function seedStorage(storage, data) {
  const settings = { ...DEFAULT_SETTINGS, disclaimerAccepted: true, ...data.settings };
  const documents = getChangedDocuments(EMPTY_DATA, { ...EMPTY_DATA, ...data, settings });
  await Promise.all(
    [...documents].map(([key, records]) => storage.setItem(key, serializeDocument(records))),
  );
}
