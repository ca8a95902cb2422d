import { finishSession } from '../../src/store/sessionActions';
import { answerJump } from '../../src/store/sessionExerciseActions';
import {
  addSet,
  addWarmupSet,
  confirmSet,
  editSet,
  removeSet,
  undoSet,
  updateRow,
} from '../../src/store/setActions';
import { selectTodayPlan } from '../../src/store/todaySelectors';
import { buildData, buildTwoExerciseData, parseRows } from '../support/builders';
import {
  getActiveSession,
  getCard,
  getOpenRows,
  getRowAddress,
  logSet,
  logSets,
  startTraining,
} from '../support/sessionDriver';

function startAfter(benchSets) {
  return startTraining({ data: buildTwoExerciseData({ benchSets }) });
}

function finishAndPlanBench(store) {
  finishSession(store, 'right');
  return selectTodayPlan(store.getState())[0].plan;
}

test('confirming a row twice logs one set', async () => {
  const store = await startTraining();

  confirmSet(store, logSet(store));

  expect(getCard(store).sets).toMatchObject([{ weight: 60, reps: 10, unit: 'kg', index: 0 }]);
});

test('a row without a weight is not logged', async () => {
  const store = await startTraining({ data: buildData() });

  expect(confirmSet(store, getRowAddress(store))).toBe(false);
  expect(getCard(store).sets).toEqual([]);
});

test('a weight typed once fills the later empty rows', async () => {
  const store = await startTraining({ data: buildData() });

  logSet(store, { weight: 40 });

  expect(getOpenRows(store)).toEqual(parseRows('40×8,8'));
});

test('a changed weight carries only to the later rows that had the old one', async () => {
  const store = await startAfter('60×10,9 50×12');

  updateRow(store, getRowAddress(store), { weight: 65 });

  expect(getOpenRows(store)).toEqual(parseRows('65×10,9 50×12'));
});

test('the last set of an exercise advances to the next one', async () => {
  const store = await startTraining();

  logSets(store, 3);

  expect(getCard(store).exerciseId).toBe('row');
});

test('undo reopens the row and returns to its exercise', async () => {
  const store = await startTraining();
  logSets(store, 2);

  undoSet(store, logSet(store, { reps: 7 }));

  expect(getOpenRows(store)).toEqual(parseRows('60×7'));
});

test('editing a confirmed set leaves the other sets and rows untouched', async () => {
  const store = await startTraining();
  const address = logSet(store);
  logSet(store);

  editSet(store, address, { weight: 55, reps: 11 });

  expect(getCard(store).sets).toMatchObject(parseRows('55×11 60×9'));
  expect(getOpenRows(store)).toEqual(parseRows('60×8'));
});

test('a warm-up set comes first at half the weight', async () => {
  const store = await startTraining();

  addWarmupSet(store, getCard(store).id);

  expect(getOpenRows(store)).toEqual(parseRows('30×10 60×10,9,8'));
});

test('a warm-up set leaves the baseline unchanged', async () => {
  const store = await startTraining();
  addWarmupSet(store, getCard(store).id);

  logSets(store, 4);

  expect(finishAndPlanBench(store).rows).toEqual(parseRows('60×10,9,8'));
});

test('an added set does not count against the jump', async () => {
  const store = await startAfter('60×12,12,11');
  addSet(store, getCard(store).id);
  logSets(store, 2);
  logSet(store, { reps: 12 });

  logSet(store, { weight: 70, reps: 4 });

  expect(finishAndPlanBench(store).jumpRows).toEqual(parseRows('62.5×8,8,8'));
});

test('removing the hard last set earns no jump', async () => {
  const store = await startAfter('60×12,12,9');
  logSets(store, 2);

  removeSet(store, getRowAddress(store));

  expect(finishAndPlanBench(store).jumpRows).toBeNull();
});

describe('the jump', () => {
  test('pre-fills the new weight at repMin when confirmed', async () => {
    const store = await startAfter('60×12,12,12');

    answerJump(store, getCard(store).id, true);

    expect(getOpenRows(store)).toEqual(parseRows('62.5×8,8,8'));
  });

  test('can be taken back before the first set', async () => {
    const store = await startAfter('60×12,12,12');
    answerJump(store, getCard(store).id, true);

    answerJump(store, getCard(store).id, false);

    expect(getOpenRows(store)).toEqual(parseRows('60×12,12,12'));
  });

  test('counts as kept when a row is confirmed without an answer', async () => {
    const store = await startAfter('60×12,12,12');

    logSet(store);

    expect(getCard(store)).toMatchObject({ jumpAccepted: false, reason: { code: 'jumpKept' } });
  });

  test('stays open during a warm-up set', async () => {
    const store = await startAfter('60×12,12,12');
    addWarmupSet(store, getCard(store).id);
    logSet(store);

    answerJump(store, getActiveSession(store).currentSessionExerciseId, true);

    expect(getOpenRows(store)).toEqual(parseRows('62.5×8,8,8'));
  });
});
