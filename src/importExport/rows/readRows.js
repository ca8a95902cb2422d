import { createCsvReader, isBlankRecord } from '../csv/createCsvReader';
import { MAX_HISTORY_SET_COUNT } from '../importLimits';
import { PROGRESS_RANGES } from '../progress';
import { createErrorResult } from '../results';
import { createRowParser } from './createRowParser';
import { isSetNumbering } from './isSetNumbering';

const ROWS_PER_CHUNK = 1000;

/**
 * Reads the records below the header. Returns `{ rows, ignoredRowCount, dateTexts, weightTexts }`
 * or `{ error }`. It stops at `maxSetCount` sets, which bounds the memory that a file can take.
 */
export function* readRows({ text, header, skipLog, maxSetCount }) {
  const reader = createCsvReader(text, header.delimiter, header.columns.exercise + 1);
  while (reader.getRowNumber() < header.rowNumber) reader.readRecord();

  const { parseRow, dateTexts, weightTexts } = createRowParser(header);
  const rows = [];
  let ignoredRowCount = 0;
  let setCount = 0;
  for (let fields = reader.readRecord(); fields; fields = reader.readRecord()) {
    const rowNumber = reader.getRowNumber();
    if (rowNumber % ROWS_PER_CHUNK === 0) yield reader.getProgress() * PROGRESS_RANGES.rows[1];
    if (isBlankRecord(fields)) continue;
    const row = parseRow(fields, rowNumber);
    if (row.isIgnored) {
      ignoredRowCount += 1;
    } else if (row.skipReason) {
      skipLog.add(row.skipReason, rowNumber);
    } else {
      rows.push(row);
      setCount += row.setCount;
      if (setCount > maxSetCount) {
        return createErrorResult('tooManySets', { maxSetCount: MAX_HISTORY_SET_COUNT });
      }
    }
  }
  if (reader.hasUnclosedQuote()) {
    return createErrorResult('unclosedQuote', { rowNumber: reader.getRowNumber() });
  }
  if ('setCount' in header.columns && isSetNumbering(rows)) {
    for (const row of rows) row.setCount = 1;
  }
  return { rows, ignoredRowCount, dateTexts: [...dateTexts], weightTexts };
}
