// Drives a session through the store's actions, as the screens do.

import { saveCheckIn } from '../../src/store/checkInActions';
import { selectActiveSession } from '../../src/store/selectors';
import { finishSession, startSession } from '../../src/store/sessionActions';
import { confirmSet, updateRow } from '../../src/store/setActions';
import { getCurrentExercise, getPendingRows } from '../../src/training/session/progress';
import { buildTwoExerciseData } from './builders';
import { startStore } from './startStore';

/** Saves a check-in with four equal ratings: 4 is green, 3 is yellow and 2 is red. */
export function saveRatings(store, rating, pains = []) {
  const ratings = { sleep: rating, energy: rating, muscles: rating, mood: rating };
  saveCheckIn(store, { ratings, pains });
}

export async function startTraining({
  data = buildTwoExerciseData(),
  rating = 3,
  pains,
  ...options
} = {}) {
  const store = await startStore({ data, ...options });
  saveRatings(store, rating, pains);
  startSession(store);
  return store;
}

export function getActiveSession(store) {
  return selectActiveSession(store.getState());
}

export function getCard(store) {
  return getCurrentExercise(getActiveSession(store));
}

/** Returns the `{ weight, reps }` of the unconfirmed rows on the current card. */
export function getOpenRows(store) {
  return getPendingRows(getCard(store)).map(({ weight, reps }) => ({ weight, reps }));
}

export function getRowAddress(store, row = getPendingRows(getCard(store))[0]) {
  return { sessionExerciseId: getCard(store).id, rowId: row.id };
}

/** Confirms the next row of the current card after applying `changes`, and returns its address. */
export function logSet(store, changes) {
  const address = getRowAddress(store);
  if (changes) updateRow(store, address, changes);
  confirmSet(store, address);
  return address;
}

export function logSets(store, count) {
  for (let index = 0; index < count; index += 1) logSet(store);
}

/** Finishes the active session and returns its stored exercises. */
export function finishAndListExercises(store) {
  finishSession(store, 'right');
  return store.getState().sessions[0].exercises;
}
