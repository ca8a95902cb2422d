import { getLight } from '../../src/training/readiness';

test.each([
  [20, 'green'],
  [16, 'green'],
  [15, 'yellow'],
  [11, 'yellow'],
  [10, 'red'],
  [4, 'red'],
])('a score of %i is %s', (score, expected) => {
  expect(getLight(score, [])).toBe(expected);
});

test.each([
  ['sharp', 18, 'yellow'],
  ['sharp', 8, 'red'],
  ['dull', 18, 'green'],
])('%s pain with a score of %i is %s', (kind, score, expected) => {
  expect(getLight(score, [{ zone: 'knee', kind }])).toBe(expected);
});
