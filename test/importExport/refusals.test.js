import * as fc from 'fast-check';

import { checkFileSize, decodeFile } from '../../src/importExport/decodeFile';
import { importCsv } from '../../src/importExport/importCsv';
import {
  getStoredRecords,
  importLines,
  NOW,
  previewLines,
  SHEET_HEADER,
} from './support/csvFixtures';

const VALID_ROW = '2025-05-07,Squat,60,8';
const COUNTED_HEADER = 'Date,Exercise,kg,Reps,Sets';

test('accepts a file of 64 MB and refuses one byte more', () => {
  expect(checkFileSize(64 * 1024 * 1024)).toBeNull();
  expect(checkFileSize(64 * 1024 * 1024 + 1).code).toBe('fileTooLarge');
});

test('decodes UTF-8', () => {
  expect(decodeFile(new TextEncoder().encode('Jalón'))).toEqual({ text: 'Jalón' });
});

test.each([
  ['Latin-1', [0x4a, 0xf3, 0x6e], 'notUtf8'],
  ['UTF-16', [0xff, 0xfe, 0x44, 0x00], 'notUtf8'],
  ['an .xlsx workbook', [0x50, 0x4b, 0x03, 0x04, 0x14], 'workbook'],
  ['an .xls workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], 'workbook'],
])('refuses %s', (_name, bytes, code) => {
  expect(decodeFile(Uint8Array.from(bytes)).error.code).toBe(code);
});

test.each([
  ['emptyFile', [' ', ''], {}],
  ['notUtf8', ['D\0a\0t\0e\0'], {}],
  ['noHeader', ['Shopping list', 'milk,2'], {}],
  ['missingColumns', ['Date;Exercise;Weight', '2025-05-07;Squat;60'], { columns: ['reps'] }],
  ['noSets', [SHEET_HEADER], { skippedRows: [] }],
  ['unclosedQuote', [SHEET_HEADER, VALID_ROW, '2025-05-07,"Row,40,8', VALID_ROW], { rowNumber: 3 }],
])('names the cause %s', (code, lines, params) => {
  expect(importLines(lines)).toEqual({ error: { code, params } });
});

test.each([
  ['noReps', '2025-05-07,Plank,0,'],
  ['noReps', '2025-05-07,Running,0,0.0'],
  ['invalidReps', '2025-05-07,Squat,60,501'],
  ['invalidReps', '2025-05-07,Squat,60,many'],
  ['invalidWeight', '2025-05-07,Squat,1000.5,8'],
  ['invalidWeight', '2025-05-07,Squat,-5,8'],
  ['invalidWeight', '2025-05-07,Squat,#REF!,8'],
  ['invalidDate', '2025-02-30,Squat,60,8'],
  ['invalidDate', '2025-05-07 25:00,Squat,60,8'],
  ['futureDate', '2052-05-07,Squat,60,8'],
  ['noExerciseName', '2025-05-08, ,60,8'],
  ['extraCells', '2025-05-07,Squat,62,5,8'],
])('skips as %s the row %s', (reason, row) => {
  const preview = previewLines([SHEET_HEADER, VALID_ROW, row]);

  expect(preview.skippedRows).toEqual([{ reason, count: 1, rowNumbers: [3] }]);
});

test('skips a row whose set count is no whole number', () => {
  const preview = previewLines([COUNTED_HEADER, `${VALID_ROW},3`, `${VALID_ROW},2.5`]);

  expect(preview.skippedRows[0].reason).toBe('invalidSetCount');
});

test('counts every skipped row and keeps 3 examples', () => {
  const preview = previewLines([SHEET_HEADER, VALID_ROW, ...Array(5).fill('2025-05-07,Plank,0,0')]);

  expect(preview.skippedRows).toEqual([{ reason: 'noReps', count: 5, rowNumbers: [3, 4, 5] }]);
});

describe('the limit of 100,000 sets', () => {
  const fullLines = [COUNTED_HEADER, ...Array(1000).fill(`${VALID_ROW},100`)];
  const extraRow = '2025-05-08,Squat,60,8,1';

  test('refuses a file of 100,001 sets', () => {
    expect(importLines([...fullLines, extraRow]).error.code).toBe('tooManySets');
  });

  test('counts a numbered set once', () => {
    const rows = Array.from({ length: 2000 }, (_, index) => {
      const exercise = `Machine ${Math.floor(index / 100)}`;
      return `2025-05-07,${exercise},60,8,${(index % 100) + 1}`;
    });

    expect(previewLines([COUNTED_HEADER, ...rows]).setCount).toBe(2000);
  });

  test('counts the stored sets', () => {
    const stored = getStoredRecords(previewLines(fullLines));

    expect(importLines([COUNTED_HEADER, extraRow], stored).error.code).toBe('tooManySets');
  });

  test('does not count a duplicate twice', () => {
    const stored = getStoredRecords(previewLines(fullLines));

    expect(previewLines(fullLines, stored).duplicateSessionCount).toBe(1);
  });
});

test('returns a preview, a question or an error for any rows', () => {
  const cells = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom('2025-05-07', '3/4/25', '99999', 'Squat', 'constructor', '8', '62.5', ''),
  );
  const rows = fc.array(fc.array(cells, { minLength: 3, maxLength: 5 }).map((row) => row.join()));

  fc.assert(
    fc.property(rows, (lines) => {
      const result = importCsv({ text: [SHEET_HEADER, ...lines].join('\n'), now: NOW });

      expect(Object.keys(result).join()).toMatch(/^(preview|question|error)$/);
    }),
    { seed: 20260115, numRuns: 300 },
  );
});
