const DAYS_PER_WEEK = 7;

// 1 January 2023 was a Sunday, which is weekday 0.
const SUNDAY = { year: 2023, monthIndex: 0, day: 1 };

function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Dates are YYYY-MM-DD. They are built and formatted in UTC, so no time zone shifts the day. */
export function createDateFormats({ locale, firstWeekday, today }) {
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each one is kept.
  const formatsByOptions = new Map();

  function formatTimestamp(timestamp, options) {
    const key = JSON.stringify(options);
    if (!formatsByOptions.has(key)) {
      formatsByOptions.set(key, new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
    }
    return formatsByOptions.get(key).format(timestamp);
  }

  function formatCalendarDate(date, options) {
    const [year, month, day = 1] = date.split('-').map(Number);
    return formatTimestamp(Date.UTC(year, month - 1, day), options);
  }

  function formatDay(date, options) {
    const isThisYear = date.slice(0, 4) === today?.slice(0, 4);
    return formatCalendarDate(date, {
      ...options,
      day: 'numeric',
      ...(!isThisYear && { year: 'numeric' }),
    });
  }

  function formatMonth(month) {
    return formatCalendarDate(month, { month: 'long', year: 'numeric' });
  }

  return {
    /** "Monday 11 January" */
    formatLongDate: (date) => capitalizeText(formatDay(date, { weekday: 'long', month: 'long' })),
    /** "Mon 11 Jan" */
    formatMediumDate: (date) =>
      capitalizeText(formatDay(date, { weekday: 'short', month: 'short' })),
    /** "11 Jan" */
    formatShortDate: (date) => formatDay(date, { month: 'short' }),
    /** From YYYY-MM or a date: "December 2026" */
    formatMonthTitle: (month) => capitalizeText(formatMonth(month)),
    /** The same inside a sentence, where Spanish has no capital. */
    formatMonth,
    /** From YYYY-MM or a date: "Dec" */
    formatShortMonth: (month) => formatCalendarDate(month, { month: 'short' }),
    /** `weekday` 0 is Sunday; `width` is 'long', 'short' or 'narrow'. */
    formatWeekday: (weekday, width = 'long') =>
      formatTimestamp(Date.UTC(SUNDAY.year, SUNDAY.monthIndex, SUNDAY.day + weekday), {
        weekday: width,
      }),
    /** The seven weekday numbers in the region's order. */
    weekdays: Array.from(
      { length: DAYS_PER_WEEK },
      (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
    ),
  };
}
