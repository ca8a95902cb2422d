import { describeSets, importLines, previewLines, SHEET_HEADER } from './support/csvFixtures';

function previewSetsColumn(values) {
  const rows = values.map((value) => `2025-05-19,Squat,100,5,${value}`);
  return previewLines([`${SHEET_HEADER},Sets`, ...rows]);
}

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

test('reads each row from whichever of a kg and a lb column it fills', () => {
  const { sessions } = previewLines([
    'Date,Exercise,Kg,Lbs,Reps',
    '2025-05-19,Squat,100,,5',
    '2025-05-19,Leg Press,,180,10',
  ]);

  expect(sessions[0].exercises.map(({ sets }) => sets[0])).toMatchObject([
    { weight: 100, unit: 'kg' },
    { weight: 180, unit: 'lb' },
  ]);
});
