import { sumBy } from '../collections';
import { createCsvReader } from '../csv/createCsvReader';
import { isBlankRecord } from '../csv/records';
import { createTooManySetsResult } from '../importLimits';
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
  const { parseRow, prefixFieldCount, dateTexts, weightTexts } = createRowParser(header);
  const reader = createCsvReader(text, header.delimiter, prefixFieldCount);
  while (reader.getRowNumber() < header.rowNumber) reader.readRecord();

  const rows = [];
  let ignoredRowCount = 0;
  for (let record = reader.readRecord(); record; record = reader.readRecord()) {
    const rowNumber = reader.getRowNumber();
    if (rowNumber % ROWS_PER_CHUNK === 0) yield reader.getProgress() * PROGRESS_RANGES.rows[1];
    if (isBlankRecord(record)) continue;
    const row = parseRow(record, rowNumber);
    if (row.isIgnored) {
      ignoredRowCount += 1;
    } else if (row.skipReason) {
      skipLog.add(row.skipReason, rowNumber);
    } else {
      rows.push(row);
      if (rows.length > maxSetCount) return createTooManySetsResult();
    }
  }
  if (reader.hasUnclosedQuote()) {
    return createErrorResult('unclosedQuote', { rowNumber: reader.getRowNumber() });
  }
  if ('setCount' in header.columns) {
    if (isSetNumbering(rows)) for (const row of rows) row.set.setCount = 1;
    if (sumBy(rows, (row) => row.set.setCount) > maxSetCount) return createTooManySetsResult();
  }
  return { rows, ignoredRowCount, dateTexts: [...dateTexts], weightTexts: [...weightTexts] };
}
