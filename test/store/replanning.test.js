import { reportPain } from '../../src/store/checkInActions';
import { updateExercise } from '../../src/store/exerciseActions';
import { finishSession } from '../../src/store/sessionActions';
import { answerJump, trainLight } from '../../src/store/sessionExerciseActions';
import { addSet, addWarmupSet, undoSet, updateRow } from '../../src/store/setActions';
import { isJumpPending } from '../../src/training/session/progress';
import { buildTwoExerciseData, parseRows } from '../support/builders';
import {
  getCard,
  getOpenRows,
  getRowAddress,
  logSet,
  saveRatings,
  startTraining,
} from '../support/sessionDriver';

const SHARP_SHOULDER = [{ zone: 'shoulder', kind: 'sharp' }];

function startJumpDay(rating = 4) {
  return startTraining({ data: buildTwoExerciseData({ benchSets: '60×12,12,12' }), rating });
}

describe('an accepted jump', () => {
  test('returns when the pain goes away', async () => {
    const store = await startJumpDay();
    answerJump(store, getCard(store).id, true);
    logSet(store);
    reportPain(store, SHARP_SHOULDER);

    reportPain(store, []);

    expect(getOpenRows(store)).toEqual(parseRows('62.5×8,8'));
  });

  test('is not stored as accepted when a red check-in withdrew it', async () => {
    const store = await startJumpDay();
    answerJump(store, getCard(store).id, true);
    saveRatings(store, 2);
    logSet(store);

    finishSession(store, 'right');

    expect(store.getState().sessions[0].exercises[0].jumpAccepted).toBe(false);
  });
});

describe('the jump offer', () => {
  test('does not appear after a working set when a red check-in is redone', async () => {
    const store = await startJumpDay(2);
    logSet(store);

    saveRatings(store, 4);

    expect(isJumpPending(getCard(store))).toBe(false);
  });

  test('returns when the set that passed over it is undone', async () => {
    const store = await startJumpDay();
    const address = logSet(store);

    undoSet(store, address);

    expect(isJumpPending(getCard(store))).toBe(true);
  });
});

describe('after a red check-in is redone as yellow, the performance', () => {
  test('is not reduced when only usual sets were logged', async () => {
    const store = await startTraining();
    logSet(store);
    saveRatings(store, 2);

    saveRatings(store, 3);

    expect(getCard(store).isReduced).toBe(false);
  });

  test('stays reduced when a lowered set was logged', async () => {
    const store = await startTraining({ rating: 2 });
    logSet(store);

    saveRatings(store, 3);

    expect(getCard(store).isReduced).toBe(true);
  });
});

test('an added set is lowered by Train light', async () => {
  const store = await startTraining();
  addSet(store, getCard(store).id);
  reportPain(store, SHARP_SHOULDER);

  trainLight(store, getCard(store).id);

  expect(getOpenRows(store)).toEqual(parseRows('30×12,12,12,12'));
});

test('a warm-up set does not follow the jump', async () => {
  const store = await startJumpDay();
  addWarmupSet(store, getCard(store).id);

  answerJump(store, getCard(store).id, true);

  expect(getOpenRows(store)).toEqual(parseRows('30×12 62.5×8,8,8'));
});

test('a unit change converts the weight that the lifter typed', async () => {
  const store = await startTraining();
  updateRow(store, getRowAddress(store), { weight: 50 });

  updateExercise(store, 'bench', { unit: 'lb', increment: 5 });

  expect(getOpenRows(store)).toEqual(parseRows('110×10,9,8'));
});
