import { getSearchKey } from '../../utils/text';
import { DAY_MS, SECOND_MS } from '../../utils/time';

// English, Spanish, Portuguese, French, German, Italian and Dutch, without accents.
const MONTH_PREFIXES = [
  ['jan', 'ene', 'gen'],
  ['feb', 'fev'],
  ['mar', 'mrz', 'mrt', 'maa'],
  ['apr', 'abr', 'avr'],
  ['may', 'mai', 'mag', 'mei'],
  ['jun', 'juin', 'giu'],
  ['jul', 'juil', 'lug'],
  ['aug', 'ago', 'aou'],
  ['sep', 'set'],
  ['oct', 'okt', 'out', 'ott'],
  ['nov'],
  ['dec', 'dic', 'dez'],
];
const MONTHS_BY_PREFIX = new Map(
  MONTH_PREFIXES.flatMap((prefixes, index) => prefixes.map((prefix) => [prefix, index + 1])),
);
const MONTH_NAME = new RegExp(`(?<![a-z])(${MONTH_PREFIXES.flat().join('|')})`, 'g');
const TIME =
  /t?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?: *([ap])\.? ?m\b\.?)?(?: ?(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?)/;
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const SERIAL_NUMBER_OF_UNIX_EPOCH = 25569;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const NON_ASCII = /[^ -~]/;
const MAX_TEXT_LENGTH = 80;
const YEAR_RANGE = { min: 1970, max: 2099 };

function createCalendarDate(yearText, month, day) {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  if (year < YEAR_RANGE.min || year > YEAR_RANGE.max || month < 1 || month > 12) return null;
  const isInMonth = day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return isInMonth ? { year, month, day } : null;
}

/** Returns the month of the last month name: a weekday such as "mar." (martes) comes before it. */
function findMonth(text) {
  const prefixes = text.match(MONTH_NAME);
  return prefixes ? MONTHS_BY_PREFIX.get(prefixes[prefixes.length - 1]) : 0;
}

const createUnambiguousDate = (date) => ({ dayFirst: date, monthFirst: date });

function parseCalendarDate(text) {
  const numbers = COMPACT_DATE.exec(text.trim())?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  if (numbers.length === 2) {
    const month = findMonth(text);
    return createUnambiguousDate(
      first.length === 4
        ? createCalendarDate(first, month, Number(second))
        : createCalendarDate(second, month, Number(first)),
    );
  }
  if (numbers.length !== 3) return createUnambiguousDate(null);
  if (first.length === 4) {
    return createUnambiguousDate(createCalendarDate(first, Number(second), Number(third)));
  }
  return {
    dayFirst: createCalendarDate(third, Number(second), Number(first)),
    monthFirst: createCalendarDate(third, Number(first), Number(second)),
  };
}

function parseTime(match) {
  const [, hourText, minute, second = 0, meridiem, utcName, sign, offsetHour, offsetMinute] = match;
  let hour = Number(hourText);
  if (meridiem && hour <= 12) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  if (hour > 23 || Number(minute) > 59 || Number(second) > 59) return null;
  let offsetMinutes = utcName ? 0 : null;
  if (sign) offsetMinutes = Number(`${sign}1`) * (offsetHour * 60 + Number(offsetMinute ?? 0));
  return { hour, minute: Number(minute), second: Number(second), offsetMinutes };
}

function convertSerialNumber(text) {
  const dayCount = Number(text.replace(',', '.')) - SERIAL_NUMBER_OF_UNIX_EPOCH;
  const timestamp = Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS;
  return new Date(timestamp).toISOString().slice(0, Number.isInteger(dayCount) ? 10 : 19);
}

/**
 * Returns `{ dayFirst, monthFirst, time }`, or null when `cell` is no date. The first two are
 * `{ year, month, day }` under each reading of a date such as 03/04/2025, or null where that
 * reading is impossible. `time` is `{ hour, minute, second, offsetMinutes }` or null.
 */
export function parseDate(cell) {
  if (cell.length > MAX_TEXT_LENGTH) return null;
  const text = NON_ASCII.test(cell) ? getSearchKey(cell) : cell.trim().toLowerCase();
  if (SERIAL_NUMBER.test(text)) return parseDate(convertSerialNumber(text));
  const timeMatch = TIME.exec(text);
  const time = timeMatch && parseTime(timeMatch);
  if (timeMatch && !time) return null;
  const { dayFirst, monthFirst } = parseCalendarDate(
    timeMatch ? text.replace(timeMatch[0], ' ') : text,
  );
  return dayFirst || monthFirst ? { dayFirst, monthFirst, time } : null;
}
