import { getField } from '../csv/records';
import { createBlockParser } from './createBlockParser';
import { createSetParser, getFirstSetIndex } from './createSetParser';
import { joinSplitName } from './joinSplitName';

/**
 * `parseRow` turns a record with a prefix of `prefixFieldCount` fields into `{ isIgnored }`,
 * `{ skipReason }` or a row, `{ rowNumber, block, set }`. Rows share their block and their set, so
 * each is parsed once. `dateTexts` and `weightTexts` collect the distinct cells.
 */
export function createRowParser(header) {
  const { source, columns } = header;
  const prefixFieldCount = Math.min(columns.exercise + 1, getFirstSetIndex(columns));
  const { parseSet, weightTexts } = createSetParser(header, prefixFieldCount);
  const { parseBlock, dateTexts } = createBlockParser(header);

  const readKeyCells = (record) => ({
    date: getField(record, columns.date),
    workout: 'workout' in columns ? getField(record, columns.workout) : '',
    exercise: getField(record, columns.exercise),
  });

  function parseRow(fileRecord, rowNumber) {
    const record = source === 'fitNotes' ? joinSplitName(fileRecord, header) : fileRecord;
    const set = parseSet(record.suffix);
    if (set.isIgnored || set.skipReason) return set;
    const block = parseBlock(readKeyCells(record), record);
    return block.exerciseName ? { rowNumber, block, set } : { skipReason: 'noExerciseName' };
  }

  return { parseRow, prefixFieldCount, dateTexts, weightTexts };
}
