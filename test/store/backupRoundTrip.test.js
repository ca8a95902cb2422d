import * as fc from 'fast-check';

import { generateDemoHistory } from '../../dev/demoHistory';
import { DEFAULT_NOW } from '../../dev/standIns/createStandInServices';
import { ZONES } from '../../src/constants/exercise';
import { reportPain } from '../../src/store/checkInActions';
import { deleteExercise, updateExercise } from '../../src/store/exerciseActions';
import { exportData } from '../../src/store/exportActions';
import { addPastSet, deletePastSet } from '../../src/store/historyActions';
import { setReminderEnabled } from '../../src/store/reminderActions';
import { deleteDay, duplicateDay } from '../../src/store/routineActions';
import { selectData, selectDueDay, selectFinishedSessions } from '../../src/store/selectors';
import { finishSession, startSession } from '../../src/store/sessionActions';
import {
  addExerciseForToday,
  answerJump,
  skipExercise,
  swapExercise,
  trainLight,
} from '../../src/store/sessionExerciseActions';
import { addSet, addWarmupSet } from '../../src/store/setActions';
import { updateSettings } from '../../src/store/settingsActions';
import { deleteAllData } from '../../src/store/storageActions';
import { selectTodayPlan } from '../../src/store/todaySelectors';
import { getPendingRows } from '../../src/training/session/progress';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { restoreText } from '../support/restoreText';
import { getActiveSession, getCard, logSet, saveRatings } from '../support/sessionDriver';
import { restartStore, startStore } from '../support/startStore';

// Each action takes the store and a random natural number that chooses its arguments.
const pick = (values, number) => values[number % values.length];
const pickExerciseId = (store, number) => pick(store.getState().exercises, number).id;

const SESSION_ACTIONS = {
  logSet(store, number) {
    if (getPendingRows(getCard(store)).length > 0) logSet(store, { weight: (number % 400) / 4 });
  },
  addSet: (store) => addSet(store, getCard(store).id),
  addWarmupSet: (store) => addWarmupSet(store, getCard(store).id),
  answerJump: (store, number) => answerJump(store, getCard(store).id, number % 2 === 0),
  skip: (store) => skipExercise(store, getCard(store).id),
  trainLight: (store) => trainLight(store, getCard(store).id),
  swap: (store, number) => swapExercise(store, getCard(store).id, pickExerciseId(store, number)),
  addExercise: (store, number) => addExerciseForToday(store, pickExerciseId(store, number)),
  finish: (store, number) => finishSession(store, pick(['easy', 'veryHeavy'], number)),
};

function pickPastExercise(store, number) {
  const session = pick(selectFinishedSessions(store.getState()), number);
  const { id, sets } = pick(session.exercises, number);
  return { address: { sessionId: session.id, sessionExerciseId: id }, sets };
}

const OTHER_ACTIONS = {
  wait: (store, number) => store.services.clock.advance((number % 30) * HOUR_MS),
  reportPain: (store, number) => reportPain(store, [{ zone: pick(ZONES, number), kind: 'sharp' }]),
  changeUnit: (store, number) =>
    updateExercise(store, pickExerciseId(store, number), { unit: 'lb' }),
  deleteExercise: (store, number) => deleteExercise(store, pickExerciseId(store, number)),
  duplicateDay: (store, number) =>
    duplicateDay(store, pick(store.getState().routineDays, number).id),
  deleteDay(store, number) {
    const { routineDays } = store.getState();
    if (routineDays.length > 1) deleteDay(store, pick(routineDays, number).id);
  },
  addPastSet(store, number) {
    const values = { weight: 20, reps: 5, unit: 'kg', kind: 'drop' };
    addPastSet(store, pickPastExercise(store, number).address, values);
  },
  deletePastSet(store, number) {
    const { address, sets } = pickPastExercise(store, number);
    if (sets.length > 0) deletePastSet(store, address, sets[0].id);
  },
  toggleReminder: (store, number) => setReminderEnabled(store, 'gymReminder', number % 2 === 0),
};

function runAction(store, [name, number]) {
  store.services.clock.advance(MINUTE_MS);
  if (name in OTHER_ACTIONS) return OTHER_ACTIONS[name](store, number);
  if (getActiveSession(store)) return SESSION_ACTIONS[name](store, number);
  saveRatings(store, pick([2, 3, 4], number));
  return startSession(store);
}

function getOutcome(store) {
  const state = store.getState();
  return { data: selectData(state), dueDay: selectDueDay(state), plan: selectTodayPlan(state) };
}

test('export, Delete all data and restore give equal records, due day and plan', async () => {
  const names = [...Object.keys({ ...SESSION_ACTIONS, ...OTHER_ACTIONS }), 'logSet', 'logSet'];
  const actions = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat()), {
    maxLength: 50,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(fc.nat(), actions, async (seed, steps) => {
      const data = generateDemoHistory({ now: DEFAULT_NOW, monthCount: 1, seed });
      const store = await startStore({ data });
      steps.forEach((step) => runAction(store, step));
      await exportData(store, 'json');
      const expected = getOutcome(store);

      await deleteAllData(store);
      updateSettings(store, { disclaimerAccepted: true });
      await restoreText(store, store.services.files.sharedFiles[0].text);

      expect(getOutcome(await restartStore(store))).toEqual(expected);
    }),
    { seed: 4, numRuns: 60 },
  );
});
