import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter } from '../../src/i18n/format';
import { MINUTE_MS } from '../../src/utils/time';

const BARBELL = { equipment: 'barbell', unit: 'kg', isAssisted: false };
const BODYWEIGHT = { equipment: 'bodyweight', unit: 'kg', isAssisted: false };
const ASSISTED = { equipment: 'machine', unit: 'kg', isAssisted: true };

function buildFormatter({ language = 'en', ...overrides } = {}) {
  const preferences = { regionCode: 'GB', firstWeekday: 1, uses24HourClock: true, ...overrides };
  return createFormatter({ t: createI18n(language).t, language, preferences, today: '2027-01-11' });
}

function buildSets(weight, repCounts, unit) {
  return repCounts.map((reps) => ({ weight, reps, unit }));
}

test.each([
  ['en', 'GB', '16,430.5'],
  ['es', 'ES', '16.430,5'],
  ['es', 'MX', '16,430.5'],
  ['es', null, '16.430,5'],
])('formats 16430.5 in %s and region %s as %s', (language, regionCode, expectedText) => {
  expect(buildFormatter({ language, regionCode }).formatNumber(16430.5)).toBe(expectedText);
});

test('formats the limits in a number error with the decimal comma', () => {
  const { formatNumberError } = buildFormatter({ language: 'es', regionCode: 'ES' });

  const message = formatNumberError({ code: 'outOfRange', params: { min: 0.25, max: 50 } });

  expect(message).toBe('Debe estar entre 0,25 y 50');
});

test.each([
  ['62.5 kg × 8', buildSets(62.5, [8]), BARBELL],
  ['135 lb × 5', buildSets(135, [5], 'lb'), BARBELL],
  ['60 kg × 12, 12, 11', buildSets(60, [12, 12, 11]), BARBELL],
  ['60 kg × 12, 12 · 55 kg × 10', [...buildSets(60, [12, 12]), ...buildSets(55, [10])], BARBELL],
  ['1 rep', buildSets(0, [1]), BODYWEIGHT],
  ['8, 7, 6 reps', buildSets(0, [8, 7, 6]), BODYWEIGHT],
  ['+10 kg × 6', buildSets(10, [6]), BODYWEIGHT],
  ['25 kg assistance × 8', buildSets(25, [8]), ASSISTED],
])('formats sets as "%s"', (expectedText, sets, exercise) => {
  expect(buildFormatter().formatSets(sets, exercise)).toBe(expectedText);
});

test.each([
  ['3 × 10 · 55 kg', buildSets(55, [10, 10, 10]), BARBELL],
  ['3 × 9–11 · 55 kg', buildSets(55, [11, 10, 9]), BARBELL],
  ['2 × 8', buildSets(null, [8, 8]), BARBELL],
  ['2 × 8', buildSets(0, [8, 8]), BODYWEIGHT],
  ['2 × 8 · 25 kg assistance', [...buildSets(25, [8]), ...buildSets(30, [8])], ASSISTED],
])('formats a plan as "%s"', (expectedText, rows, exercise) => {
  expect(buildFormatter().formatPlan(rows, exercise)).toBe(expectedText);
});

test.each([
  [90, '1:30'],
  [3725, '1:02:05'],
  [-1, '0:00'],
])('formats a timer of %i seconds as %s', (seconds, expectedText) => {
  expect(buildFormatter().formatTimer(seconds)).toBe(expectedText);
});

test.each([
  [0.5, '30 s'],
  [52, '52 min'],
  [59.8, '1 h'],
  [72, '1 h 12 min'],
])('formats a duration of %d minutes as %s', (minutes, expectedText) => {
  expect(buildFormatter().formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
});

test.each([
  ['00:05', true, '0:05'],
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
])('formats %s with uses24HourClock %s as %s', (time, uses24HourClock, expectedText) => {
  expect(buildFormatter({ uses24HourClock }).formatTime(time)).toBe(expectedText);
});

test.each([
  ['2027-01-03', '3 Jan'],
  ['2026-12-29', '29 Dec 2026'],
])('adds the year only outside 2027: %s is %s', (date, expectedText) => {
  expect(buildFormatter().formatShortDate(date)).toBe(expectedText);
});

test('capitalizes a long Spanish date', () => {
  const { formatLongDate } = buildFormatter({ language: 'es', regionCode: 'ES' });

  expect(formatLongDate('2027-01-14')).toBe('Jueves, 14 de enero');
});

test("orders the weekdays from the region's first", () => {
  const { weekdays, formatWeekday } = buildFormatter({ firstWeekday: 1 });

  const names = weekdays.map((weekday) => formatWeekday(weekday, 'short'));

  expect(names).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
});
