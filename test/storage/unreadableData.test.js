import { seedStorage } from '../../dev/seedStorage';
import { selectData, selectExercisesById } from '../../src/store/selectors';
import { finishSession, startSession } from '../../src/store/sessionActions';
import { updateSettings } from '../../src/store/settingsActions';
import { retryStorage } from '../../src/store/storageActions';
import { getLoggedSetCount } from '../../src/training/session/progress';
import { DAY_MS } from '../../src/utils/time';
import { buildTwoExerciseData } from '../support/builders';
import { createFakeStorage } from '../support/createFakeStorage';
import { logSet, saveRatings, startTraining } from '../support/sessionDriver';
import { flushPromises, restartStore, startStore } from '../support/startStore';

/** Holds one session of six sets in January 2027. */
async function createSeededStorage() {
  const storage = createFakeStorage();
  await seedStorage(storage, buildTwoExerciseData());
  return storage;
}

async function trainOneSet(store) {
  saveRatings(store, 3);
  startSession(store);
  logSet(store, { weight: 70 });
  finishSession(store, 'right');
  await flushPromises();
}

function listSetCounts(store) {
  return store.getState().sessions.map(getLoggedSetCount);
}

describe('a corrupt document', () => {
  test.each([
    '{"formatVersion":1,"records":[{"id',
    '',
    'null',
    '{"formatVersion":1,"records":[7]}',
  ])('with the text %j reads as empty and is reported', async (text) => {
    const storage = await createSeededStorage();
    storage.entries.set('routineDays', text);

    const { routineDays, storageStatus } = (await startStore({ storage })).getState();

    expect(routineDays).toEqual([]);
    expect(storageStatus.corruptKeys).toEqual(['routineDays']);
  });

  test('is copied aside, and writing goes on', async () => {
    const storage = await createSeededStorage();
    storage.entries.set('setLogs:2027-01', 'damaged');
    const store = await startStore({ storage });
    const copyKey = `corrupt:setLogs:2027-01:${store.services.clock.now()}`;

    await trainOneSet(store);

    expect(storage.entries.get(copyKey)).toBe('damaged');
    expect(listSetCounts(await restartStore(store))).toEqual([1, 0]);
  });

  test('is not overwritten while its copy fails', async () => {
    const storage = await createSeededStorage();
    storage.entries.set('setLogs:2027-01', 'damaged');
    storage.failWrites(/^corrupt:/);

    await trainOneSet(await startStore({ storage }));

    expect(storage.entries.get('setLogs:2027-01')).toBe('damaged');
  });

  test('of sessions does not cost the sets of that month', async () => {
    const storage = await createSeededStorage();
    storage.entries.set('sessions:2027-01', 'damaged');

    await trainOneSet(await startStore({ storage }));

    expect(JSON.parse(storage.entries.get('setLogs:2027-01')).records).toHaveLength(7);
  });

  test('of exercises leaves a placeholder for each one in use', async () => {
    const storage = await createSeededStorage();
    storage.entries.set('exercises', 'damaged');

    const state = (await startStore({ storage })).getState();

    expect(selectExercisesById(state).get('row').name).toBe('Recovered exercise 2');
  });
});

describe.each(['sessions:2027-01', 'sessionExercises:2027-01', 'setLogs:2027-01', 'exercises'])(
  'when reading %s throws',
  (key) => {
    async function trainWithFailingRead() {
      const storage = await createSeededStorage();
      const storedText = storage.entries.get(key);
      storage.failReads(key);
      const store = await startStore({ storage });
      await trainOneSet(store);
      return { store, storage, storedText };
    }

    test('the key is reported and not written', async () => {
      const { store, storage, storedText } = await trainWithFailingRead();

      expect(store.getState().storageStatus.unreadableKeys).toEqual([key]);
      expect(storage.entries.get(key)).toBe(storedText);
    });

    test('a successful retry keeps both the old and the new records', async () => {
      const { store, storage } = await trainWithFailingRead();

      storage.clearFailures();
      await retryStorage(store);

      const restartedStore = await restartStore(store);
      expect(listSetCounts(restartedStore)).toEqual([1, 6]);
      expect(restartedStore.getState().exercises).toEqual(buildTwoExerciseData().exercises);
    });
  },
);

test('a failed key listing blocks every write until a retry reads the data', async () => {
  const storage = await createSeededStorage();
  const getAllKeys = jest
    .fn(storage.getAllKeys)
    .mockRejectedValueOnce(new Error('Database locked'));
  const store = await startStore({ storage: { ...storage, getAllKeys } });
  updateSettings(store, { disclaimerAccepted: true });
  await flushPromises();

  await retryStorage(store);

  expect(selectData((await restartStore(store)).getState())).toEqual(buildTwoExerciseData());
});

test('data with a newer format version is not written at all', async () => {
  const storage = await createSeededStorage();
  storage.entries.set('checkIns:2026-12', '{"formatVersion":2,"rows":{}}');
  const entriesBefore = new Map(storage.entries);
  const store = await startStore({ storage });

  await trainOneSet(store);

  expect(store.getState().storageStatus.hasNewerFormat).toBe(true);
  expect(storage.entries).toEqual(entriesBefore);
});

test.each(['sessionExercises:2027-01', 'setLogs:2027-01'])(
  'an unfinished session keeps its set when %s is unreadable at the next launch',
  async (key) => {
    const firstStore = await startTraining();
    logSet(firstStore);
    await flushPromises();
    const { storage, clock } = firstStore.services;
    storage.failReads(key);
    const store = await startStore({ storage, now: clock.now() + DAY_MS });

    storage.clearFailures();
    await retryStorage(store);

    expect(listSetCounts(await restartStore(store))).toEqual([1, 6]);
  },
);
