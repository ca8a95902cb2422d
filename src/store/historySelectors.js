// Every selector here keeps its result while only the active session changes.

import { getMonth } from '../utils/calendar';
import { areSameElements, compareText, groupBy } from '../utils/collections';
import { createSelector } from './createSelector';
import { selectExercises, selectSessions, selectSessionsByExerciseId } from './selectors';

/** The finished and the unfinished sessions, newest first. */
export const selectPastSessions = createSelector(
  [selectSessions],
  (sessions) => sessions.filter((session) => session.state !== 'active'),
  areSameElements,
);

/** `{ month, sessions }` for each month that has a past session, newest first. */
export const selectSessionMonths = createSelector([selectPastSessions], (pastSessions) =>
  [...groupBy(pastSessions, (session) => getMonth(session.date))]
    .map(([month, sessions]) => ({ month, sessions }))
    .sort((a, b) => compareText(b.month, a.month)),
);

/** `{ exercise, sessions }` for each exercise with a finished session, last trained first. */
export const selectTrainedExercises = createSelector(
  [selectExercises, selectSessionsByExerciseId],
  (exercises, sessionsByExerciseId) =>
    exercises
      .filter((exercise) => sessionsByExerciseId.has(exercise.id))
      .map((exercise) => ({ exercise, sessions: sessionsByExerciseId.get(exercise.id) }))
      .sort((a, b) => compareText(b.sessions[0].startedAt, a.sessions[0].startedAt)),
);

export function selectPastSession(state, sessionId) {
  return selectPastSessions(state).find(({ id }) => id === sessionId) ?? null;
}

/** The readiness light of `session`, or null when it has no check-in, as an imported one. */
export function getSessionLight(session, checkInsById) {
  return checkInsById.get(session.checkInId)?.light ?? null;
}
