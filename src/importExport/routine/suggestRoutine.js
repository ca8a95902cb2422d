import { isFinished } from '../../training/history';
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

function getRecentSessions(sessions) {
  const finishedSessions = sessions.filter(isFinished).slice(0, MAX_SESSION_COUNT);
  return finishedSessions.filter((session) =>
    isWithinDays(session, finishedSessions[0], WINDOW_DAYS),
  );
}

/**
 * Returns the routine of the last eight weeks of `sessions` (newest first) as
 * `[{ name, items, lastStartedAt }]`, or [] when nothing repeats. The day trained longest ago comes
 * first, since it is due next. `getDayName(number)` names a day that the file does not name.
 */
export function suggestRoutine({ sessions, exercises, getDayName }) {
  const exercisesById = indexById(exercises);
  const days = groupRoutineDays(getRecentSessions(sessions))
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
