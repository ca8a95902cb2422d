import { MAX_FRACTION_DIGITS } from '../utils/parseNumber';

export function createNumberFormats(t, locale) {
  const options = { maximumFractionDigits: MAX_FRACTION_DIGITS };
  const displayFormat = new Intl.NumberFormat(locale, options);
  const inputFormat = new Intl.NumberFormat(locale, { ...options, useGrouping: false });

  /** The message for an `error` of `validateNumber`. */
  function formatNumberError({ code, params }) {
    const entries = Object.entries(params).map(([name, value]) => [
      name,
      inputFormat.format(value),
    ]);
    return t(`common.validation.${code}`, Object.fromEntries(entries));
  }

  return {
    formatNumberError,
    /** "6,430" or "62,5" */
    formatNumber: (value) => displayFormat.format(value),
    /** Text for a field, which `parseNumber` reads back: no grouping, and empty for null. */
    formatNumberInput: (value) => (value === null ? '' : inputFormat.format(value)),
  };
}
