import { LANGUAGES } from '../../src/constants/records';
import { STARTER_ROUTINES } from '../../src/constants/starterRoutines';
import { deleteExercise } from '../../src/store/exerciseActions';
import {
  addDays,
  addStarterRoutine,
  deleteDay,
  deleteItem,
  duplicateDay,
  moveItem,
  renameDay,
  restoreDay,
  restoreItem,
  updateAllItems,
} from '../../src/store/routineActions';
import { chooseDay } from '../../src/store/sessionActions';
import { selectTodayPlan } from '../../src/store/todaySelectors';
import {
  buildData,
  buildDay,
  buildExercise,
  buildItem,
  buildSession,
  buildTwoExerciseData,
} from '../support/builders';
import { getActiveSession, startTraining } from '../support/sessionDriver';
import { restartStore, startStore } from '../support/startStore';

const BENCH_ADDRESS = { dayId: 'day-a', itemId: 'item-bench' };

function startRoutine(overrides) {
  return startStore({ data: buildTwoExerciseData(overrides) });
}

function getDays(store) {
  return store.getState().routineDays;
}

function getExerciseIds(store) {
  return getDays(store)[0].items.map((item) => item.exerciseId);
}

test('addDays completes items with a rest of 90 s and no starting weight', async () => {
  const store = await startRoutine({ routineDays: [] });

  addDays(store, [
    { name: 'Push', items: [{ exerciseId: 'bench', sets: 5, repMin: 3, repMax: 5 }] },
  ]);

  expect(getDays(await restartStore(store))).toMatchObject([
    {
      name: 'Push',
      order: 0,
      items: [{ sets: 5, repMax: 5, restSec: 90, startWeight: null, order: 0 }],
    },
  ]);
});

test('addDays numbers a name that is taken', async () => {
  const store = await startRoutine();

  addDays(store, [{ name: 'upper a', items: [] }]);

  expect(getDays(store)[1].name).toBe('upper a (2)');
});

test('a duplicated day plans from the logged 60 kg, not from the old starting weight of 40', async () => {
  const store = await startRoutine({
    routineDays: [buildDay({ items: [buildItem({ startWeight: 40 })] })],
  });

  chooseDay(store, duplicateDay(store, 'day-a'));

  expect(selectTodayPlan(store.getState())[0].plan.rows[0].weight).toBe(60);
});

test('a duplicated day keeps the starting weight of an exercise without history', async () => {
  const routineDays = [buildDay({ items: [buildItem({ startWeight: 40 })] })];
  const store = await startRoutine({ routineDays, sessions: [] });

  duplicateDay(store, 'day-a');

  expect(getDays(store)[1].items[0].startWeight).toBe(40);
});

test('deleting a day leaves History whole', async () => {
  const store = await startRoutine();
  const { sessions } = store.getState();

  deleteDay(store, 'day-a');

  expect((await restartStore(store)).getState().sessions).toEqual(sessions);
});

test('renaming a day keeps the earned jump to 62.5 kg', async () => {
  const store = await startRoutine({ benchSets: '60×12,12,12' });

  renameDay(store, 'day-a', 'Push');

  expect(selectTodayPlan(store.getState())[0].plan.jumpRows[0].weight).toBe(62.5);
});

test('a restored day leaves out an exercise that was deleted meanwhile', async () => {
  const store = await startRoutine();
  const [day] = getDays(store);
  deleteDay(store, day.id);
  deleteExercise(store, 'bench');

  restoreDay(store, day);

  expect(getExerciseIds(store)).toEqual(['row']);
});

test('restoring an item twice adds it once', async () => {
  const store = await startRoutine();
  const [item] = getDays(store)[0].items;
  deleteItem(store, BENCH_ADDRESS);

  restoreItem(store, 'day-a', item);
  restoreItem(store, 'day-a', item);

  expect(getExerciseIds(store)).toEqual(['bench', 'row']);
});

test('moving an item renumbers the order', async () => {
  const store = await startRoutine();

  moveItem(store, BENCH_ADDRESS, 1);

  expect(getDays(store)[0].items).toMatchObject([
    { exerciseId: 'row', order: 0 },
    { exerciseId: 'bench', order: 1 },
  ]);
});

test('routine edits do not change the active session', async () => {
  const store = await startTraining();
  const session = getActiveSession(store);

  updateAllItems(store, { sets: 5, restSec: 180 });
  deleteItem(store, BENCH_ADDRESS);

  expect(getActiveSession(store)).toBe(session);
});

describe.each(STARTER_ROUTINES)('the starter routine $key', (starterRoutine) => {
  test.each(LANGUAGES)('has translated days and one exercise per name in %s', async (language) => {
    const store = await startStore({
      data: buildData({ settings: { language }, exercises: [], routineDays: [] }),
    });

    addStarterRoutine(store, starterRoutine);

    const names = store.getState().exercises.map((exercise) => exercise.name);
    expect(new Set(names).size).toBe(names.length);
    expect(getDays(store).filter((day) => day.name.includes('starterDays'))).toEqual([]);
  });
});

test('a starter routine uses the imported "Bench Press (Barbell)" and its history', async () => {
  const exercises = [buildExercise({ name: 'Bench Press (Barbell)' })];
  const sessions = [buildSession({ source: 'import', sets: '80×8,8,8' })];
  const store = await startStore({ data: buildData({ exercises, sessions, routineDays: [] }) });

  addStarterRoutine(
    store,
    STARTER_ROUTINES.find(({ key }) => key === 'pushPullLegs'),
  );

  expect(selectTodayPlan(store.getState())[0].plan.rows[0]).toEqual({ weight: 80, reps: 8 });
});
