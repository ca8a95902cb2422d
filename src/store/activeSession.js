// Building blocks for the actions on the active session.

import { planFromHistory } from '../training/planFromHistory';
import { applyPlan } from '../training/session/applyPlan';
import { getPendingRows } from '../training/session/progress';
import { updateById } from '../utils/collections';
import { selectActiveSession, selectExercisesById, selectHistory } from './selectors';
import { selectReadiness } from './todaySelectors';

/** Replaces the active session with `update(session, state)`. Does nothing without one. */
export function updateActiveSession(store, update) {
  const state = store.getState();
  const session = selectActiveSession(state);
  if (!session) return;
  const updatedSession = update(session, state);
  if (updatedSession === session) return;
  store.setState({ sessions: updateById(state.sessions, session.id, () => updatedSession) });
}

export function withExercise(session, sessionExerciseId, update) {
  return { ...session, exercises: updateById(session.exercises, sessionExerciseId, update) };
}

/** Replaces one exercise of the active session with `update(sessionExercise, exercise, state)`. */
export function updateActiveExercise(store, sessionExerciseId, update) {
  updateActiveSession(store, (session, state) =>
    withExercise(session, sessionExerciseId, (sessionExercise) =>
      update(sessionExercise, selectExercisesById(state).get(sessionExercise.exerciseId), state),
    ),
  );
}

/** Returns today's plan for `sessionExercise`, from the item values that it stored. */
export function planSessionExercise(state, { exerciseId, routineItemId, item }) {
  return planFromHistory(selectHistory(state), {
    routineItemId,
    item,
    exercise: selectExercisesById(state).get(exerciseId),
    checkIn: selectReadiness(state),
  });
}

/** Applies today's plan to the unconfirmed rows. A skipped exercise waits until it is resumed. */
export function replanExercise(state, sessionExercise) {
  if (sessionExercise.status === 'skipped') return sessionExercise;
  const exercise = selectExercisesById(state).get(sessionExercise.exerciseId);
  return applyPlan(sessionExercise, planSessionExercise(state, sessionExercise), exercise);
}

/** A complete exercise reopens only when a reduction that lowered none of its sets is lifted. */
function replanUnlessComplete(state, sessionExercise) {
  if (getPendingRows(sessionExercise).length > 0) return replanExercise(state, sessionExercise);
  if (!sessionExercise.isReduced) return sessionExercise;
  const replanned = replanExercise(state, sessionExercise);
  return replanned.isReduced ? sessionExercise : replanned;
}

/** Call after a change to something that plans read: the check-in, an exercise or a past set. */
export function replanActiveSession(store) {
  updateActiveSession(store, (session, state) => ({
    ...session,
    exercises: session.exercises.map((sessionExercise) =>
      replanUnlessComplete(state, sessionExercise),
    ),
  }));
}
