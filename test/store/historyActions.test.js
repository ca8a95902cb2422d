import {
  addPastSet,
  changeSessionFeel,
  correctPastSet,
  deletePastSet,
  restorePastSet,
} from '../../src/store/historyActions';
import { selectPastSessions } from '../../src/store/historySelectors';
import { selectHistory } from '../../src/store/selectors';
import { deleteSession } from '../../src/store/sessionActions';
import { selectTodayPlan } from '../../src/store/todaySelectors';
import { getExerciseProgress } from '../../src/training/exerciseProgress';
import { buildData, buildExercise, buildSession, parseRows } from '../support/builders';
import { getOpenRows, startTraining } from '../support/sessionDriver';
import { restartStore, startStore } from '../support/startStore';

const SESSION_ID = 'session-2027-01-07';
const ADDRESS = { sessionId: SESSION_ID, sessionExerciseId: `${SESSION_ID}-exercise-0` };
const NEW_SET = { weight: 60, reps: 7, unit: 'kg', kind: 'working' };

function startWithSession(options) {
  return startStore({ data: buildData({ sessions: [buildSession(options)] }) });
}

const getLoggedExercise = (store) => selectPastSessions(store.getState())[0].exercises[0];
const getSets = (store) => getLoggedExercise(store).sets;
const getPlan = (store) => selectTodayPlan(store.getState())[0].plan;
const getProgress = (store) =>
  getExerciseProgress(selectHistory(store.getState()), buildExercise());

function correctSetAt(store, index, changes) {
  const set = getSets(store)[index];
  correctPastSet(store, ADDRESS, set.id, { ...set, ...changes });
}

function deleteSetAt(store, index) {
  const set = getSets(store)[index];
  deletePastSet(store, ADDRESS, set.id);
  return set;
}

describe('correcting 600 kg to 60 kg', () => {
  let store;

  beforeEach(async () => {
    const sessions = [
      buildSession({ date: '2027-01-04', sets: '62.5×6,6,6' }),
      buildSession({ sets: '600×10 60×9,8' }),
    ];
    store = await startStore({ data: buildData({ sessions }) });
    expect(getProgress(store).recordPoint.topSet.weight).toBe(600);
    correctSetAt(store, 0, { weight: 60 });
  });

  test('fixes the graph', () => {
    expect(getProgress(store).points.map(({ topSet }) => topSet.weight)).toEqual([62.5, 60]);
  });

  test('returns the record to 62.5 kg', () => {
    expect(getProgress(store).recordPoint.topSet.weight).toBe(62.5);
  });

  test('fixes the next plan', () => {
    expect(getPlan(store).rows).toEqual(parseRows('60×10,9,8'));
  });

  test('lasts after a restart', async () => {
    expect(getSets(await restartStore(store))[0].weight).toBe(60);
  });
});

describe('correctPastSet', () => {
  test('withdraws the jump when 12,12,12 becomes 12,12,9', async () => {
    const store = await startWithSession({ sets: '60×12,12,12' });
    expect(getPlan(store).jumpRows).toEqual(parseRows('62.5×8,8,8'));

    correctSetAt(store, 2, { reps: 9 });

    expect(getPlan(store).jumpRows).toBeNull();
  });

  test('replans the active session', async () => {
    const store = await startTraining();

    correctSetAt(store, 0, { reps: 11 });

    expect(getOpenRows(store)).toEqual(parseRows('60×11,9,8'));
  });

  test('keeps the pounds of a set whose exercise is now in kilograms', async () => {
    const store = await startWithSession({ exercises: [{ sets: '135×8', unit: 'lb' }] });

    correctSetAt(store, 0, { weight: 145, unit: 'kg' });

    expect(getSets(store)[0]).toMatchObject({ weight: 145, unit: 'lb' });
  });

  test('counts the extra set once the first set becomes a warm-up', async () => {
    const extraSet = { weight: 60, reps: 8, isExtra: true };
    const store = await startWithSession({ sets: [...parseRows('40×10 60×10,9'), extraSet] });

    correctSetAt(store, 0, { kind: 'warmup' });

    expect(getPlan(store).rows).toEqual(parseRows('60×10,9,8'));
  });

  test.each([{ weight: 1001 }, { weight: null }, { reps: 0 }])('ignores %j', async (changes) => {
    const store = await startWithSession({ sets: '60×10' });

    correctSetAt(store, 0, changes);

    expect(getSets(store)[0]).toMatchObject({ weight: 60, reps: 10 });
  });
});

