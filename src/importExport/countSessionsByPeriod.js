import { DAY_MS } from '../utils/time';

const WEEK_MS = 7 * DAY_MS;

/**
 * Divides the span of `dates` (YYYY-MM-DD, oldest first, at least one) into at most
 * `maxPeriodCount` equal periods of whole weeks, and returns the number of dates in each.
 */
export function countSessionsByPeriod(dates, maxPeriodCount) {
  const startTime = Date.parse(dates[0]);
  const getWeekIndex = (date) => Math.floor((Date.parse(date) - startTime) / WEEK_MS);
  const weekCount = getWeekIndex(dates.at(-1)) + 1;
  const weeksPerPeriod = Math.ceil(weekCount / maxPeriodCount);
  const counts = Array(Math.ceil(weekCount / weeksPerPeriod)).fill(0);
  for (const date of dates) counts[Math.floor(getWeekIndex(date) / weeksPerPeriod)] += 1;
  return counts;
}
