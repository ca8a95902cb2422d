import { getPlatesPerSide } from '../../src/training/plates';

test.each([
  [62.5, 'kg', [20, 1.25]],
  [20, 'kg', []],
  [225, 'lb', [45, 45]],
  [61, 'kg', null],
  [15, 'kg', null],
])('the plates per side for %d %s are %j', (weight, unit, expected) => {
  expect(getPlatesPerSide(weight, unit).plates).toEqual(expected);
});
