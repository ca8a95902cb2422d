import { deleteExercise, mergeExercises, updateExercise } from '../../src/store/exerciseActions';
import { selectExercisesById } from '../../src/store/selectors';
import { updateSettings } from '../../src/store/settingsActions';
import { selectTodayPlan } from '../../src/store/todaySelectors';
import {
  buildData,
  buildDay,
  buildExercise,
  buildItem,
  buildSession,
  buildTwoExerciseData,
} from '../support/builders';
import { getCard, getOpenRows, logSet, startTraining } from '../support/sessionDriver';
import { restartStore, startStore } from '../support/startStore';

function startLibrary(overrides) {
  return startStore({ data: buildTwoExerciseData(overrides) });
}

function getExercise(store, id = 'bench') {
  return selectExercisesById(store.getState()).get(id);
}

function getFirstPlan(store) {
  return selectTodayPlan(store.getState())[0].plan;
}

describe('updateExercise', () => {
  test('renaming keeps the earned jump to 62.5 kg', async () => {
    const store = await startLibrary({ benchSets: '60×12,12,12' });

    updateExercise(store, 'bench', { name: 'Flat Bench' });

    expect(getFirstPlan(store).jumpRows[0].weight).toBe(62.5);
  });

  test('a new unit rewrites no log', async () => {
    const store = await startLibrary();
    const { sessions } = store.getState();

    updateExercise(store, 'bench', { unit: 'lb' });

    expect(store.getState().sessions).toBe(sessions);
  });

  test('a new unit converts a starting weight of 100 kg to 220 lb', async () => {
    const store = await startLibrary({
      routineDays: [buildDay({ items: [buildItem({ startWeight: 100 })] })],
    });

    updateExercise(store, 'bench', { unit: 'lb' });

    expect(store.getState().routineDays[0].items[0].startWeight).toBe(220);
  });

  test.each([
    [2.5, { unit: 'lb' }, 5],
    [2.5, { equipment: 'dumbbell' }, 2],
    [1.25, { equipment: 'dumbbell' }, 1.25],
    [1.25, { unit: 'lb' }, 5],
    [2.5, { unit: 'lb', increment: 2.5 }, 2.5],
    [1.25, { note: 'Seat 3' }, 1.25],
  ])('an increment of %d after %j is %d', async (increment, changes, expectedIncrement) => {
    const store = await startStore({
      data: buildData({ exercises: [buildExercise({ increment })] }),
    });

    updateExercise(store, 'bench', changes);

    expect(getExercise(store).increment).toBe(expectedIncrement);
  });

  test.each([
    ['history', { benchSets: '100×8,8,8' }],
    [
      'a starting weight',
      { sessions: [], routineDays: [buildDay({ items: [buildItem({ startWeight: 100 })] })] },
    ],
  ])(
    'a new unit re-plans 100 kg from %s as 220 lb in the active session',
    async (_source, overrides) => {
      const store = await startTraining({ data: buildTwoExerciseData(overrides) });

      updateExercise(store, 'bench', { unit: 'lb' });

      expect(getOpenRows(store)[0]).toEqual({ weight: 220, reps: 8 });
    },
  );

  describe('on an exercise that needs review', () => {
    const exercises = [
      buildExercise({ primaryMuscle: null, clearedZones: ['knee'], isPlaceholder: true }),
    ];

    test('a muscle and zones end the review', async () => {
      const store = await startStore({ data: buildData({ exercises }) });

      updateExercise(store, 'bench', { primaryMuscle: 'chest', loadZones: ['shoulder'] });

      expect(getExercise(store)).toEqual(buildExercise({ loadZones: ['shoulder'] }));
    });

    test('a note keeps the review open', async () => {
      const store = await startStore({ data: buildData({ exercises }) });

      updateExercise(store, 'bench', { note: 'Seat 3' });

      expect(getExercise(store)).toMatchObject({ needsReview: true, clearedZones: ['knee'] });
    });
  });
});

test('a new default unit rewrites no log and no exercise', async () => {
  const store = await startLibrary();
  const { sessions, exercises } = store.getState();

  updateSettings(store, { defaultUnit: 'lb' });

  expect((await restartStore(store)).getState()).toMatchObject({ sessions, exercises });
});

describe('deleteExercise', () => {
  test('archives an exercise with history and leaves History whole', async () => {
    const store = await startLibrary();
    const { sessions } = store.getState();

    deleteExercise(store, 'bench');

    const restartedStore = await restartStore(store);
    expect(restartedStore.getState().sessions).toEqual(sessions);
    expect(getExercise(restartedStore)).toMatchObject({ name: 'Bench Press', archived: true });
  });

  test('removes the exercise from the routine', async () => {
    const store = await startLibrary();

    deleteExercise(store, 'bench');

    expect(store.getState().routineDays[0].items).toMatchObject([{ exerciseId: 'row', order: 0 }]);
  });

  test('removes an exercise that no session refers to', async () => {
    const store = await startLibrary();

    deleteExercise(store, 'dumbbell');

    expect(getExercise(store, 'dumbbell')).toBeUndefined();
  });

  test('archives an exercise that was only swapped out', async () => {
    const sessions = [
      buildSession({ exercises: [{ exerciseId: 'dumbbell', substitutedFromId: 'bench' }] }),
    ];
    const store = await startLibrary({ sessions });

    deleteExercise(store, 'bench');

    expect(getExercise(store).archived).toBe(true);
  });

  test('archives an exercise that is only in the active session', async () => {
    const store = await startTraining({ data: buildTwoExerciseData({ sessions: [] }) });

    deleteExercise(store, 'bench');

    expect(getExercise(store).archived).toBe(true);
  });
});

describe('mergeExercises', () => {
  const ids = { sourceId: 'bench', targetId: 'dumbbell' };

  test('the target takes over the routine item and its 60 kg, also after a restart', async () => {
    const store = await startLibrary();

    mergeExercises(store, ids);

    const [{ exercise, plan }] = selectTodayPlan((await restartStore(store)).getState());
    expect([exercise.id, plan.rows[0].weight]).toEqual(['dumbbell', 60]);
  });

  test('a swap between the two exercises is no longer a substitution', async () => {
    const sessions = [
      buildSession({ exercises: [{ exerciseId: 'dumbbell', substitutedFromId: 'bench' }] }),
    ];
    const store = await startLibrary({ sessions });

    mergeExercises(store, ids);

    expect(store.getState().sessions[0].exercises[0].substitutedFromId).toBeNull();
  });

  test('the active session goes on with the target and keeps its logged set', async () => {
    const store = await startTraining();
    logSet(store);

    mergeExercises(store, ids);

    expect(getCard(store)).toMatchObject({
      exerciseId: 'dumbbell',
      sets: [{ weight: 60, reps: 10 }],
    });
  });

  test('merging an exercise into itself changes nothing', async () => {
    const store = await startLibrary();
    const state = store.getState();

    mergeExercises(store, { sourceId: 'bench', targetId: 'bench' });

    expect(store.getState()).toBe(state);
  });
});
