import { exportData } from '../../src/store/exportActions';
import { selectData } from '../../src/store/selectors';
import { toIsoString } from '../../src/utils/time';
import { startFullStore } from '../support/buildFullData';
import { logSet } from '../support/sessionDriver';
import { flushPromises } from '../support/startStore';

test.each([
  ['json', 'setlight-backup-2027-01-11.json', 'application/json', /^\{"app":"setlight"/],
  ['csv', 'setlight-sets-2027-01-11.csv', 'text/csv', /^\ufeffStart Time,/],
])('shares a dated %s file', async (fileFormat, name, mimeType, pattern) => {
  const store = await startFullStore();

  await exportData(store, fileFormat);

  expect(store.services.files.sharedFiles).toEqual([
    { name, mimeType, text: expect.stringMatching(pattern) },
  ]);
});

test('a JSON export records its time and shows no message', async () => {
  const store = await startFullStore();

  await exportData(store, 'json');

  expect(store.getState().settings.lastExportedAt).toBe(toIsoString(store.services.clock.now()));
  expect(store.getState().toast).toBeNull();
});

test('a CSV export does not count as a backup', async () => {
  const store = await startFullStore();

  await exportData(store, 'csv');

  expect(store.getState().settings.lastExportedAt).toBeNull();
});

test('an export holds a set that storage failed to write', async () => {
  const store = await startFullStore();
  await flushPromises();
  store.services.storage.failWrites();
  const { rowId } = logSet(store);

  await exportData(store, 'json');

  const { setLogs } = JSON.parse(store.services.files.sharedFiles[0].text);
  expect(setLogs.map(({ id }) => id)).toContain(rowId);
});

test('a failed export shows a toast and changes no data', async () => {
  const store = await startFullStore();
  const data = selectData(store.getState());
  store.services.files.setFailing(true);

  await exportData(store, 'json');

  expect(store.getState().toast.messageKey).toBe('settings.export.failed');
  expect(selectData(store.getState())).toBe(data);
});
