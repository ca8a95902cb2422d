import { MINUTE_MS, toLocalDate } from '../../utils/time';

const NOON = { hour: 12, minute: 0, second: 0, offsetMinutes: null };

export function formatCalendarDate({ year, month, day }) {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Whether a result of `parseDate` names two different days, as 03/04/2025 does. */
export function isAmbiguousDate({ dayFirst, monthFirst }) {
  return Boolean(dayFirst && monthFirst) && dayFirst.day !== monthFirst.day;
}

/** Returns 'dayFirst' or 'monthFirst' for the parsed dates of a file, or null if they cannot tell. */
export function detectDateOrder(dates) {
  const fitsDayFirst = dates.every((date) => date.dayFirst);
  const fitsMonthFirst = dates.every((date) => date.monthFirst);
  if (fitsDayFirst && fitsMonthFirst) return dates.some(isAmbiguousDate) ? null : 'dayFirst';
  if (fitsDayFirst) return 'dayFirst';
  return fitsMonthFirst ? 'monthFirst' : null;
}

const isMidnight = ({ hour, minute, second }) => hour + minute + second === 0;

/** A spreadsheet may add 00:00 to every plain date, which is no time of day. */
export function hasTimesOfDay(dates) {
  return dates.some(({ time }) => time && !isMidnight(time));
}

/** Whether a result of `parseDate` is at exactly 00:00:00 in local time. */
export function isLocalMidnight({ time }) {
  return time !== null && time.offsetMinutes === null && isMidnight(time);
}

/**
 * Returns `{ timestamp, date, wallClock, isDateOnly }` for a result of `parseDate`, or null when
 * it is impossible in `dateOrder`. `wallClock` is the written time read as UTC, so it is the same
 * in every time zone.
 */
export function resolveDate(parsedDate, { dateOrder, hasTimes }) {
  const calendarDate = parsedDate[dateOrder];
  if (!calendarDate) return null;
  const isDateOnly = !hasTimes || !parsedDate.time;
  const { year, month, day } = calendarDate;
  const { hour, minute, second, offsetMinutes } = isDateOnly ? NOON : parsedDate.time;
  const wallClock = Date.UTC(year, month - 1, day, hour, minute, second);
  if (offsetMinutes !== null) {
    const timestamp = wallClock - offsetMinutes * MINUTE_MS;
    return { timestamp, date: toLocalDate(timestamp), wallClock, isDateOnly };
  }
  const timestamp = new Date(year, month - 1, day, hour, minute, second).getTime();
  return { timestamp, date: formatCalendarDate(calendarDate), wallClock, isDateOnly };
}
