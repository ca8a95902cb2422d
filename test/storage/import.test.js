import { generateDemoHistory } from '../../dev/demoHistory';
import { seedStorage } from '../../dev/seedStorage';
import { DEFAULT_NOW } from '../../dev/standIns/createStandInServices';
import { sumBy } from '../../src/importExport/collections';
import { exportCsv } from '../../src/importExport/exportCsv';
import { applyImport } from '../../src/store/importActions';
import { selectData, selectDueDay } from '../../src/store/selectors';
import { getLoggedSetCount } from '../../src/training/session/progress';
import { buildCheckIn, buildData, buildSession } from '../support/builders';
import { createFakeStorage } from '../support/createFakeStorage';
import {
  buildBackupText,
  buildEmptyData,
  importText,
  previewText,
  PUSH_PULL_CSV,
} from '../support/importFiles';
import { restartStore, startStore } from '../support/startStore';

const startEmptyStore = () => startStore({ data: buildEmptyData() });
const countSets = (store) => sumBy(store.getState().sessions, getLoggedSetCount);

/** Stops an import of `text` at each storage call in turn, and repeats it after a restart. */
async function repeatAfterEachStop(text) {
  const stores = [];
  for (let callNumber = 1, isStopped = true; isStopped; callNumber += 1) {
    const store = await startEmptyStore();
    const { plan } = await previewText(store, text);
    store.services.storage.stopAtCall(callNumber);
    applyImport(store, plan, { includesRoutine: true });
    const restartedStore = await restartStore(store);
    await importText(restartedStore, text);
    stores.push(await restartStore(restartedStore));
    isStopped = store.services.storage.isStopped();
  }
  expect(stores.length).toBeGreaterThan(8);
  return stores;
}

async function startWithUnreadableKey(key, data) {
  const storage = createFakeStorage();
  await seedStorage(storage, data);
  storage.failReads(key);
  return startStore({ storage });
}

test('50,000 imported sets survive a restart', async () => {
  const store = await startEmptyStore();
  await importText(store, exportCsv(generateDemoHistory({ now: DEFAULT_NOW, setCount: 50_000 })));

  const restartedStore = await restartStore(store);

  expect(countSets(restartedStore)).toBeGreaterThanOrEqual(50_000);
  expect(countSets(restartedStore)).toBe(countSets(store));
});

test('a CSV import stopped at any call completes, with its routine, when repeated', async () => {
  for (const store of await repeatAfterEachStop(PUSH_PULL_CSV)) {
    const { sessions, exercises, routineDays } = store.getState();
    expect(sessions.map(getLoggedSetCount)).toEqual([3, 3, 3, 3]);
    expect(exercises).toHaveLength(2);
    expect(routineDays.map(({ name }) => name)).toEqual(['Push', 'Pull']);
    expect(selectDueDay(store.getState()).name).toBe('Push');
  }
});

test('a restore stopped at any call completes, with its settings, when repeated', async () => {
  const data = buildData({
    settings: { checkInReminder: '07:30', lastExportedAt: '2027-01-10T09:00:00.000Z' },
    checkIns: [buildCheckIn()],
    sessions: [buildSession({ date: '2026-12-28' }), buildSession({ date: '2027-01-07' })],
  });

  for (const store of await repeatAfterEachStop(buildBackupText(data))) {
    expect(selectData(store.getState())).toEqual(data);
  }
});

test('a failed write is not reported as saved', async () => {
  const store = await startEmptyStore();
  store.services.storage.failWrites(/^sessions/);

  expect((await importText(store, PUSH_PULL_CSV)).isSaved).toBe(false);
});

test.each(['exercises', 'setLogs:2027-01'])(
  'an import is refused while %s is unreadable',
  async (key) => {
    const store = await startWithUnreadableKey(key, buildData({ sessions: [buildSession()] }));

    expect((await previewText(store, PUSH_PULL_CSV)).error.code).toBe('storageUnreadable');
  },
);

test('an unreadable month that the file does not touch refuses nothing', async () => {
  const data = buildData({ sessions: [buildSession({ date: '2026-03-02' })] });
  const store = await startWithUnreadableKey('setLogs:2026-03', data);

  expect((await importText(store, PUSH_PULL_CSV)).isSaved).toBe(true);
});

test('no routine is suggested while the stored one is unreadable', async () => {
  const store = await startWithUnreadableKey('routineDays', buildData());

  expect((await previewText(store, PUSH_PULL_CSV)).plan.suggestedRoutine).toEqual([]);
});

test('15,000 sets in one month are refused in the preview', async () => {
  const rows = Array(150).fill('2026-11-02,Squat,100,5,100');
  const text = ['Date,Exercise,Weight (kg),Reps,Sets', ...rows].join('\n');

  const { error } = await previewText(await startEmptyStore(), text);

  expect(error).toEqual({ code: 'monthTooLarge', params: { month: '2026-11' } });
});
