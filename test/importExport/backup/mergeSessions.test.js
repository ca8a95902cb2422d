import { exportCsv } from '../../../src/importExport/exportCsv';
import { importCsv } from '../../../src/importExport/importCsv';
import { deletePastSet } from '../../../src/store/historyActions';
import { selectData } from '../../../src/store/selectors';
import { finishSession } from '../../../src/store/sessionActions';
import { undoSet } from '../../../src/store/setActions';
import { HOUR_MS } from '../../../src/utils/time';
import { buildData, buildSession, buildTwoExerciseData } from '../../support/builders';
import { buildFullData, startFullStore } from '../../support/buildFullData';
import { logSet, startTraining } from '../../support/sessionDriver';
import { flushPromises, restartStore, startStore } from '../../support/startStore';
import { buildEmptyData, restoreInto } from './backupSupport';

const getData = (store) => selectData(store.getState());
const getStates = ({ sessions }) => sessions.map(({ state }) => state);

async function corruptDocument(store, key) {
  await flushPromises();
  store.services.storage.entries.set(key, '{');
  return restartStore(store);
}

test('sessions are sorted newest first', () => {
  const buildHistory = (...dates) =>
    buildData({ sessions: dates.map((date) => buildSession({ date })) });

  const { data } = restoreInto(
    buildHistory('2027-01-05'),
    buildHistory('2027-01-02', '2027-01-08'),
  );

  expect(data.sessions.map(({ date }) => date)).toEqual(['2027-01-08', '2027-01-05', '2027-01-02']);
});

test('a set that was undone after the export does not come back', async () => {
  const store = await startTraining();
  const address = logSet(store);
  const fileData = getData(store);
  undoSet(store, address);

  expect(restoreInto(getData(store), fileData).hasChanges).toBe(false);
});

test.each(['app', 'import'])(
  "an exercise's last set, once deleted, stays deleted (%s)",
  async (source) => {
    const session = buildSession({ source, exercises: [{ sets: '60×8' }, { exerciseId: 'row' }] });
    const fileData = buildTwoExerciseData({ sessions: [session] });
    const store = await startStore({ data: fileData });
    const [{ id: sessionExerciseId, sets }] = session.exercises;
    deletePastSet(store, { sessionId: session.id, sessionExerciseId }, sets[0].id);

    expect(restoreInto(getData(store), fileData).hasChanges).toBe(false);
  },
);

describe('an active session in the file', () => {
  test('stays active in an app without one', async () => {
    const { data } = restoreInto(buildEmptyData(), await buildFullData());

    expect(getStates(data)).toEqual(['active', 'finished', 'finished']);
  });

  test('comes in as abandoned, with its set, beside a stored active one', async () => {
    const fileData = await buildFullData();

    const { data } = restoreInto(await buildFullData(), fileData);

    expect(getStates(data)).toEqual(['active', 'abandoned', 'finished', 'finished']);
    expect(data.sessions[1].exercises[0].sets).toEqual(fileData.sessions[0].exercises[0].sets);
  });

  test('is left out beside a stored active one when it has no sets', async () => {
    const fileData = getData(await startTraining());

    expect(restoreInto(await buildFullData(), fileData).added.sessionCount).toBe(0);
  });

  test('comes in as abandoned 13 hours after its start', async () => {
    const fileData = await buildFullData();
    const now = Date.parse(fileData.sessions[0].startedAt) + 13 * HOUR_MS;

    expect(getStates(restoreInto(buildEmptyData(), fileData, now).data)[0]).toBe('abandoned');
  });
});

describe.each([
  'exercises',
  'routineDays',
  'checkIns:2027-01',
  'sessions:2027-01',
  'sessionExercises:2027-01',
  'sessionExercises:2026-12',
  'setLogs:2027-01',
  'setLogs:2026-12',
])('after document %s was corrupt', (key) => {
  test('an earlier backup brings every record back', async () => {
    const store = await startFullStore();
    const { settings, ...records } = getData(store);

    const damagedData = getData(await corruptDocument(store, key));
    const { data, hasChanges } = restoreInto(damagedData, { settings, ...records });

    expect(hasChanges).toBe(true);
    expect(data).toEqual({ settings, ...records });
  });

  test('a new export is still valid', async () => {
    const damagedData = getData(await corruptDocument(await startFullStore(), key));

    expect(restoreInto(buildEmptyData(), damagedData).data.sessions).toEqual(damagedData.sessions);
  });
});

test('a finished session gets closed exercises from a backup made while it was active', async () => {
  const store = await startFullStore();
  const fileData = getData(store);
  finishSession(store, 'easy');
  const [finishedSession] = getData(store).sessions;

  const damagedData = getData(await corruptDocument(store, 'sessionExercises:2027-01'));

  expect(restoreInto(damagedData, fileData).data.sessions[0]).toEqual(finishedSession);
});

describe('a history and its copy through a CSV', () => {
  const original = buildData({ sessions: [buildSession({ date: '2027-01-05' })] });
  const { preview } = importCsv({ text: exportCsv(original), now: Date.parse('2027-01-10') });
  const copy = { ...buildEmptyData(), exercises: preview.newExercises, sessions: preview.sessions };

  test('the backup of the original adds no session to the copy', () => {
    expect(restoreInto(copy, original).data.sessions).toEqual(copy.sessions);
  });

  test('the backup of the copy adds no session to the original', () => {
    expect(restoreInto(original, copy).data.sessions).toEqual(original.sessions);
  });
});
