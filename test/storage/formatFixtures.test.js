// The fixtures are what format version 1 wrote. Every later version must open them unchanged.

import { selectData } from '../../src/store/selectors';
import backupFile from '../fixtures/backupFormat1.json';
import storedDocuments from '../fixtures/storageFormat1.json';
import { createFakeStorage } from '../support/createFakeStorage';
import { restoreText } from '../support/restoreText';
import { getActiveSession, getOpenRows, logSet } from '../support/sessionDriver';
import { startStore } from '../support/startStore';

const now = Date.parse(backupFile.exportedAt);

function openStorageFixture() {
  const entries = Object.entries(storedDocuments).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return startStore({ storage: createFakeStorage(new Map(entries)), now });
}

async function openBackupFixture() {
  const store = await startStore({ data: {}, now });
  await restoreText(store, JSON.stringify(backupFile));
  return store;
}

describe.each([
  ['storage snapshot', openStorageFixture],
  ['backup', openBackupFixture],
])('the format 1 %s', (_name, openFixture) => {
  test('opens with all its records', async () => {
    const state = (await openFixture()).getState();

    expect(state.settings.gymReminder).toEqual({ time: '18:00', weekdays: [0, 3] });
    expect([state.exercises, state.routineDays, state.checkIns].map((r) => r.length)).toEqual([
      4, 1, 3,
    ]);
    expect(state.sessions.map((session) => `${session.source} ${session.state}`)).toEqual([
      'app active',
      'app abandoned',
      'app finished',
      'import finished',
    ]);
  });

  test('resumes its active session at the second set', async () => {
    const store = await openFixture();
    expect(getOpenRows(store)[0]).toEqual({ weight: 60, reps: 12 });

    logSet(store);

    expect(getActiveSession(store).exercises[0].sets).toHaveLength(2);
  });
});

test('both fixtures hold the same data', async () => {
  const stores = [await openStorageFixture(), await openBackupFixture()];

  expect(selectData(stores[0].getState())).toEqual(selectData(stores[1].getState()));
});
