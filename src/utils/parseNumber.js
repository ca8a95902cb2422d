import { isWithinLimit } from '../constants/limits';

/** Two digits cover 1.25 kg plates, and reject "1,000" instead of reading it as 1. */
export const MAX_FRACTION_DIGITS = 2;

const NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Returns the number in typed `text`, with a decimal point or comma, or null if it is not one. */
export function parseNumber(text) {
  const trimmedText = text.trim();
  if (!NUMBER_PATTERN.test(trimmedText)) return null;
  // Adding 0 turns -0 into 0.
  return Number(trimmedText.replace(',', '.')) + 0;
}

function createFailure(code, params = {}) {
  return { value: null, error: { code, params } };
}

/**
 * Checks typed `text` against `limit`, an entry of LIMITS, and returns `{ value, error }`.
 * `error` is null or `{ code, params }`, whose message is `common.validation.<code>`.
 */
export function validateNumber(text, limit, { isInteger = false, isOptional = false } = {}) {
  if (text.trim() === '') {
    return isOptional ? { value: null, error: null } : createFailure('numberRequired');
  }
  const value = parseNumber(text);
  if (value === null) return createFailure('notANumber');
  if (isInteger && !Number.isInteger(value)) return createFailure('notAnInteger');

  const [, fractionDigits = ''] = text.trim().split(/[.,]/);
  if (fractionDigits.length > MAX_FRACTION_DIGITS) {
    return createFailure('tooManyDecimals', { max: MAX_FRACTION_DIGITS });
  }
  if (!isWithinLimit(value, limit)) {
    return createFailure('outOfRange', { min: limit.min, max: limit.max });
  }
  return { value, error: null };
}
