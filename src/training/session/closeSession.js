import { ABANDON_AFTER_HOURS, LATE_FINISH_MINUTES } from '../../constants/rules';
import { HOUR_MS, MINUTE_MS, toIsoString } from '../../utils/time';
import { isCountable } from '../baseline';
import { getConfirmations } from '../sessionTimes';
import { findSubstitute } from './progress';

function getClosedStatus({ status, sets, reason }) {
  if (sets.length === 0) return reason.code === 'setAside' ? 'setAside' : 'skipped';
  if (status === 'setAside') return 'setAside';
  return reason.code === 'trainLight' ? 'light' : 'done';
}

function isCutShort(session, sessionExercise) {
  const isIncomplete =
    sessionExercise.sets.filter(isCountable).length < sessionExercise.plannedSets;
  const isInterrupted =
    sessionExercise.reason.code === 'setAside' || findSubstitute(session, sessionExercise) !== null;
  return isIncomplete && isInterrupted;
}

function closeExercise(session, sessionExercise) {
  const { rows: _rows, targets: _targets, isJumpAnswered: _answered, ...kept } = sessionExercise;
  return {
    ...kept,
    status: getClosedStatus(sessionExercise),
    jumpAccepted: sessionExercise.jumpOffered && sessionExercise.jumpAccepted,
    isReduced: sessionExercise.isReduced || isCutShort(session, sessionExercise),
  };
}

function closeSession(session, { state, feel, endTime }) {
  const { rest: _rest, currentSessionExerciseId: _currentId, ...kept } = session;
  return {
    ...kept,
    state,
    feel,
    endedAt: toIsoString(Math.max(endTime, Date.parse(session.startedAt))),
    exercises: session.exercises.map((sessionExercise) => closeExercise(session, sessionExercise)),
  };
}

function getLastSetTime(session) {
  return getConfirmations(session).at(-1)?.time ?? Date.parse(session.startedAt);
}

/** Ends the active `session` at `now`, or at its last set when that was long before. */
export function toFinishedSession(session, feel, now) {
  const lastSetTime = getLastSetTime(session);
  const isLate = now - lastSetTime > LATE_FINISH_MINUTES * MINUTE_MS;
  const endTime = isLate ? lastSetTime : Math.max(now, lastSetTime);
  return closeSession(session, { state: 'finished', feel, endTime });
}

export function toAbandonedSession(session) {
  return closeSession(session, {
    state: 'abandoned',
    feel: null,
    endTime: getLastSetTime(session),
  });
}

export function isSessionExpired(session, now) {
  return now - Date.parse(session.startedAt) > ABANDON_AFTER_HOURS * HOUR_MS;
}

/** False when the app stopped halfway through closing `session`, or its exercises were lost. */
export function isSessionResumable(session) {
  return session.exercises.length > 0 && session.exercises.every(({ rows }) => rows !== undefined);
}
