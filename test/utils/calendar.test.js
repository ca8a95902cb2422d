import { getMonthWeeks, subtractMonths } from '../../src/utils/calendar';

test('starts December 2026 in the second column of a week that starts on Monday', () => {
  expect(getMonthWeeks('2026-12', 1)[0].slice(0, 3)).toEqual([null, '2026-12-01', '2026-12-02']);
});

test('starts December 2026 in the third column of a week that starts on Sunday', () => {
  expect(getMonthWeeks('2026-12', 0)[0].slice(0, 3)).toEqual([null, null, '2026-12-01']);
});

test.each([
  ['2027-02', 28, 4],
  ['2028-02', 29, 5],
  ['2026-03', 31, 6],
])('lays out %s as %i days in %i weeks', (month, dayCount, weekCount) => {
  const weeks = getMonthWeeks(month, 1);

  expect([weeks.flat().filter(Boolean).length, weeks.length]).toEqual([dayCount, weekCount]);
});

test.each([
  ['2027-01-11', 3, '2026-10-11'],
  ['2027-05-31', 3, '2027-02-28'],
  ['2028-02-29', 12, '2027-02-28'],
])('%s minus %i months is %s', (date, monthCount, expectedDate) => {
  expect(subtractMonths(date, monthCount)).toBe(expectedDate);
});
