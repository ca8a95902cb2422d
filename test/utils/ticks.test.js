import * as fc from 'fast-check';

import { fromDayNumber, toDayNumber } from '../../src/utils/calendar';
import { getTimeTicks, getValueTicks, TICK_STEPS } from '../../src/utils/ticks';

const RUN_OPTIONS = { seed: 1 };

describe('getValueTicks', () => {
  test.each([
    [47.5, 62.5, [45, 50, 55, 60, 65]],
    [60, 600, [0, 200, 400, 600]],
    [60, 60, [57.5, 60, 62.5]],
    [0, 0, [0, 2.5]],
  ])('covers %d to %d with %j', (min, max, expectedTicks) => {
    expect(getValueTicks(min, max, TICK_STEPS.weight)).toEqual(expectedTicks);
  });

  test('gives whole numbers for reps', () => {
    expect(getValueTicks(5, 8, TICK_STEPS.reps)).toEqual([4, 5, 6, 7, 8]);
  });

  test('encloses any weights up to 1000 kg in pounds with two to six ticks', () => {
    const weight = fc.integer({ min: 0, max: 220_500 }).map((hundredths) => hundredths / 100);

    fc.assert(
      fc.property(weight, weight, (a, b) => {
        const ticks = getValueTicks(Math.min(a, b), Math.max(a, b), TICK_STEPS.weight);

        expect(ticks[0]).toBeLessThanOrEqual(Math.min(a, b));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(a, b));
        expect([2, 3, 4, 5, 6]).toContain(ticks.length);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('getTimeTicks', () => {
  test.each([
    ['2027-01-07', '2027-01-07', ['2027-01-07']],
    ['2026-12-20', '2027-01-10', ['2026-12-20', '2026-12-27', '2027-01-03', '2027-01-10']],
    ['2026-10-15', '2027-01-11', ['2026-11-01', '2026-12-01', '2027-01-01']],
    ['2026-01-12', '2027-01-11', ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']],
    ['2021-06-01', '2027-01-11', ['2022-01-01', '2024-01-01', '2026-01-01']],
  ])('marks %s to %s at %j', (firstDate, lastDate, expectedDates) => {
    const { dayNumbers } = getTimeTicks(toDayNumber(firstDate), toDayNumber(lastDate), 4);

    expect(dayNumbers.map(fromDayNumber)).toEqual(expectedDates);
  });

  test('keeps one to three ticks inside any interval of up to 40 years', () => {
    fc.assert(
      fc.property(fc.nat(21_000), fc.nat(14_600), (firstDay, dayCount) => {
        const { dayNumbers } = getTimeTicks(firstDay, firstDay + dayCount, 3);

        expect([1, 2, 3]).toContain(dayNumbers.length);
        expect(dayNumbers[0]).toBeGreaterThanOrEqual(firstDay);
        expect(dayNumbers.at(-1)).toBeLessThanOrEqual(firstDay + dayCount);
      }),
      RUN_OPTIONS,
    );
  });
});
