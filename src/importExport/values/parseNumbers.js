import { parseNumber } from '../../utils/parseNumber';
import { getSearchKey } from '../../utils/text';

const GROUPED_THOUSANDS = /^[1-9]([., '])\d{3}$/;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d+$/i;
const WEIGHT_WITH_UNIT = /^(.*\d) ?([a-z]+)\.?$/;
const NO_VALUE = /^[-–—]?$/;
const BODYWEIGHT = /^(bw|body ?weight|peso corporal)$/;
// "10,8" lists two sets. Only a whole or a half rep is written with a decimal comma.
const REP_LIST = /,(?![05]0*$)/;
const MAX_TEXT_LENGTH = 40;

/** Stands for a unit such as plates or stone, whose weights cannot be stored. */
export const UNKNOWN_UNIT = 'unknown';

/** Returns 'kg', 'lb' or null. */
export function parseUnit(cell) {
  const text = getSearchKey(cell.normalize('NFKC'));
  if (/^(kgs?|kilos?|kilogram(me|o)?s?)\.?$/.test(text)) return 'kg';
  return /^(lbs?|pounds?|libras?)\.?$/.test(text) ? 'lb' : null;
}

/** Reads text that can only be a unit. Returns 'kg', 'lb', UNKNOWN_UNIT, or null for none. */
export function parseStatedUnit(cell) {
  return NO_VALUE.test(cell.trim()) ? null : (parseUnit(cell) ?? UNKNOWN_UNIT);
}

const isNoLoad = (text) => NO_VALUE.test(text) || BODYWEIGHT.test(text);

/** Parses a number with a decimal point or comma. Anything else is NaN. */
export function parseDecimal(cell) {
  if (cell.length > MAX_TEXT_LENGTH) return NaN;
  const text = cell.normalize('NFKC').trim();
  return SCIENTIFIC.test(text) ? Number(text.replace(',', '.')) : (parseNumber(text) ?? NaN);
}

/** Returns the decimal mark that the unambiguous `cells` use, or null when none has one. */
export function detectDecimalMark(cells) {
  const cell = cells.find((text) => /\d[.,](\d{1,2}|\d{4,})(?![\d.,])/.test(text));
  if (cell === undefined) return null;
  return cell.lastIndexOf(',') > cell.lastIndexOf('.') ? ',' : '.';
}

/**
 * Returns `{ weight, unit }`. `weight` is 0 for no load and NaN when unreadable; `unit` is that of
 * `parseStatedUnit`. `decimalMark` decides whether 1,250 is a fraction or a thousand.
 */
export function parseWeight(cell, decimalMark) {
  // Weight added to a bodyweight exercise is written +10.
  const text = getSearchKey(cell).replace(/^\+ ?(?=\d)/, '');
  if (text.length > MAX_TEXT_LENGTH) return { weight: NaN, unit: null };
  if (isNoLoad(text)) return { weight: 0, unit: null };
  const [, numberText = text, unitText = ''] = WEIGHT_WITH_UNIT.exec(text) ?? [];
  const unit = parseStatedUnit(unitText);
  const mark = GROUPED_THOUSANDS.exec(numberText)?.[1];
  const isGrouped = mark !== undefined && mark !== decimalMark;
  return { weight: parseDecimal(isGrouped ? numberText.replace(mark, '') : numberText), unit };
}

/** Whether `cell` holds a weight in a known unit, or no load. */
export function isWeight(cell) {
  const { weight, unit } = parseWeight(cell, '.');
  return !Number.isNaN(weight) && unit !== UNKNOWN_UNIT;
}

/** Returns the completed reps: 0 for an empty cell and NaN when unreadable. */
export function parseReps(cell) {
  const text = getSearchKey(cell);
  if (isNoLoad(text)) return 0;
  return REP_LIST.test(text) ? NaN : Math.floor(parseDecimal(cell));
}
