import { fromDayNumber, getFirstDayNumber, MONTHS_PER_YEAR, toMonthNumber } from './calendar';

const LARGE_STEPS = [5, 10, 20, 25, 50, 100, 200, 250, 500, 1000];

/** The distances between value ticks that suit each quantity. */
export const TICK_STEPS = { weight: [2.5, ...LARGE_STEPS], reps: [1, 2, ...LARGE_STEPS] };

const MAX_VALUE_INTERVAL_COUNT = 5;
const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6];
const YEAR_STEPS = [1, 2, 5, 10, 20, 50];

function listSteps(first, last, step) {
  const count = Math.max(0, Math.floor((last - first) / step) + 1);
  return Array.from({ length: count }, (_, index) => first + index * step);
}

/**
 * Returns multiples of one of `steps`, ascending, from below `min` (but not below 0) to `max` or above.
 * A flat line gets one step on each side.
 */
export function getValueTicks(min, max, steps) {
  const getBounds = (step) => ({
    first: Math.max(0, Math.ceil(min / step) - 1) * step,
    last: (min === max ? Math.floor(max / step) + 1 : Math.ceil(max / step)) * step,
  });
  const step = steps.find((candidate) => {
    const { first, last } = getBounds(candidate);
    return (last - first) / candidate <= MAX_VALUE_INTERVAL_COUNT;
  });
  const { first, last } = getBounds(step);
  return listSteps(first, last, step);
}

function listMonthStarts(firstDay, lastDay, monthStep) {
  const firstMonth = toMonthNumber(fromDayNumber(firstDay - 1)) + 1;
  const lastMonth = toMonthNumber(fromDayNumber(lastDay));
  return listSteps(Math.ceil(firstMonth / monthStep) * monthStep, lastMonth, monthStep);
}

/**
 * Returns `{ unit, dayNumbers }`: at most `maxCount` ticks from the day number `firstDay` to
 * `lastDay`. `unit` is 'day', or 'month' when every tick is the first day of a month.
 */
export function getTimeTicks(firstDay, lastDay, maxCount) {
  const dayStep = DAY_STEPS.find((step) => (lastDay - firstDay) / step <= maxCount - 1);
  if (dayStep) return { unit: 'day', dayNumbers: listSteps(firstDay, lastDay, dayStep) };

  const monthSteps = [...MONTH_STEPS, ...YEAR_STEPS.map((step) => step * MONTHS_PER_YEAR)];
  const monthNumbers = monthSteps
    .map((step) => listMonthStarts(firstDay, lastDay, step))
    .find((candidates) => candidates.length <= maxCount);
  return monthNumbers?.length >= 2
    ? { unit: 'month', dayNumbers: monthNumbers.map(getFirstDayNumber) }
    : { unit: 'day', dayNumbers: [firstDay, lastDay] };
}
