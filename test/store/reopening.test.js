import { getPendingRows } from '../../src/training/session/progress';
import { buildData } from '../support/builders';
import {
  getActiveSession,
  logSet,
  logSets,
  saveRatings,
  startTraining,
} from '../support/sessionDriver';

function getPendingBenchRows(store) {
  return getPendingRows(getActiveSession(store).exercises[0]);
}

test('the set that a red check-in dropped returns when it is redone as yellow', async () => {
  const store = await startTraining({ rating: 3 });
  logSets(store, 2);
  saveRatings(store, 2);

  saveRatings(store, 3);

  expect(getPendingBenchRows(store)).toMatchObject([{ weight: 60, reps: 8 }]);
});

test('an exercise completed at the red weight stays complete on a yellow check-in', async () => {
  const store = await startTraining({ rating: 2 });
  logSets(store, 2);

  saveRatings(store, 3);

  expect(getPendingBenchRows(store)).toEqual([]);
});

test('a set that returns on a first day takes the 24 kg typed today', async () => {
  const store = await startTraining({ data: buildData(), rating: 2 });
  logSet(store, { weight: 24 });

  saveRatings(store, 3);

  expect(getPendingBenchRows(store)).toMatchObject([{ weight: 24 }, { weight: 24 }]);
});
