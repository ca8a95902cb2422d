import { getField, isBlankField } from '../csv/records';
import { createBlankFiller } from './createBlankFiller';
import { createBlockParser } from './createBlockParser';
import { createNameJoiner } from './createNameJoiner';
import { createSetParser, getFirstSetIndex } from './createSetParser';

const TOTAL_LABEL = /^\s*(sub|grand )?(total(e?s)?|suma?)( general)?\s*:?\s*$/i;

function createRow(rowNumber, block, set) {
  return block.exerciseName ? { rowNumber, block, set } : { skipReason: 'noExerciseName' };
}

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
  const joinName = createNameJoiner(header);
  const fillBlanks = createBlankFiller(columns);

  const readKeyCells = (record) => ({
    date: getField(record, columns.date),
    workout: getField(record, columns.workout),
    exercise: getField(record, columns.exercise),
  });

  function parseExportRow(record, rowNumber) {
    const set = parseSet(record.suffix);
    if (set.isIgnored || set.skipReason) return set;
    return createRow(rowNumber, parseBlock(readKeyCells(record), record), set);
  }

  function parseFitNotesRow(record, rowNumber) {
    const joinedRecord = joinName(record);
    if (joinedRecord) return parseExportRow(joinedRecord, rowNumber);
    return parseSet(record.suffix).isIgnored ? { isIgnored: true } : { skipReason: 'splitName' };
  }

  function parseSpreadsheetRow(record, rowNumber) {
    const set = parseSet(record.suffix);
    const cells = readKeyCells(record);
    const isTotal = TOTAL_LABEL.test(cells.date) || TOTAL_LABEL.test(cells.exercise);
    if (set.isIgnored || isTotal) return { isIgnored: true };
    // A row that is skipped may still hold the date or the name of the rows below it.
    const keyCells = fillBlanks(cells);
    const isHeading = set.skipReason === 'noReps' && isBlankField(keyCells.exercise);
    if (isHeading) return { isIgnored: true };
    return set.skipReason ? set : createRow(rowNumber, parseBlock(keyCells, record), set);
  }

  const rowParsers = { fitNotes: parseFitNotesRow, spreadsheet: parseSpreadsheetRow };
  const parseRow = rowParsers[source] ?? parseExportRow;
  return { parseRow, prefixFieldCount, dateTexts, weightTexts };
}
