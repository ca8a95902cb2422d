import { getField, getFields } from '../csv/records';
import { memoize } from '../memoize';
import { isWeight } from '../values/parseNumbers';
import { createCommaCounter } from './createCommaCounter';

/**
 * FitNotes leaves commas in an exercise name unquoted, which shifts the cells after it. Returns a
 * function from a record to the record with its name rejoined, or to null when that is impossible.
 */
export function createNameJoiner(header) {
  const { columns, width } = header;
  const countCommas = createCommaCounter(header);
  const isWeightCell = memoize(isWeight);

  return (record) => {
    const { prefix, suffix } = record;
    const hasSurplus = prefix.length + suffix.length > width;
    if (!hasSurplus && isWeightCell(getField(record, columns.weight))) return record;

    const fields = getFields(record);
    const commaCount = countCommas(fields);
    if (commaCount === undefined) return null;
    if (commaCount === 0) return record;
    const nameParts = fields.splice(columns.exercise, commaCount + 1);
    fields.splice(columns.exercise, 0, nameParts.join(','));
    return { prefix: fields.slice(0, prefix.length), suffix: fields.slice(prefix.length) };
  };
}
