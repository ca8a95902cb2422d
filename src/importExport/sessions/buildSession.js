import { toIsoString } from '../../utils/time';
import { buildSessionExercises } from './buildSessionExercises';

/** Returns the Session record of a result of `groupWorkouts`. */
export function buildSession(id, workout, findFileExercise) {
  const { start, duration, state } = workout;
  const session = {
    id,
    routineDayId: null,
    checkInId: null,
    dayName: workout.name,
    date: start.date,
    startedAt: toIsoString(start.timestamp),
    endedAt: duration === null ? null : toIsoString(start.timestamp + duration),
    state,
    source: 'import',
    feel: workout.feel,
    exercises: buildSessionExercises(id, workout.rows, findFileExercise),
  };
  if (start.isDateOnly) session.isDateOnly = true;
  if (state === 'abandoned') session.isSaveOfferDismissed = true;
  return session;
}
