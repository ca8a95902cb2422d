import { createCsvReader } from '../csv/createCsvReader';
import { getFields, isBlankRecord } from '../csv/records';
import { createErrorResult } from '../results';
import { REQUIRED_COLUMNS } from './columns';
import { readHeader } from './readHeader';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_LENGTH = 20_000;
const SEARCHED_RECORD_COUNT = 30;
const MIN_RECOGNIZED_COLUMN_COUNT = 2;

function findBestCandidate(text, delimiter) {
  const reader = createCsvReader(text, delimiter);
  let best = { missingColumns: REQUIRED_COLUMNS };
  let recordCount = 0;
  for (let record = reader.readRecord(); record; record = reader.readRecord()) {
    if (isBlankRecord(record)) continue;
    const fields = getFields(record);
    const header = readHeader(fields);
    const missingColumns = REQUIRED_COLUMNS.filter((column) => !(column in header.columns));
    if (missingColumns.length < best.missingColumns.length) {
      best = { ...header, fields, delimiter, rowNumber: reader.getRowNumber(), missingColumns };
    }
    recordCount += 1;
    if (missingColumns.length === 0 || recordCount === SEARCHED_RECORD_COUNT) break;
  }
  return best;
}

/**
 * Finds the delimiter and the header row, which may follow a title. Returns `{ error }` or
 * `{ header }`: the result of `readHeader` with `fields`, `delimiter` and `rowNumber`.
 */
export function findHeader(text) {
  if (!/\S/.test(text)) return createErrorResult('emptyFile');
  const start = text.slice(0, SEARCHED_LENGTH);
  // UTF-16 without a byte order mark decodes as UTF-8 with a NUL beside every letter.
  if (start.slice(0, 2).includes('\0')) return createErrorResult('notUtf8');

  let header = { missingColumns: REQUIRED_COLUMNS };
  for (const delimiter of DELIMITERS) {
    const candidate = findBestCandidate(start, delimiter);
    if (candidate.missingColumns.length === 0) {
      // Reading only the first of several sets in a row would drop the others unnoticed.
      return candidate.hasRepeatedReps ? createErrorResult('repeatedReps') : { header: candidate };
    }
    if (candidate.missingColumns.length < header.missingColumns.length) header = candidate;
  }
  const { missingColumns } = header;
  if (REQUIRED_COLUMNS.length - missingColumns.length < MIN_RECOGNIZED_COLUMN_COUNT) {
    return createErrorResult('noHeader');
  }
  return createErrorResult('missingColumns', { columns: missingColumns });
}
