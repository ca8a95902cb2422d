import { importCsv } from '../../src/importExport/importCsv';
import { describeSets, importLines, NOW, previewLines, SHEET_HEADER } from './support/csvFixtures';

const CLEAN_TEXT = [
  'Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps',
  '2025-03-04 18:30:00,Push,Bench Press,1,62.5,8',
  '2025-03-25 18:30:00,Push,Bench Press,1,65,6',
].join('\n');

const replaceDates = (replacement) => (text) => text.replace(/(2025)-(03)-(\d\d)/g, replacement);

test.each([
  ['semicolons', (text) => text.replaceAll(',', ';')],
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replace('.', ',')],
  ['quoted decimal commas', (text) => text.replace('62.5', '"62,5"')],
  ['scientific notation', (text) => text.replace('62.5', '6.25E+01')],
  ['spaces around cells', (text) => text.replaceAll(',', ' , ')],
  ['an upper-case header', (text) => text.replace(/^.*/, (header) => header.toUpperCase())],
  ['a title', (text) => `My training, 2025\n\n${text}`],
  ['a separator hint', (text) => `sep=,\n${text}`],
  ['empty rows', (text) => text.replaceAll('\n', '\n\n,,,,,\n')],
  ['trailing delimiters', (text) => text.replaceAll('\n', ',\n')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['CR line endings', (text) => text.replaceAll('\n', '\r')],
  ['day-first dates', replaceDates('$3/$2/$1')],
  ['month-first dates', replaceDates('$2/$3/25')],
  ['dotted dates', replaceDates('$3.$2.$1')],
  ['12-hour times', (text) => text.replaceAll('18:30:00', '6:30 p. m.')],
])('reads a file with %s like the clean one', (_name, change) => {
  expect(importCsv({ text: change(CLEAN_TEXT), now: NOW })).toEqual(
    importCsv({ text: CLEAN_TEXT, now: NOW }),
  );
});

test.each([
  ['17 ene 2025, 15:05', '2025-01-17'],
  ['3 sept 2025, 09:00', '2025-09-03'],
  ['3 Out 2025, 09:00', '2025-10-03'],
  ['3 févr. 2025, 09:00', '2025-02-03'],
  ['3 juil. 2025, 09:00', '2025-07-03'],
  ['mar, 5 de agosto de 2025', '2025-08-05'],
  ['May 7, 2025, 12:13 AM', '2025-05-07'],
  ['07-May-25', '2025-05-07'],
  ['2025-05-07T18:00:00', '2025-05-07'],
  ['45784', '2025-05-07'],
  ['03/03/2025', '2025-03-03'],
])('reads the date %s as %s', (cell, date) => {
  expect(previewLines([SHEET_HEADER, `"${cell}",Squat,60,8`]).sessionDates).toEqual([date]);
});

test('reads 1,000 as a thousand in a file with decimal points', () => {
  const lines = [SHEET_HEADER, '2025-05-07,Leg Press,"1,000",8', '2025-05-07,Squat,62.5,8'];

  expect(describeSets(previewLines(lines))).toEqual(['1000kg×8', '62.5kg×8']);
});

test('reads 1,250 as a fraction in a file with decimal commas', () => {
  const lines = [SHEET_HEADER, '2025-05-07,Dip,"1,250",8', '2025-05-07,Squat,"62,5",8'];

  expect(describeSets(previewLines(lines))).toEqual(['1.25kg×8', '62.5kg×8']);
});

describe('questions', () => {
  const ambiguousLines = [SHEET_HEADER, '03/04/2025,Squat,60,8'];
  const unitlessLines = ['Date,Exercise,Weight,Reps', '2025-04-03,Squat,135,5'];

  test('asks for the order of a date that reads both ways', () => {
    expect(importLines(ambiguousLines).question).toEqual({
      code: 'dateOrder',
      params: { example: '03/04/2025', dayFirstDate: '2025-04-03', monthFirstDate: '2025-03-04' },
    });
  });

  test('applies the answered date order', () => {
    const preview = previewLines(ambiguousLines, { answers: { dateOrder: 'monthFirst' } });

    expect(preview.sessionDates).toEqual(['2025-03-04']);
  });

  test('asks for a unit that the file does not state', () => {
    expect(importLines(unitlessLines).question).toEqual({
      code: 'unit',
      params: { exerciseName: 'Squat', weight: 135, reps: 5 },
    });
  });

  test('prefers the unit of the file to an answer', () => {
    const lines = [SHEET_HEADER, '2025-04-03,Squat,60,8'];

    expect(describeSets(previewLines(lines, { answers: { unit: 'lb' } }))).toEqual(['60kg×8']);
  });
});
