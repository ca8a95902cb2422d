import { convertWeight } from '../../training/weights';
import { groupBy } from '../../utils/collections';
import { memoize } from '../collections';
import { getMatchKey } from '../names';
import { PROGRESS_RANGES, visitInChunks } from '../progress';
import { buildSession, getBaseSessionId } from './buildSession';
import { formatStartTime } from './formatStartTime';

const CHUNKS = { chunkSize: 100, range: PROGRESS_RANGES.records };
const ID_NUMBER_SEPARATOR = '~';
const MINUTE_TEXT_LENGTH = 'YYYY-MM-DD HH:mm'.length;

const getBaseId = (session) => session.id.split(ID_NUMBER_SEPARATOR)[0];

function hasCommonExercise(first, second) {
  const exerciseIds = new Set(first.exercises.map((entry) => entry.exerciseId));
  return second.exercises.some((entry) => exerciseIds.has(entry.exerciseId));
}

function getSetsKey(session) {
  return session.exercises
    .flatMap((entry) => entry.sets)
    .map(({ weight, unit, reps }) => `${Math.round(convertWeight(weight, unit, 'kg'))}x${reps}`)
    .sort()
    .join();
}

/** Returns the `sessions` that `storedSessions` does not hold. */
function excludeStoredSessions(sessions, storedSessions) {
  if (storedSessions.length === 0) return sessions;
  const readNameKey = memoize(getMatchKey);
  const getStartKey = (session) =>
    `${formatStartTime(session).slice(0, MINUTE_TEXT_LENGTH)}|${readNameKey(session.dayName)}`;
  const getDayKey = (session) => `${session.date}|${readNameKey(session.dayName)}`;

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

  // The time differs after a change of time zone, or when a spreadsheet dropped it. The day and
  // the sets then identify the session, and each stored session accounts for one of the file.
  const getContentKey = (session) => `${getDayKey(session)}|${getSetsKey(session)}`;
  const unmatchedDayKeys = new Set(unmatchedSessions.map(getDayKey));
  const candidates = storedSessions.filter(
    (stored) => !matchedSessions.has(stored) && unmatchedDayKeys.has(getDayKey(stored)),
  );
  if (candidates.length === 0) return unmatchedSessions;
  const storedByContent = groupBy(candidates, getContentKey);
  return unmatchedSessions.filter((session) => !storedByContent.get(getContentKey(session))?.pop());
}

/** Returns `{ fileSessions, newSessions }`, both newest first, for `workouts`, oldest first. */
export function* buildSessions({ workouts, storedSessions }) {
  const takenIds = new Set(storedSessions.map((session) => session.id));
  const fileSessions = [];
  yield* visitInChunks(workouts, CHUNKS, (workout) => {
    const baseId = getBaseSessionId(workout);
    let id = baseId;
    for (let number = 2; takenIds.has(id); number += 1) id = baseId + ID_NUMBER_SEPARATOR + number;
    takenIds.add(id);
    fileSessions.push(buildSession(id, workout));
  });
  fileSessions.reverse();
  return { fileSessions, newSessions: excludeStoredSessions(fileSessions, storedSessions) };
}
