import { indexById } from '../../utils/collections';
import { DAY_MS } from '../../utils/time';
import { createUniqueNamer } from '../names';
import { groupRoutineDays } from './groupRoutineDays';
import { suggestItems } from './suggestItems';

const WINDOW_DAYS = 8 * 7;
const RETIRED_AFTER_DAYS = 4 * 7;
const MAX_DAY_COUNT = 7;

// Bounds the pairwise comparison of sessions: two a day for the whole window.
const MAX_SESSION_COUNT = 2 * WINDOW_DAYS;

function isWithinDays(session, latestSession, dayCount) {
  return Date.parse(latestSession.date) - Date.parse(session.date) < dayCount * DAY_MS;
}

/** A mistyped future date must not move the window away from the real sessions. */
function getRecentSessions(sessions, now) {
  const finishedSessions = sessions.filter((session) => session.state === 'finished');
  const latestIndex = Math.max(
    0,
    finishedSessions.findIndex((session) => Date.parse(session.startedAt) <= now + DAY_MS),
  );
  return finishedSessions
    .slice(latestIndex, latestIndex + MAX_SESSION_COUNT)
    .filter((session) => isWithinDays(session, finishedSessions[latestIndex], WINDOW_DAYS));
}

/**
 * Returns the routine of the last eight weeks of `sessions` (newest first) as
 * `[{ name, items, lastStartedAt }]`, or [] when nothing repeats. The day trained longest ago comes
 * first, since it is due next. `getDayName(number)` names a day that the file does not name.
 */
export function suggestRoutine({ sessions, exercises, now, getDayName }) {
  const exercisesById = indexById(exercises);
  const days = groupRoutineDays(getRecentSessions(sessions, now))
    .map((group) => ({
      name: group.name,
      latestSession: group.sessions[0],
      items: suggestItems(group.sessions, exercisesById),
    }))
    .filter((day) => day.items.length > 0)
    .sort(
      (first, second) =>
        Date.parse(second.latestSession.startedAt) - Date.parse(first.latestSession.startedAt),
    );

  const createName = createUniqueNamer([]);
  return days
    .filter((day) => isWithinDays(day.latestSession, days[0].latestSession, RETIRED_AFTER_DAYS))
    .slice(0, MAX_DAY_COUNT)
    .reverse()
    .map(({ name, items, latestSession }, index) => ({
      name: createName(name ?? getDayName(index + 1)),
      items,
      lastStartedAt: latestSession.startedAt,
    }));
}
