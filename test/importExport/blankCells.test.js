import { describeSets, previewLines, SHEET_HEADER, STRONG_HEADER } from './support/csvFixtures';

const HEADER = 'Date,Workout,Exercise,kg,Reps';
const FILLED_ROWS = [
  '2025-05-19,Push,Bench Press,60,8',
  '2025-05-19,Push,Bench Press,60,7',
  '2025-05-19,Push,Dip,0,10',
  '2025-05-21,Legs,Squat,100,5',
  '2025-05-21,Legs,Squat,100,4',
];

const previewRows = (rows) => previewLines([HEADER, ...rows]);

/** Empties the cells of FILLED_ROWS that repeat the cell above in one of `columns`. */
function omitRepeats(columns) {
  const names = HEADER.split(',');
  const table = FILLED_ROWS.map((row) => row.split(','));
  return table.map((cells, rowIndex) =>
    cells
      .map((cell, index) =>
        columns.includes(names[index]) && cell === table[rowIndex - 1]?.[index] ? '' : cell,
      )
      .join(),
  );
}

test.each([
  [['Date']],
  [['Workout']],
  [['Exercise']],
  [['Date', 'Workout']],
  [['Date', 'Workout', 'Exercise']],
])('reads a sheet with %j only on a first row like the filled-in one', (columns) => {
  expect(previewRows(omitRepeats(columns))).toEqual(previewRows(FILLED_ROWS));
});

test('takes the date from a heading row, which it ignores', () => {
  const preview = previewRows(['2025-05-19,Push,,,', ',,Dip,0,10']);

  expect(preview).toMatchObject({
    sessions: [{ date: '2025-05-19', dayName: 'Push' }],
    ignoredRowCount: 1,
    skippedRowCount: 0,
  });
});

test('takes the date from a row that is skipped', () => {
  const preview = previewRows([FILLED_ROWS[0], '2025-05-21,Legs,Treadmill,,', ',,Squat,100,5']);

  expect(preview.sessionDates).toEqual(['2025-05-19', '2025-05-21']);
});

test('continues a day after an empty row and a repeated header', () => {
  expect(previewRows([FILLED_ROWS[0], ',,,,', HEADER, ',,Dip,0,10']).setCount).toBe(2);
});

test('continues the last exercise of a sheet that dates each exercise', () => {
  const rows = ['Squat', 'Dip', 'Row'].map((name) => `2025-05-19,A,${name},20,8`);

  expect(previewRows([...rows, ',,,20,7']).setCount).toBe(4);
});

test('continues an exercise over the dates listed under it', () => {
  const lines = ['Exercise,Date,kg,Reps', 'Squat,2025-05-19,100,5', ',2025-05-21,102.5,5'];

  expect(previewLines(lines)).toMatchObject({ setCount: 2, newExercises: [{ name: 'Squat' }] });
});

test("takes an exercise's muscle from its first row", () => {
  const lines = [`${SHEET_HEADER},Muscle`, '2025-05-19,Machine 7,20,8,Chest', ',,20,7,'];

  expect(previewLines(lines).newExercises[0].primaryMuscle).toBe('chest');
});

test('does not carry a workout name to the next date', () => {
  const { sessions } = previewRows([FILLED_ROWS[0], '2025-05-21,,Squat,100,5']);

  expect(sessions.map((session) => session.dayName)).toEqual(['', 'Push']);
});

test.each([',,Total,120,15', 'Totales:,,,120,15'])('ignores the sum row %s', (row) => {
  expect(describeSets(previewRows([FILLED_ROWS[0], row, ',,,60,7']))).toEqual(['60kg×8', '60kg×7']);
});

test.each([
  ['invalidDate', 'above the first date', [',,Dip,0,10', FILLED_ROWS[0]], 2],
  ['invalidDate', 'in a filled-in column', [...FILLED_ROWS, ',Pull,Row,40,8'], 7],
  ['noExerciseName', 'in a filled-in column', [...FILLED_ROWS, '2025-05-21,Legs,,40,8'], 7],
  ['noExerciseName', 'on a new date', [FILLED_ROWS[0], '2025-05-21,Legs,,100,5'], 3],
])('skips as %s a blank %s', (reason, _name, rows, rowNumber) => {
  expect(previewRows(rows).skippedRows).toEqual([{ reason, count: 1, rowNumbers: [rowNumber] }]);
});

test.each([
  ['invalidDate', ',Push,1h,Dip,2,0,8'],
  ['noExerciseName', '2025-05-19 18:30:41,Push,1h,,2,0,8'],
])("skips as %s a blank in an app's export", (reason, row) => {
  const preview = previewLines([STRONG_HEADER, '2025-05-19 18:30:41,Push,1h,Dip,1,0,10', row]);

  expect(preview.skippedRows).toEqual([{ reason, count: 1, rowNumbers: [3] }]);
});
