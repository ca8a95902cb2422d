// Arithmetic on calendar dates (YYYY-MM-DD) and months (YYYY-MM). It runs in UTC, so no time zone
// or daylight saving change shifts a day.

import { DAY_MS } from './time';

export const MONTHS_PER_YEAR = 12;
const DAYS_PER_WEEK = 7;

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getYear(date) {
  return date.slice(0, 4);
}

/** Returns the days since 1970-01-01. */
export function toDayNumber(date) {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber) {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the months since January of year 0, for a date or a month. */
export function toMonthNumber(date) {
  return Number(getYear(date)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

function fromMonthNumber(monthNumber) {
  const year = Math.floor(monthNumber / MONTHS_PER_YEAR);
  return `${year}-${String((monthNumber % MONTHS_PER_YEAR) + 1).padStart(2, '0')}`;
}

export function listMonths(year) {
  const january = Number(year) * MONTHS_PER_YEAR;
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => fromMonthNumber(january + index));
}

export function getFirstDayNumber(monthNumber) {
  return toDayNumber(`${fromMonthNumber(monthNumber)}-01`);
}

/** Returns the same day `monthCount` months before `date`, or the last day of a shorter month. */
export function subtractMonths(date, monthCount) {
  const monthNumber = toMonthNumber(date) - monthCount;
  const sameDay = getFirstDayNumber(monthNumber) + Number(date.slice(8)) - 1;
  return fromDayNumber(Math.min(sameDay, getFirstDayNumber(monthNumber + 1) - 1));
}

/** Returns the weeks of `month`, each seven dates from `firstWeekday`, with null outside it. */
export function getMonthWeeks(month, firstWeekday) {
  const monthNumber = toMonthNumber(month);
  const firstDay = getFirstDayNumber(monthNumber);
  const dayCount = getFirstDayNumber(monthNumber + 1) - firstDay;
  const weekday = new Date(firstDay * DAY_MS).getUTCDay();
  const leadingCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const offset = weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount;
      return offset >= 0 && offset < dayCount ? fromDayNumber(firstDay + offset) : null;
    }),
  );
}
