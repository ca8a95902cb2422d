import { convertWeight } from '../../training/weights';
import { groupBy } from '../../utils/collections';
import { memoize } from '../memoize';
import { getMatchKey } from '../names';
import { formatStartTime } from './formatStartTime';
import { getBaseId } from './sessionIds';
import { countCommonExercises } from './sessionQueries';

const MINUTE_TEXT_LENGTH = 'YYYY-MM-DD HH:mm'.length;

const hasCommonExercise = (first, second) => countCommonExercises(first, second) > 0;

function getContentKey(session) {
  const setKeys = session.exercises
    .flatMap((entry) => entry.sets)
    .map(({ weight, unit, reps }) => `${Math.round(convertWeight(weight, unit, 'kg'))}x${reps}`);
  return `${session.date}|${setKeys.sort()}`;
}

/**
 * The time differs after a change of time zone or when a spreadsheet dropped it, and the name when
 * the workout was renamed or logged in two apps. The date and the sets then identify the session.
 * Each of `storedSessions` accounts for one of `sessions`.
 */
function excludeByContent(sessions, storedSessions) {
  const dates = new Set(sessions.map((session) => session.date));
  const candidates = storedSessions.filter((stored) => dates.has(stored.date));
  if (candidates.length === 0) return sessions;
  const storedByContent = groupBy(candidates, getContentKey);
  return sessions.filter((session) => {
    const group = storedByContent.get(getContentKey(session)) ?? [];
    const nameKey = getMatchKey(session.dayName);
    const index = group.findIndex(
      (stored) =>
        hasCommonExercise(session, stored) ||
        (nameKey !== '' && getMatchKey(stored.dayName) === nameKey),
    );
    if (index !== -1) group.splice(index, 1);
    return index === -1;
  });
}

/** Returns the `sessions` that `storedSessions` does not hold, under any id. */
export function excludeStoredSessions(sessions, storedSessions) {
  if (sessions.length === 0 || storedSessions.length === 0) return sessions;
  const readNameKey = memoize(getMatchKey);
  const getStartKey = (session) =>
    `${formatStartTime(session).slice(0, MINUTE_TEXT_LENGTH)}|${readNameKey(session.dayName)}`;

  const storedById = groupBy(storedSessions, getBaseId);
  const storedByStart = groupBy(storedSessions, getStartKey);
  const matchedSessions = new Set();
  const unmatchedSessions = sessions.filter((session) => {
    const match = [
      ...(storedById.get(getBaseId(session)) ?? []),
      ...(storedByStart.get(getStartKey(session)) ?? []),
      // A date alone does not identify a workout: two logs may cover the same day.
    ].find((stored) => !session.isDateOnly || hasCommonExercise(session, stored));
    matchedSessions.add(match);
    return !match;
  });
  return excludeByContent(
    unmatchedSessions,
    storedSessions.filter((stored) => !matchedSessions.has(stored)),
  );
}
