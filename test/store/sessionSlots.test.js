import { finishSession } from '../../src/store/sessionActions';
import {
  addExerciseForToday,
  resumeExercise,
  swapExercise,
} from '../../src/store/sessionExerciseActions';
import { selectTodayPlan } from '../../src/store/todaySelectors';
import { buildDay, buildItem, buildTwoExerciseData, parseRows } from '../support/builders';
import {
  getActiveSession,
  getCard,
  logSet,
  logSets,
  startTraining,
} from '../support/sessionDriver';

function listExerciseIds(store) {
  return getActiveSession(store).exercises.map(({ exerciseId }) => exerciseId);
}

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

  finishSession(store, 'right');

  const [substitute] = store.getState().sessions[0].exercises;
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
