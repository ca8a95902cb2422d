import { LIMITS } from '../../src/constants/limits';
import { parseNumber, validateNumber } from '../../src/utils/parseNumber';

test.each([
  ['62.5', 62.5],
  ['62,5', 62.5],
  [' 60 ', 60],
  ['60,', 60],
  [',5', 0.5],
  ['-0', 0],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseNumber(text)).toBe(expectedValue);
});

test.each(['6,5,5', '1.000,5', '1e3', '0x10', '60 kg', '6 0', '.', ''])('rejects "%s"', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test.each([
  ['', { code: 'numberRequired', params: {} }],
  ['6,5,5', { code: 'notANumber', params: {} }],
  ['1,000', { code: 'tooManyDecimals', params: { max: 2 } }],
  ['1001', { code: 'outOfRange', params: { min: 0, max: 1000 } }],
  ['-5', { code: 'outOfRange', params: { min: 0, max: 1000 } }],
])('names the error of the weight "%s"', (text, expectedError) => {
  expect(validateNumber(text, LIMITS.weight)).toEqual({ value: null, error: expectedError });
});

test('rejects 8.5 as an integer', () => {
  expect(validateNumber('8.5', LIMITS.sets, { isInteger: true }).error.code).toBe('notAnInteger');
});

test('accepts an empty optional field as null', () => {
  const result = validateNumber(' ', LIMITS.weight, { isOptional: true });

  expect(result).toEqual({ value: null, error: null });
});
