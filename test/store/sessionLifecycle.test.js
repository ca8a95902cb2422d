import { skipCheckIn } from '../../src/store/checkInActions';
import {
  chooseDay,
  finishSession,
  saveAbandonedSession,
  startSession,
} from '../../src/store/sessionActions';
import { showExercise } from '../../src/store/sessionExerciseActions';
import {
  selectCurrentCheckIn,
  selectTodayDay,
  selectTodayPlan,
  selectUnsavedSession,
} from '../../src/store/todaySelectors';
import { getExerciseDurations, getSessionDuration } from '../../src/training/sessionTimes';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { buildData, buildDay, parseRows } from '../support/builders';
import {
  getActiveSession,
  getCard,
  getOpenRows,
  logSet,
  saveRatings,
  startTraining,
} from '../support/sessionDriver';
import { restartStore, startStore } from '../support/startStore';

function advanceMinutes(store, minutes) {
  store.services.clock.advance(minutes * MINUTE_MS);
}

function getLatestSession(store) {
  return store.getState().sessions[0];
}

function getPlannedBenchWeight(store) {
  return selectTodayPlan(store.getState())[0].plan.rows[0].weight;
}

test('a session does not start before the check-in', async () => {
  const store = await startStore({ data: buildData() });

  expect(startSession(store)).toBe(false);
});

test('a skipped check-in stores 3,3,3,3 as a yellow day', async () => {
  const store = await startStore({ data: buildData() });

  skipCheckIn(store);

  expect(store.getState().checkIns).toMatchObject([{ score: 12, light: 'yellow', skipped: true }]);
});

test('starting twice leaves one active session', async () => {
  const store = await startTraining({ data: buildData() });

  startSession(store);

  expect(store.getState().sessions).toHaveLength(1);
});

test('a session without sets cannot be finished', async () => {
  const store = await startTraining();

  finishSession(store, 'easy');

  expect(getLatestSession(store).state).toBe('active');
});

test('finishing logs no unconfirmed row', async () => {
  const store = await startTraining();
  logSet(store);

  finishSession(store, 'easy');

  expect(getLatestSession(store).exercises.flatMap(({ sets }) => sets)).toHaveLength(1);
});

test('a re-plan keeps the rows of the active session after its day is deleted', async () => {
  const store = await startTraining();

  store.setState({ routineDays: [] });
  saveRatings(store, 3);

  expect(getOpenRows(store)).toEqual(parseRows('60×10,9,8'));
});

test('a check-in redone after a session leaves that session its light', async () => {
  const store = await startTraining({ rating: 4 });
  logSet(store);
  finishSession(store, 'right');

  saveRatings(store, 2);

  const { checkInId } = getLatestSession(store);
  expect(store.getState().checkIns).toMatchObject([
    { id: checkInId, light: 'green' },
    { light: 'red' },
  ]);
});

test('a restart resumes the same row and the same rest deadline', async () => {
  const store = await startTraining();
  logSet(store, { weight: 65 });

  const restartedStore = await restartStore(store);

  expect(getActiveSession(restartedStore)).toEqual(getActiveSession(store));
});

describe('duration', () => {
  test('runs to Finish when that follows the last set within 30 minutes', async () => {
    const store = await startTraining();
    advanceMinutes(store, 55);
    logSet(store);
    advanceMinutes(store, 30);

    finishSession(store, 'right');

    expect(getSessionDuration(getLatestSession(store))).toBe(85 * MINUTE_MS);
  });

  test('is 55 minutes from 18:00 with the last set at 18:55 and Finish at 23:00', async () => {
    const store = await startTraining({ now: Date.parse('2027-01-11T18:00:00') });
    advanceMinutes(store, 55);
    logSet(store);
    store.services.clock.setNow(Date.parse('2027-01-11T23:00:00'));

    finishSession(store, 'right');

    expect(getSessionDuration(getLatestSession(store))).toBe(55 * MINUTE_MS);
  });

  test('between two confirmations belongs to the exercise of the later one', async () => {
    const store = await startTraining();
    const [bench, row] = getActiveSession(store).exercises;
    for (const [minutes, { id }] of [
      [5, bench],
      [3, row],
      [2, bench],
    ]) {
      advanceMinutes(store, minutes);
      showExercise(store, id);
      logSet(store);
    }

    const durations = getExerciseDurations(getActiveSession(store));

    expect([...durations.values()]).toEqual([7 * MINUTE_MS, 3 * MINUTE_MS]);
  });
});

describe('after 12 hours', () => {
  async function abandonAfterOneSet() {
    const store = await startTraining();
    advanceMinutes(store, 10);
    logSet(store, { weight: 70 });
    store.services.clock.advance(12 * HOUR_MS);
    return store;
  }

  test('a return to the foreground abandons the session at its last set', async () => {
    const session = selectUnsavedSession((await abandonAfterOneSet()).getState());

    expect(getSessionDuration(session)).toBe(10 * MINUTE_MS);
    expect(session.exercises[0].sets).toMatchObject(parseRows('70×10'));
  });

  test('a launch abandons the session', async () => {
    const store = await startTraining();
    logSet(store);
    await store.repository.flush();
    const { storage, clock } = store.services;

    const laterStore = await startStore({
      storage: storage.reopen(),
      now: clock.now() + 13 * HOUR_MS,
    });

    expect(getLatestSession(laterStore).state).toBe('abandoned');
  });

  test('the abandoned session feeds the plan only once it is saved', async () => {
    const store = await abandonAfterOneSet();
    expect(getPlannedBenchWeight(store)).toBe(60);

    saveAbandonedSession(store, getLatestSession(store).id, 'right');

    expect(getPlannedBenchWeight(store)).toBe(70);
  });

  test('a session without sets leaves nothing', async () => {
    const store = await startTraining({ data: buildData() });

    store.services.clock.advance(13 * HOUR_MS);

    expect(store.getState().sessions).toEqual([]);
  });
});

describe('past midnight', () => {
  const BEFORE_MIDNIGHT = Date.parse('2027-01-11T23:40:00');

  test('an active session keeps its check-in and its date', async () => {
    const store = await startTraining({ now: BEFORE_MIDNIGHT, rating: 4 });

    advanceMinutes(store, 40);

    expect(selectCurrentCheckIn(store.getState()).light).toBe('green');
    expect(getActiveSession(store).date).toBe('2027-01-11');
    expect(getCard(store).targetReps).toBe(11);
  });

  test('Today moves to the new date, without a check-in or a chosen day', async () => {
    const routineDays = [buildDay(), buildDay({ id: 'day-b', name: 'Upper B' })];
    const store = await startStore({ data: buildData({ routineDays }), now: BEFORE_MIDNIGHT });
    saveRatings(store, 4);
    chooseDay(store, 'day-b');

    advanceMinutes(store, 40);

    expect(store.getState().today).toBe('2027-01-12');
    expect(selectCurrentCheckIn(store.getState())).toBeNull();
    expect(selectTodayDay(store.getState()).id).toBe('day-a');
  });
});
