import { finishSession } from '../../src/store/sessionActions';
import {
  addExerciseForToday,
  resumeExercise,
  showExercise,
  skipExercise,
  swapExercise,
} from '../../src/store/sessionExerciseActions';
import { confirmSet } from '../../src/store/setActions';
import { selectTodayPlan } from '../../src/store/todaySelectors';
import {
  buildDay,
  buildItem,
  buildSession,
  buildTwoExerciseData,
  parseRows,
} from '../support/builders';
import {
  finishAndListExercises,
  getActiveSession,
  getCard,
  getOpenRows,
  getRowAddress,
  logSet,
  logSets,
  startTraining,
} from '../support/sessionDriver';

function listExerciseIds(store) {
  return getActiveSession(store).exercises.map(({ exerciseId }) => exerciseId);
}

describe('a swap', () => {
  test("takes the item's sets and range with the substitute's own history", async () => {
    const data = buildTwoExerciseData();
    const exercises = [{ exerciseId: 'dumbbell', routineItemId: null, sets: '24×9,9,8' }];
    data.sessions.push(buildSession({ date: '2026-12-20', exercises }));
    const store = await startTraining({ data });

    swapExercise(store, getCard(store).id, 'dumbbell');

    expect(getCard(store)).toMatchObject({ substitutedFromId: 'bench', item: { restSec: 60 } });
    expect(getOpenRows(store)).toEqual(parseRows('24×9,9,8'));
  });

  test("does not pass the item's starting weight to the substitute", async () => {
    const data = buildTwoExerciseData({ sessions: [] });
    data.routineDays[0].items[0].startWeight = 100;
    const store = await startTraining({ data });

    swapExercise(store, getCard(store).id, 'dumbbell');

    expect(getOpenRows(store)[0].weight).toBeNull();
  });

  test('leaves confirmed sets under the original, which is reduced', async () => {
    const store = await startTraining();
    logSet(store);

    swapExercise(store, getCard(store).id, 'dumbbell');
    logSet(store, { weight: 24 });

    expect(finishAndListExercises(store)).toMatchObject([
      { exerciseId: 'bench', isReduced: true, sets: parseRows('60×10') },
      { exerciseId: 'dumbbell', isReduced: false, sets: parseRows('24×8') },
      { exerciseId: 'row', status: 'skipped', sets: [] },
    ]);
  });

  test('back to the original continues after its confirmed sets', async () => {
    const store = await startTraining();
    logSet(store);
    swapExercise(store, getCard(store).id, 'dumbbell');

    swapExercise(store, getCard(store).id, 'bench');

    expect(getActiveSession(store).exercises).toHaveLength(2);
    expect(getOpenRows(store)).toEqual(parseRows('60×9,8'));
  });
});

test('a skipped exercise can be taken up again', async () => {
  const store = await startTraining();
  const benchId = getCard(store).id;
  skipExercise(store, benchId);

  showExercise(store, benchId);
  resumeExercise(store, benchId);

  expect(confirmSet(store, getRowAddress(store))).toBe(true);
});

test('swapping an exercise for itself keeps its sets', async () => {
  const store = await startTraining();
  logSet(store);

  swapExercise(store, getCard(store).id, 'bench');

  expect(getCard(store)).toMatchObject({ exerciseId: 'bench', sets: parseRows('60×10') });
});

test('a substitute that is cut short by a swap back is reduced', async () => {
  const store = await startTraining();
  swapExercise(store, getCard(store).id, 'dumbbell');
  logSet(store, { weight: 24 });
  swapExercise(store, getCard(store).id, 'bench');

  const [substitute] = finishAndListExercises(store);

  expect(substitute).toMatchObject({ exerciseId: 'dumbbell', isReduced: true });
});

describe('taking up a swapped exercise', () => {
  async function startAfterSwap() {
    const store = await startTraining();
    const benchId = getCard(store).id;
    logSet(store);
    swapExercise(store, benchId, 'dumbbell');
    return { store, benchId };
  }

  test('removes a substitute without sets', async () => {
    const { store, benchId } = await startAfterSwap();

    resumeExercise(store, benchId);

    expect(listExerciseIds(store)).toEqual(['bench', 'row']);
  });

  test('keeps a completed substitute as done', async () => {
    const { store, benchId } = await startAfterSwap();
    logSet(store, { weight: 24 });
    logSets(store, 2);

    resumeExercise(store, benchId);

    expect(getActiveSession(store).exercises).toMatchObject([
      { exerciseId: 'bench', status: 'planned' },
      { exerciseId: 'dumbbell', status: 'planned' },
      { exerciseId: 'row' },
    ]);
  });
});

describe('an exercise added for today', () => {
  test('leaves the routine unchanged', async () => {
    const store = await startTraining();

    addExerciseForToday(store, 'dumbbell');

    expect(getCard(store)).toMatchObject({ exerciseId: 'dumbbell', routineItemId: null });
    expect(store.getState().routineDays[0].items).toHaveLength(2);
  });

  test('moves the baseline of its item on another day', async () => {
    const routineDays = [
      buildDay(),
      buildDay({ id: 'day-b', name: 'Upper B', items: [buildItem({ exerciseId: 'row' })] }),
    ];
    const data = buildTwoExerciseData({ routineDays });
    data.sessions[0].routineDayId = 'day-b';
    const store = await startTraining({ data, rating: 4 });
    addExerciseForToday(store, 'row');
    logSets(store, 3);

    finishSession(store, 'right');

    expect(selectTodayPlan(store.getState())[0].plan.lastRows).toEqual(parseRows('50×11,11,11'));
  });

  test('belongs to no item when the session already has it', async () => {
    const store = await startTraining();

    addExerciseForToday(store, 'bench');

    expect(getCard(store).routineItemId).toBeNull();
  });
});
