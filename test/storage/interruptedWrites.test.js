import { deleteSession, finishSession } from '../../src/store/sessionActions';
import { swapExercise } from '../../src/store/sessionExerciseActions';
import { addWarmupSet } from '../../src/store/setActions';
import { deleteAllData } from '../../src/store/storageActions';
import { getLoggedSetCount } from '../../src/training/session/progress';
import {
  getActiveSession,
  getCard,
  logSet,
  logSets,
  startTraining,
} from '../support/sessionDriver';
import { flushPromises, restartStore } from '../support/startStore';

const PAST_SESSION_ID = 'session-2027-01-07';

/**
 * From a past session of six sets and an active one of two, runs `runAction` once per storage call
 * that it makes, stopping at that call. Returns the store of each following launch.
 */
async function launchAfterEachStop(runAction) {
  const launchedStores = [];
  for (let callNumber = 1, isStopped = true; isStopped; callNumber += 1) {
    const store = await startTraining();
    logSets(store, 2);
    await flushPromises();
    store.services.storage.stopAtCall(callNumber);
    runAction(store);
    launchedStores.push(await restartStore(store));
    isStopped = store.services.storage.isStopped();
  }
  expect(launchedStores.length).toBeGreaterThan(1);
  return launchedStores;
}

function listSetCounts(store) {
  return store.getState().sessions.map(getLoggedSetCount).join(',');
}

async function listOutcomes(runAction) {
  return [...new Set((await launchAfterEachStop(runAction)).map(listSetCounts))];
}

test('a stop while confirming keeps every earlier set', async () => {
  expect(await listOutcomes(logSet)).toEqual(['2,6', '3,6']);
});

test('a stop while finishing keeps every set', async () => {
  expect(await listOutcomes((store) => finishSession(store, 'right'))).toEqual(['2,6']);
});

test('a stop halfway through finishing leaves a session that can be saved', async () => {
  const stores = await launchAfterEachStop((store) => finishSession(store, 'right'));

  const states = stores.map((store) => store.getState().sessions[0].state);

  expect(states).toEqual(['active', 'abandoned', 'finished']);
});

test('a stop while deleting a session leaves it whole or gone', async () => {
  expect(await listOutcomes((store) => deleteSession(store, PAST_SESSION_ID))).toEqual([
    '2,6',
    '2',
  ]);
});

test('a stop in a batch that deletes one session and extends another leaves none without sets', async () => {
  const outcomes = await listOutcomes((store) => {
    deleteSession(store, PAST_SESSION_ID);
    logSet(store);
  });

  expect(outcomes).toEqual(['2,6', '2', '3']);
});

test('a stop during Delete all data leaves sessions whole or gone', async () => {
  expect(await listOutcomes(deleteAllData)).toEqual(['2,6', '']);
});

test('a stop while swapping leaves a card to show', async () => {
  const stores = await launchAfterEachStop((store) =>
    swapExercise(store, getCard(store).id, 'dumbbell'),
  );

  expect(stores.map((store) => getCard(store).exerciseId)).toEqual(['bench', 'bench', 'dumbbell']);
});

test('a set that was stored ahead of its row gets the row back', async () => {
  const stores = await launchAfterEachStop((store) => {
    addWarmupSet(store, getCard(store).id);
    logSet(store);
  });

  for (const store of stores) {
    const { rows, sets } = getActiveSession(store).exercises[0];
    expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(sets.map(({ id }) => id)));
  }
});
