import { mergeBackup } from '../../src/importExport/backup/mergeBackup';
import { parseBackup } from '../../src/importExport/backup/parseBackup';
import { selectData } from '../../src/store/selectors';
import { replaceData } from '../../src/store/storageActions';
import { flushPromises } from './startStore';

/** Merges the backup `text` into `store`, and waits for the writes and notifier calls. */
export async function restoreText(store, text) {
  const { backup, error } = parseBackup(text);
  expect(error).toBeUndefined();
  const now = store.services.clock.now();
  replaceData(store, mergeBackup({ data: selectData(store.getState()), backup, now }).data);
  await flushPromises();
}
