import { generateDemoHistory } from '../../dev/demoHistory';
import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { findOversizedDocument } from '../../src/storage/documents';
import { createAppStore } from '../../src/store/createAppStore';
import { startApp } from '../../src/store/lifecycle';
import { selectData } from '../../src/store/selectors';
import { updateSettings } from '../../src/store/settingsActions';
import { deleteAllData, retryStorage } from '../../src/store/storageActions';
import { buildData, buildSession, buildTwoExerciseData } from '../support/builders';
import { createFakeStorage } from '../support/createFakeStorage';
import { getCard, logSet, startTraining } from '../support/sessionDriver';
import { flushPromises, restartStore, startStore } from '../support/startStore';

function listWrittenKeys(storage) {
  return storage.calls.filter(({ method }) => method === 'setItem').map(({ key }) => key);
}

test('a launch writes nothing', async () => {
  const store = await restartStore(await startStore({ data: buildTwoExerciseData() }));

  expect(listWrittenKeys(store.services.storage)).toEqual([]);
});

test('a change made before the load ends is not written', async () => {
  const storage = createFakeStorage();
  storage.stopAtCall(1);
  const store = createAppStore(createStandInServices({ storage }));
  startApp(store);

  updateSettings(store, { theme: 'dark' });
  await flushPromises();

  expect(storage.calls).toMatchObject([{ method: 'getAllKeys' }]);
});

test('a confirmed set writes only its month, children first', async () => {
  const sessions = [buildSession({ date: '2026-11-10' }), buildSession({ date: '2026-12-10' })];
  const store = await restartStore(await startTraining({ data: buildData({ sessions }) }));

  logSet(store);
  await flushPromises();

  expect(listWrittenKeys(store.services.storage)).toEqual([
    'setLogs:2027-01',
    'sessionExercises:2027-01',
    'sessions:2027-01',
  ]);
});

test('a session that runs into the next month stays in the month of its start', async () => {
  const store = await startTraining({ now: Date.parse('2027-01-31T23:50:00Z') });
  store.services.clock.setNow(Date.parse('2027-02-01T00:10:00Z'));

  logSet(store);
  await flushPromises();

  expect(store.services.storage.entries.has('setLogs:2027-02')).toBe(false);
});

test('every document carries format version 1', async () => {
  const store = await startTraining();
  await flushPromises();

  const versions = [...store.services.storage.entries.values()].map(
    (text) => JSON.parse(text).formatVersion,
  );

  expect(new Set(versions)).toEqual(new Set([1]));
});

test('15,000 sets survive a restart under the 2 MB read limit', async () => {
  const data = generateDemoHistory({ now: Date.parse('2027-01-11T12:00:00'), setCount: 15_000 });

  const store = await restartStore(await startStore({ data }));

  expect(selectData(store.getState())).toEqual(data);
});

test('a month of 12,000 sets is reported as oversized', () => {
  const sets = Array(12_000).fill({ weight: 60, reps: 10 });

  const key = findOversizedDocument(buildData(), buildData({ sessions: [buildSession({ sets })] }));

  expect(key).toBe('setLogs:2027-01');
});

describe('a failed write', () => {
  async function failToWriteSet() {
    const store = await startTraining();
    store.services.storage.failWrites();
    logSet(store);
    await flushPromises();
    return store;
  }

  test('shows a toast and keeps the set in memory', async () => {
    const store = await failToWriteSet();

    expect(store.getState().toast).toMatchObject({ messageKey: 'storage.writeFailed' });
    expect(getCard(store).sets).toHaveLength(1);
  });

  test('is retried with the next change', async () => {
    const store = await failToWriteSet();
    store.services.storage.clearFailures();

    updateSettings(store, { theme: 'dark' });

    expect(getCard(await restartStore(store)).sets).toHaveLength(1);
  });

  test('is retried on a return to the foreground', async () => {
    const store = await failToWriteSet();
    store.services.storage.clearFailures();

    store.services.clock.advance(1000);

    expect(getCard(await restartStore(store)).sets).toHaveLength(1);
    expect(store.getState().storageStatus.failedWriteCount).toBe(0);
  });
});

describe('Delete all data', () => {
  test('wins over writes that are queued or under way', async () => {
    const store = await startTraining();
    await Promise.resolve();
    logSet(store);

    await deleteAllData(store);
    await flushPromises();

    expect(store.services.storage.entries.size).toBe(0);
  });

  test('removes copies of corrupt documents', async () => {
    const storage = createFakeStorage(new Map([['exercises', '{"records": [']]));
    const store = await startStore({ storage });

    await deleteAllData(store);

    expect(storage.entries.size).toBe(0);
  });

  test('removes cached files', async () => {
    const deleteCachedFiles = jest.fn();
    const store = await startStore({ data: buildData(), files: { deleteCachedFiles } });

    await deleteAllData(store);

    expect(deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  test('says so when the data could not be removed', async () => {
    const store = await startStore({ data: buildData() });
    store.services.storage.failWrites();

    await deleteAllData(store);

    expect(store.getState().toast.messageKey).toBe('storage.deleteFailed');
  });

  test('completes on a retry and keeps what was entered after it', async () => {
    const store = await startTraining();
    const { storage } = store.services;
    storage.failWrites();
    await deleteAllData(store);
    updateSettings(store, { disclaimerAccepted: true });

    storage.clearFailures();
    await retryStorage(store);

    expect([...storage.entries.keys()]).toEqual(['settings']);
  });
});
