import { createSessionExercise } from '../training/session/applyPlan';
import {
  isSessionExpired,
  isSessionResumable,
  toAbandonedSession,
  toFinishedSession,
} from '../training/session/closeSession';
import { getLoggedSetCount } from '../training/session/progress';
import { updateById } from '../utils/collections';
import { createId } from '../utils/createId';
import { sortSessions } from '../utils/sessionRecords';
import { toIsoString, toLocalDate } from '../utils/time';
import { replanActiveSession, replanExercise, updateActiveSession } from './activeSession';
import { selectActiveSession } from './selectors';
import { selectCurrentCheckIn, selectTodayDay } from './todaySelectors';

export function chooseDay(store, routineDayId) {
  store.setState({ chosenDayId: routineDayId });
}

/** Abandons every active session that cannot go on. One without sets is removed. */
function abandonStaleSessions(store) {
  const state = store.getState();
  const now = store.services.clock.now();
  const isStale = (session) =>
    session.state === 'active' &&
    (session !== selectActiveSession(state) ||
      isSessionExpired(session, now) ||
      !isSessionResumable(session));
  if (!state.sessions.some(isStale)) return;

  const sessions = state.sessions.flatMap((session) => {
    if (!isStale(session)) return [session];
    return getLoggedSetCount(session) > 0 ? [toAbandonedSession(session)] : [];
  });
  store.setState({ sessions });
}

/** Brings the state up to the clock: today's date and the abandonment of an old session. */
export function refreshDate(store) {
  const today = toLocalDate(store.services.clock.now());
  if (today !== store.getState().today) store.setState({ today, chosenDayId: null });
  abandonStaleSessions(store);
}

/** Starts today's day. Returns false without a check-in or a day; true if a session is active. */
export function startSession(store) {
  refreshDate(store);
  const state = store.getState();
  if (selectActiveSession(state)) return true;
  const day = selectTodayDay(state);
  const checkIn = selectCurrentCheckIn(state);
  if (!day || !checkIn) return false;

  const sessionId = createId();
  const exercises = day.items.map((item, order) => {
    const { id: routineItemId, exerciseId } = item;
    const unplanned = createSessionExercise({ sessionId, exerciseId, routineItemId, item, order });
    return replanExercise(state, unplanned);
  });
  const session = {
    id: sessionId,
    routineDayId: day.id,
    dayName: day.name,
    checkInId: checkIn.id,
    date: state.today,
    startedAt: toIsoString(store.services.clock.now()),
    endedAt: null,
    feel: null,
    state: 'active',
    source: 'app',
    rest: null,
    currentSessionExerciseId: exercises[0].id,
    exercises,
  };
  store.setState({ sessions: sortSessions([session, ...state.sessions]) });
  return true;
}

/** Finishes the active session, unless it has no sets. */
export function finishSession(store, feel) {
  updateActiveSession(store, (session) =>
    getLoggedSetCount(session) > 0
      ? toFinishedSession(session, feel, store.services.clock.now())
      : session,
  );
  if (!selectActiveSession(store.getState())) store.setState({ chosenDayId: null });
}

/** Deletes a session in any state, with its sets. */
export function deleteSession(store, sessionId) {
  store.setState((state) => ({ sessions: state.sessions.filter(({ id }) => id !== sessionId) }));
  replanActiveSession(store);
}

/** Replaces a session that is no longer active with `update(session)`. Plans follow at once. */
export function updatePastSession(store, sessionId, update) {
  store.setState((state) => ({ sessions: updateById(state.sessions, sessionId, update) }));
  replanActiveSession(store);
}

export function saveAbandonedSession(store, sessionId, feel) {
  updatePastSession(store, sessionId, (session) => ({ ...session, state: 'finished', feel }));
}

export function dismissSaveOffer(store, sessionId) {
  updatePastSession(store, sessionId, (session) => ({ ...session, isSaveOfferDismissed: true }));
}