describe('addPastSet', () => {
  test('appends a set without a confirmation time', async () => {
    const store = await startWithSession({ sets: '60×10,9' });

    addPastSet(store, ADDRESS, NEW_SET);

    expect(getSets(store)[2]).toMatchObject({ ...NEW_SET, index: 2, confirmedAt: null });
  });

  test('puts a warm-up before the working sets', async () => {
    const store = await startWithSession({ sets: '60×10' });

    addPastSet(store, ADDRESS, { ...NEW_SET, kind: 'warmup' });

    expect(getSets(store)).toMatchObject([
      { index: 0, kind: 'warmup' },
      { index: 1, kind: 'working' },
    ]);
  });

  test.each([
    ['a third working set of three', { sets: '60×10,9' }, 'working', undefined],
    ['a fourth working set of three', { sets: '60×10,9,8' }, 'working', true],
    ['a drop set', { sets: '60×10,9,8' }, 'drop', undefined],
    ['a set of an import', { sets: '60×10,9,8', source: 'import' }, 'working', undefined],
  ])('derives isExtra for %s', async (_name, options, kind, expectedValue) => {
    const store = await startWithSession(options);

    addPastSet(store, ADDRESS, { ...NEW_SET, kind });

    expect(getSets(store).at(-1).isExtra).toBe(expectedValue);
  });

  test('marks a skipped exercise as done', async () => {
    const store = await startWithSession({ exercises: [{ sets: [], status: 'skipped' }, {}] });

    addPastSet(store, ADDRESS, NEW_SET);

    expect(getLoggedExercise(store).status).toBe('done');
  });
});

describe('deletePastSet', () => {
  test('keeps the indexes contiguous', async () => {
    const store = await startWithSession({ sets: '60×10,9,8' });

    deleteSetAt(store, 1);

    expect(getSets(store)).toMatchObject([
      { index: 0, reps: 10 },
      { index: 1, reps: 8 },
    ]);
  });

  test('marks an exercise that has no set left as skipped', async () => {
    const store = await startWithSession({ exercises: [{ sets: '60×10' }, {}] });

    deleteSetAt(store, 0);

    expect(getLoggedExercise(store)).toMatchObject({ status: 'skipped', startedAt: null });
  });

  test('deletes the session with its last set', async () => {
    const store = await startWithSession({ sets: '60×10' });

    deleteSetAt(store, 0);

    expect(store.getState().sessions).toEqual([]);
  });
});

describe('restorePastSet', () => {
  test('reverses the deletion of a middle set', async () => {
    const store = await startWithSession({ sets: '60×10,9,8' });
    const original = getLoggedExercise(store);

    restorePastSet(store, ADDRESS, deleteSetAt(store, 1));

    expect(getLoggedExercise(store)).toEqual(original);
  });

  test('does nothing once the session is deleted', async () => {
    const store = await startWithSession({ sets: '60×10,9' });
    const set = deleteSetAt(store, 1);
    deleteSession(store, SESSION_ID);

    restorePastSet(store, ADDRESS, set);

    expect(store.getState().sessions).toEqual([]);
  });
});

test('changing the feel to very heavy withholds the jump', async () => {
  const store = await startWithSession({ sets: '60×12,12,12' });

  changeSessionFeel(store, SESSION_ID, 'veryHeavy');

  expect(getPlan(store).reason.code).toBe('jumpWithheld');
});
