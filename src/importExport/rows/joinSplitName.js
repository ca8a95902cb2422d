import { getFields } from '../csv/records';
import { parseWeight } from '../values/parseNumbers';

/** Rejoins an exercise name that FitNotes wrote with unquoted commas. */
export function joinSplitName(record, { columns, width }) {
  if (record.prefix.length + record.suffix.length <= width) return record;
  const fields = getFields(record);
  const isWeight = (cell = '') => !Number.isNaN(parseWeight(cell, '.').weight);
  let surplusCount = 0;
  while (width + surplusCount < fields.length && !isWeight(fields[columns.weight + surplusCount])) {
    surplusCount += 1;
  }
  const nameParts = fields.splice(columns.exercise, surplusCount + 1);
  fields.splice(columns.exercise, 0, nameParts.join(','));
  return { prefix: fields.splice(0, record.prefix.length), suffix: fields };
}
