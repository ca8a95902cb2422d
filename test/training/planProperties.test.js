import * as fc from 'fast-check';

import { buildPerformance, buildPlan } from '../support/planInput';

const RUN_OPTIONS = { seed: 20270110, numRuns: 500 };
const SHARP_SHOULDER = [{ zone: 'shoulder', kind: 'sharp' }];

const setArbitrary = fc.record({
  weight: fc.integer({ min: 0, max: 100_000 }).map((hundredths) => hundredths / 100),
  reps: fc.integer({ min: 1, max: 20 }),
  unit: fc.constant('kg'),
  kind: fc.constant('working'),
});
const performanceArbitrary = fc
  .record({
    sets: fc.array(setArbitrary, { minLength: 1, maxLength: 5 }),
    source: fc.constantFrom('app', 'import'),
    plannedSets: fc.integer({ min: 1, max: 5 }),
  })
  .map((fields) => buildPerformance('', fields));
const inputArbitrary = fc.record({
  history: fc.array(performanceArbitrary, { minLength: 1, maxLength: 3 }),
  item: fc.record({
    sets: fc.integer({ min: 1, max: 10 }),
    repMin: fc.constant(1),
    repMax: fc.integer({ min: 1, max: 12 }),
  }),
  exercise: fc.record({
    equipment: fc.constantFrom('barbell', 'dumbbell', 'bodyweight'),
    unit: fc.constantFrom('kg', 'lb'),
    increment: fc.constantFrom(0.25, 1, 1.1, 1.25, 2, 2.5, 5, 10),
    isAssisted: fc.boolean(),
  }),
});

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), RUN_OPTIONS);
}

test('every computed weight is a multiple of the increment between 0 and 1000', () => {
  assertProperty(inputArbitrary, (input) => {
    const yellowPlan = buildPlan(input);
    const computedWeights = [
      buildPlan({ ...input, light: 'red' }).rows,
      buildPlan({ ...input, pains: SHARP_SHOULDER }).trainLightRows,
      yellowPlan.jumpRows ?? [],
    ].flatMap((rows) => rows.filter((row, i) => row.weight !== yellowPlan.rows[i].weight));

    for (const { weight } of computedWeights) {
      expect(String(weight)).toMatch(/^(\d{1,3}(\.\d{1,2})?|1000)$/);
      expect(Math.round(weight * 100) % Math.round(input.exercise.increment * 100)).toBe(0);
    }
  });
});

test('a red day is never harder than a yellow day', () => {
  assertProperty(inputArbitrary, (input) => {
    const yellowRows = buildPlan(input).rows;
    const redRows = buildPlan({ ...input, light: 'red' }).rows;
    const direction = input.exercise.isAssisted ? -1 : 1;

    expect(redRows.length).toBeLessThanOrEqual(yellowRows.length);
    redRows.forEach((row, index) => {
      expect(row.weight * direction).toBeLessThanOrEqual(yellowRows[index].weight * direction);
      expect(row.reps).toBeLessThanOrEqual(yellowRows[index].reps);
    });
  });
});

test('a reduced performance never moves the baseline', () => {
  assertProperty(inputArbitrary, performanceArbitrary, (input, performance) => {
    const { rows, jumpRows } = buildPlan(input);
    const history = [...input.history, { ...performance, isReduced: true }];

    expect(buildPlan({ ...input, history })).toMatchObject({ rows, jumpRows });
  });
});
