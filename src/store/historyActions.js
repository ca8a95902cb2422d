// Corrections of past sessions. An exercise is addressed by `{ sessionId, sessionExerciseId }`.

import { isLoggable } from '../training/isLoggable';
import {
  withAddedSet,
  withCorrectedSet,
  withInsertedSet,
  withoutSet,
} from '../training/session/pastSets';
import { getLoggedSetCount } from '../training/session/progress';
import { withExercise } from './activeSession';
import { selectPastSession } from './historySelectors';
import { deleteSession, updatePastSession } from './sessionActions';

function updatePastExercise(store, { sessionId, sessionExerciseId }, update) {
  updatePastSession(store, sessionId, (session) =>
    withExercise(session, sessionExerciseId, update),
  );
}

/** `values` is `{ weight, reps, kind }`. */
export function correctPastSet(store, address, setId, values) {
  if (!isLoggable(values)) return;
  updatePastExercise(store, address, (current) => withCorrectedSet(current, setId, values));
}

/** `values` is `{ weight, reps, unit, kind }`. */
export function addPastSet(store, address, values) {
  if (!isLoggable(values)) return;
  updatePastExercise(store, address, (current) => withAddedSet(current, values));
}

/** Deletes a set, and its session when no other set remains. */
export function deletePastSet(store, address, setId) {
  updatePastExercise(store, address, (current) => withoutSet(current, setId));
  const session = selectPastSession(store.getState(), address.sessionId);
  if (session && getLoggedSetCount(session) === 0) deleteSession(store, session.id);
}

/** Reverses `deletePastSet` while the session exists. */
export function restorePastSet(store, address, set) {
  updatePastExercise(store, address, (current) =>
    withInsertedSet(withoutSet(current, set.id), set),
  );
}

export function changeSessionFeel(store, sessionId, feel) {
  updatePastSession(store, sessionId, (session) => ({ ...session, feel }));
}
