import { convertToExerciseUnit, roundToIncrement, stepWeight } from '../../src/training/weights';

test.each([
  [60, 1, 62.5],
  [60, -1, 57.5],
  [61, 1, 62.5],
  [61, -1, 60],
  [0, -1, 0],
  [1000, 1, 1000],
])('stepping %d by %d with a 2.5 increment gives %d', (weight, direction, expected) => {
  expect(stepWeight(weight, 2.5, direction)).toBe(expected);
});

test('rounds without floating-point residue', () => {
  expect(roundToIncrement(3.3, 1.1)).toBe(3.3);
});

test('converts a small load to one increment instead of zero', () => {
  expect(convertToExerciseUnit({ weight: 1, unit: 'kg' }, { unit: 'lb', increment: 5 })).toBe(5);
});
