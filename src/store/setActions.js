// Actions on the rows of the active session. A row is addressed by `{ sessionExerciseId, rowId }`.

import { isLoggable } from '../training/isLoggable';
import {
  getNextExercise,
  getNextSet,
  getPendingRows,
  isJumpPending,
  isTrainable,
} from '../training/session/progress';
import {
  addWarmupRow,
  addWorkingRow,
  changeRow,
  confirmRow,
  correctSet,
  removeRow,
  unconfirmRow,
} from '../training/session/rows';
import { SECOND_MS, toIsoString } from '../utils/time';
import {
  replanExercise,
  updateActiveExercise,
  updateActiveSession,
  withExercise,
} from './activeSession';
import { ensureNotificationPermission } from './notificationActions';
import { selectActiveSession } from './selectors';

/** Shows the next exercise once `sessionExercise` has no row left. */
function advanceFrom(session, sessionExercise) {
  const next = isTrainable(sessionExercise) ? null : getNextExercise(session, sessionExercise.id);
  return { ...session, currentSessionExerciseId: (next ?? sessionExercise).id };
}

function startRest(session, sessionExercise, now) {
  if (!getNextSet(session)) return { ...session, rest: null };
  const rest = {
    sessionExerciseId: sessionExercise.id,
    startedAt: toIsoString(now),
    endsAt: toIsoString(now + sessionExercise.item.restSec * SECOND_MS),
  };
  return { ...session, rest };
}

/** Sets `weight`, `reps` or both on an unconfirmed row. */
export function updateRow(store, { sessionExerciseId, rowId }, changes) {
  updateActiveExercise(store, sessionExerciseId, (current) => changeRow(current, rowId, changes));
}

/** Logs a row and starts the rest. Returns false when the row is already logged or incomplete. */
export function confirmSet(store, { sessionExerciseId, rowId }) {
  const { exercises = [] } = selectActiveSession(store.getState()) ?? {};
  const current = exercises.find(({ id }) => id === sessionExerciseId);
  if (!current || !isTrainable(current)) return false;
  const row = getPendingRows(current).find(({ id }) => id === rowId);
  if (!row || !isLoggable(row)) return false;

  const now = store.services.clock.now();
  updateActiveSession(store, (session, state) => {
    const logged = confirmRow(current, rowId, toIsoString(now));
    const confirmed = isJumpPending(current) ? replanExercise(state, logged) : logged;
    const updated = withExercise(session, sessionExerciseId, () => confirmed);
    return startRest(advanceFrom(updated, confirmed), confirmed, now);
  });
  store.services.haptics.playConfirm();
  ensureNotificationPermission(store);
  return true;
}

export function undoSet(store, { sessionExerciseId, rowId }) {
  updateActiveSession(store, (session, state) => ({
    ...withExercise(session, sessionExerciseId, (current) =>
      replanExercise(state, unconfirmRow(current, rowId)),
    ),
    currentSessionExerciseId: sessionExerciseId,
    rest: null,
  }));
}

/** Corrects the `weight` and `reps` of a confirmed set. */
export function editSet(store, { sessionExerciseId, rowId }, values) {
  if (!isLoggable(values)) return;
  updateActiveExercise(store, sessionExerciseId, (current) => correctSet(current, rowId, values));
}

export function removeSet(store, { sessionExerciseId, rowId }) {
  updateActiveExercise(store, sessionExerciseId, (current) => removeRow(current, rowId));
}

export function addSet(store, sessionExerciseId) {
  updateActiveExercise(store, sessionExerciseId, (current, exercise, state) =>
    replanExercise(state, addWorkingRow(current, exercise)),
  );
}

export function addWarmupSet(store, sessionExerciseId) {
  updateActiveExercise(store, sessionExerciseId, (current, exercise, state) =>
    replanExercise(state, addWarmupRow(current, exercise)),
  );
}
