import { MAX_FRACTION_DIGITS } from '../utils/parseNumber';

export function createNumberFormats(locale) {
  const options = { maximumFractionDigits: MAX_FRACTION_DIGITS };
  const displayFormat = new Intl.NumberFormat(locale, options);
  const inputFormat = new Intl.NumberFormat(locale, { ...options, useGrouping: false });

  return {
    /** "6,430" or "62,5" */
    formatNumber: (value) => displayFormat.format(value),
    /** Text for a field, which `parseNumber` reads back: no grouping, and empty for null. */
    formatNumberInput: (value) => (value === null ? '' : inputFormat.format(value)),
  };
}
