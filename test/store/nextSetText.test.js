import { getExpectedNotifications } from '../../src/store/expectedNotifications';
import { answerJump, showExercise } from '../../src/store/sessionExerciseActions';
import { buildTwoExerciseData } from '../support/builders';
import { getActiveSession, logSets, startTraining } from '../support/sessionDriver';

/** Completes the row first, so that the bench press and its jump come next. */
async function restBeforeJump() {
  const store = await startTraining({ data: buildTwoExerciseData({ benchSets: '60×12,12,12' }) });
  const [bench, row] = getActiveSession(store).exercises;
  showExercise(store, row.id);
  logSets(store, row.rows.length);
  return { store, benchId: bench.id };
}

test('the rest notification names an unanswered jump', async () => {
  const { store } = await restBeforeJump();

  expect(getExpectedNotifications(store)).toMatchObject([{ body: 'Bench Press: Jump to 62.5 kg' }]);
});

test('the rest notification names the set once the jump is answered', async () => {
  const { store, benchId } = await restBeforeJump();

  answerJump(store, benchId, true);

  expect(getExpectedNotifications(store)).toMatchObject([
    { body: 'Bench Press: set 1, 62.5 kg × 8' },
  ]);
});
