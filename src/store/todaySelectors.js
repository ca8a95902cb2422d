import { getRecurringPainZones } from '../training/pain';
import { planDay } from '../training/planFromHistory';
import { PREVIEW_CHECK_IN } from '../training/readiness';
import { createSelector } from './createSelector';
import {
  selectActiveSession,
  selectCheckIns,
  selectCheckInsById,
  selectDueDay,
  selectExercisesById,
  selectFinishedSessions,
  selectHistory,
  selectRoutineDays,
  selectSessions,
  selectToday,
} from './selectors';

const selectTodayCheckIn = createSelector(
  [selectCheckIns, selectToday],
  (checkIns, today) => checkIns.findLast((checkIn) => checkIn.date === today) ?? null,
);

/** The check-in of the active session, even past midnight; otherwise today's, or null. */
export function selectCurrentCheckIn(state) {
  const checkInId = selectActiveSession(state)?.checkInId;
  return selectCheckInsById(state).get(checkInId) ?? selectTodayCheckIn(state);
}

/** What plans read: the current check-in, or a yellow day before there is one. */
export function selectReadiness(state) {
  return selectCurrentCheckIn(state) ?? PREVIEW_CHECK_IN;
}

/** The day that the lifter chose, otherwise the day due, or null without a routine. */
export function selectTodayDay(state) {
  const chosenDay = selectRoutineDays(state).find((day) => day.id === state.chosenDayId);
  return chosenDay?.items.length > 0 ? chosenDay : selectDueDay(state);
}

export const selectTodayPlan = createSelector(
  [selectHistory, selectTodayDay, selectExercisesById, selectReadiness],
  (history, day, exercisesById, checkIn) =>
    day ? planDay(history, { day, exercisesById, checkIn }) : [],
);

export const selectSessionFinishedToday = createSelector(
  [selectFinishedSessions, selectToday],
  (sessions, today) =>
    sessions.find(({ date, source }) => date === today && source === 'app') ?? null,
);

/** The abandoned session that Today offers to save, or null. */
export const selectUnsavedSession = createSelector(
  [selectSessions],
  (sessions) =>
    sessions.find((session) => session.state === 'abandoned' && !session.isSaveOfferDismissed) ??
    null,
);

export const selectRecurringPainZones = createSelector(
  [selectCheckIns, (state) => selectCurrentCheckIn(state)?.date ?? state.today],
  getRecurringPainZones,
);
