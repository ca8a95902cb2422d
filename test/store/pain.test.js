import { reportPain, skipCheckIn } from '../../src/store/checkInActions';
import { answerJump, answerZoneQuestion, trainLight } from '../../src/store/sessionExerciseActions';
import { confirmSet } from '../../src/store/setActions';
import { selectCurrentCheckIn } from '../../src/store/todaySelectors';
import { buildData, buildExercise, buildTwoExerciseData, parseRows } from '../support/builders';
import {
  finishAndListExercises,
  getActiveSession,
  getCard,
  getOpenRows,
  getRowAddress,
  logSet,
  logSets,
  saveRatings,
  startTraining,
} from '../support/sessionDriver';

const SHARP_SHOULDER = [{ zone: 'shoulder', kind: 'sharp' }];

describe('pain in mid-session', () => {
  test('links the session to a new check-in with the same ratings', async () => {
    const store = await startTraining({ rating: 4 });

    reportPain(store, SHARP_SHOULDER);

    const { checkInId } = getActiveSession(store);
    expect(store.getState().checkIns).toMatchObject([
      { id: checkInId, score: 16, light: 'yellow' },
    ]);
  });

  test('re-plans the unconfirmed rows only', async () => {
    const store = await startTraining({ rating: 4 });
    logSet(store);

    reportPain(store, [{ zone: 'knee', kind: 'sharp' }]);

    expect(getCard(store).sets).toMatchObject(parseRows('60×11'));
    expect(getOpenRows(store)).toEqual(parseRows('60×9,8'));
  });

  test('keeps a weight that the lifter changed', async () => {
    const store = await startTraining({ rating: 4 });
    logSet(store, { weight: 55 });

    reportPain(store, [{ zone: 'knee', kind: 'sharp' }]);

    expect(getOpenRows(store)).toEqual(parseRows('55×9,8'));
  });

  test('keeps an accepted jump of an exercise that is not affected', async () => {
    const data = buildTwoExerciseData({ benchSets: '60×12,12,12' });
    const store = await startTraining({ data, rating: 4 });
    answerJump(store, getCard(store).id, true);

    reportPain(store, [{ zone: 'knee', kind: 'sharp' }]);

    expect(getOpenRows(store)).toEqual(parseRows('62.5×8,8,8'));
  });

  test('marks the exercise that it cut short as reduced', async () => {
    const store = await startTraining();
    logSet(store);

    reportPain(store, SHARP_SHOULDER);

    expect(finishAndListExercises(store)[0]).toMatchObject({ status: 'setAside', isReduced: true });
  });

  test('leaves a completed exercise as the baseline', async () => {
    const store = await startTraining();
    logSets(store, 3);

    reportPain(store, SHARP_SHOULDER);

    expect(finishAndListExercises(store)[0]).toMatchObject({ status: 'done', isReduced: false });
  });
});

test('a check-in redone as red lowers the rows that are left', async () => {
  const store = await startTraining();
  logSet(store);

  saveRatings(store, 2);

  expect(getOpenRows(store)).toEqual(parseRows('52.5×9'));
});

test('skipping a redone check-in keeps the pain already reported', async () => {
  const store = await startTraining({ pains: SHARP_SHOULDER });

  skipCheckIn(store);

  expect(selectCurrentCheckIn(store.getState()).pains).toEqual(SHARP_SHOULDER);
});

describe('a set-aside exercise', () => {
  test('logs no set', async () => {
    const store = await startTraining({ pains: SHARP_SHOULDER });

    expect(confirmSet(store, getRowAddress(store))).toBe(false);
  });

  test('trained light is stored as light and reduced', async () => {
    const store = await startTraining({ pains: SHARP_SHOULDER });

    trainLight(store, getCard(store).id);
    logSets(store, 3);

    expect(finishAndListExercises(store)[0]).toMatchObject({
      status: 'light',
      isReduced: true,
      sets: parseRows('30×12,12,12'),
    });
  });

  test('without history halves the weight typed today', async () => {
    const store = await startTraining({ data: buildData() });
    logSet(store, { weight: 80 });
    reportPain(store, SHARP_SHOULDER);

    trainLight(store, getCard(store).id);

    expect(getOpenRows(store)).toEqual(parseRows('40×12,12'));
  });
});

test('an unreviewed exercise is set aside once the lifter says that it loads the zone', async () => {
  const data = buildData({ exercises: [buildExercise({ loadZones: [], needsReview: true })] });
  const store = await startTraining({ data, pains: SHARP_SHOULDER });

  answerZoneQuestion(store, { exerciseId: 'bench', zone: 'shoulder', isLoaded: true });

  expect(getCard(store).status).toBe('setAside');
});
