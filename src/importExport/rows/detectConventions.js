import { memoize } from '../memoize';
import { createQuestionResult } from '../results';
import { parseDate } from '../values/parseDate';
import { detectDecimalMark, parseWeight } from '../values/parseNumbers';
import {
  detectDateOrder,
  formatCalendarDate,
  hasTimesOfDay,
  isAmbiguousDate,
  isLocalMidnight,
  resolveDate,
} from '../values/resolveDates';

function createDateOrderQuestion(dateTexts, readDate) {
  const example = dateTexts.find((text) => isAmbiguousDate(readDate(text)));
  // A file that mixes 25/03 with 03/26 may have no date that reads both ways.
  if (example === undefined) return null;
  const { dayFirst, monthFirst } = readDate(example);
  return createQuestionResult('dateOrder', {
    example: example.trim(),
    dayFirstDate: formatCalendarDate(dayFirst),
    monthFirstDate: formatCalendarDate(monthFirst),
  });
}

/**
 * Decides from all its cells how the file writes dates and numbers. Returns `{ question }`, or
 * `{ readStart, readEnd, readWeight }`, which turn a cell into the result of `resolveDate` or
 * `parseWeight`.
 */
export function detectConventions({ dateTexts, weightTexts, delimiter, answers }) {
  const readDate = memoize(parseDate);
  const validDateTexts = dateTexts.filter(readDate);
  const dates = validDateTexts.map(readDate);
  const dateOrder = detectDateOrder(dates) ?? answers.dateOrder;
  const question = dateOrder ? null : createDateOrderQuestion(validDateTexts, readDate);
  if (question) return question;

  const hasTimes = hasTimesOfDay(dates);
  const decimalMark = detectDecimalMark(weightTexts) ?? (delimiter === ';' ? ',' : '.');
  const getOrder = (date) => dateOrder ?? (date.dayFirst ? 'dayFirst' : 'monthFirst');
  return {
    // Strong writes 00:00:00 for a workout that was entered without a time.
    readStart(text) {
      const date = readDate(text);
      const isTimed = date && hasTimes && !isLocalMidnight(date);
      return date && resolveDate(date, { dateOrder: getOrder(date), hasTimes: isTimed });
    },
    readEnd(text) {
      const date = parseDate(text);
      return date && resolveDate(date, { dateOrder: getOrder(date), hasTimes });
    },
    readWeight: memoize((text) => parseWeight(text, decimalMark)),
  };
}
