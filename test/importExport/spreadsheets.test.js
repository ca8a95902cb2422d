import { describeSets, importLines, previewLines, SHEET_HEADER } from './support/csvFixtures';

function previewSetsColumn(values) {
  const rows = values.map((value) => `2025-05-19,Squat,100,5,${value}`);
  return previewLines([`${SHEET_HEADER},Sets`, ...rows]);
}

test('repeats a spreadsheet row by its set count', () => {
  const preview = previewLines(['Date,Exercise,Sets,Reps,lbs', '2025-05-25,Squat,3,5,135']);

  expect(describeSets(preview)).toEqual(['135lb×5', '135lb×5', '135lb×5']);
});

test('reads a Day column as the workout name beside a Date column', () => {
  const preview = previewLines(['Day,Date,Exercise,kg,Reps', 'Legs,2025-05-25,Squat,60,8']);

  expect(preview.sessions[0]).toMatchObject({ dayName: 'Legs', date: '2025-05-25' });
});

test.each(['Number of sets', '# of sets', 'Nº de series', 'Núm. series'])(
  'reads the column "%s" as a count of sets',
  (header) => {
    const preview = previewLines([`${SHEET_HEADER},${header}`, '2025-05-19,Squat,60,8,3']);

    expect(preview.setCount).toBe(3);
  },
);

test('reads a sets column that runs 1, 2, 3 as set numbers', () => {
  expect(previewSetsColumn([1, 2, 3]).setCount).toBe(3);
});

test.each([
  [[1, 2], 3],
  [[1, 3], 4],
  [[1, 2, 3, 3], 9],
])('reads a sets column of %j as %i sets', (values, setCount) => {
  expect(previewSetsColumn(values).setCount).toBe(setCount);
});

test('refuses a sheet with several sets on one row', () => {
  const { error } = importLines([
    `${SHEET_HEADER},Weight (kg),Reps`,
    '2025-05-19,Squat,100,5,105,3',
  ]);

  expect(error.code).toBe('repeatedReps');
});

test('skips the reps "10,8" instead of reading 10', () => {
  const rows = ['2025-05-19,Squat,100,"10,8"', '2025-05-19,Squat,100,"7,5"'];

  const preview = previewLines([SHEET_HEADER, ...rows]);

  expect(describeSets(preview)).toEqual(['100kg×7']);
  expect(preview.skippedRows).toMatchObject([{ reason: 'invalidReps', rowNumbers: [2] }]);
});

test('reads an added weight of +10', () => {
  const preview = previewLines([SHEET_HEADER, '2025-05-19,Pull Up,+10,8']);

  expect(describeSets(preview)).toEqual(['10kg×8']);
});
