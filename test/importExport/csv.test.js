import * as fc from 'fast-check';

import { createCsvReader } from '../../src/importExport/csv/createCsvReader';
import {
  escapeFormula,
  formatCsvField,
  unescapeFormula,
} from '../../src/importExport/csv/formatCsv';
import { getFields } from '../../src/importExport/csv/records';

const PROPERTY_OPTIONS = { seed: 20260115, numRuns: 500 };
const csvText = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'aé1 ,;\t"\'=\r\n', '💪'), maxLength });

function readRecords(text, delimiter = ',', prefixFieldCount = 0) {
  const reader = createCsvReader(text, delimiter, prefixFieldCount);
  const records = [];
  for (let record = reader.readRecord(); record; record = reader.readRecord()) records.push(record);
  return records.map(getFields);
}

test.each([
  ['a quoted delimiter', '"a,b",c', [['a,b', 'c']]],
  ['an escaped quote', '"24"" box",c', [['24" box', 'c']]],
  ['a quote inside an unquoted field', '24" box,c', [['24" box', 'c']]],
  ['a line break inside quotes', '"a\r\nb",c', [['a\r\nb', 'c']]],
  ['a space before an opening quote', 'a, "b,c"', [['a', 'b,c']]],
  ['mixed line endings', 'a\r\nb\nc\rd', [['a'], ['b'], ['c'], ['d']]],
  ['a trailing empty field', 'a,\n', [['a', '']]],
  ['a byte order mark', '\ufeff"a",b', [['a', 'b']]],
])('reads %s', (_name, text, expected) => {
  expect(readRecords(text)).toEqual(expected);
});

test('reads back any table that was written', () => {
  const tables = fc.array(fc.array(csvText(6), { minLength: 1, maxLength: 5 }));
  const delimiters = fc.constantFrom(',', ';', '\t');
  const lineEnds = fc.constantFrom('\n', '\r\n', '\r');

  fc.assert(
    fc.property(tables, delimiters, lineEnds, (table, delimiter, lineEnd) => {
      const lines = table.map((fields) => fields.map(formatCsvField).join(delimiter) + lineEnd);

      expect(readRecords(lines.join(''), delimiter)).toEqual(table);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads arbitrary text without losing a letter', () => {
  const getLetters = (text) => text.replace(/[^aé1]/g, '');

  fc.assert(
    fc.property(csvText(60), (text) => {
      expect(getLetters(readRecords(text).flat().join(''))).toBe(getLetters(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads the same records when it reuses a repeated prefix', () => {
  const prefixFieldCounts = fc.integer({ min: 1, max: 3 });

  fc.assert(
    fc.property(csvText(10), fc.array(csvText(6)), prefixFieldCounts, (start, ends, count) => {
      const text = ends.map((end) => `${start},${end}`).join('\n');

      expect(readRecords(text, ',', count)).toEqual(readRecords(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads two records that differ only after a quoted line break', () => {
  expect(readRecords('a,"b\nc"\na,"b\nd"', ',', 1)).toEqual([
    ['a', 'b\nc'],
    ['a', 'b\nd'],
  ]);
});

test('restores any text from its formula escape', () => {
  fc.assert(
    fc.property(csvText(6), (text) => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});
