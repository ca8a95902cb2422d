import * as fc from 'fast-check';

import { describeSets, previewLines } from './support/csvFixtures';

const HEADER = 'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time';
const SQUAT_ROW = '2025-05-25,Squat,Legs,60.0,kgs,5,,,';

const getNames = (preview) => preview.newExercises.map((exercise) => exercise.name);

test.each([
  ['as exported', HEADER, '2025-05-25,Row (Wide, Slow, Paused),Back,40.0,kgs,8,,,'],
  ['with a padded header', `${HEADER},,`, '2025-05-25,Row (Wide, Slow, Paused),Back,40.0,kgs,8,,,'],
  ['without the last empty cells', HEADER, '2025-05-25,Row (Wide, Slow, Paused),Back,40.0,kgs,8,'],
  [
    'before a comment with commas',
    `${HEADER},Comment`,
    '2025-05-25,Row (Wide, Slow, Paused),Back,40.0,kgs,8,,,,sore, tired',
  ],
])('rejoins a name with unquoted commas %s', (_name, header, row) => {
  const preview = previewLines([header, row]);

  expect(getNames(preview)).toEqual(['Row (Wide, Slow, Paused)']);
  expect(describeSets(preview)).toEqual(['40kg×8']);
});

test('rejoins the name of a set that has only reps', () => {
  const preview = previewLines([HEADER, SQUAT_ROW, '2025-05-25,Dip, Rings,Chest,,,8,,,']);

  expect(getNames(preview)).toEqual(['Squat', 'Dip, Rings']);
});

test('imports no wrong set from unquoted names in any order of columns', () => {
  const table = [
    HEADER.split(','),
    SQUAT_ROW.split(','),
    ['2025-05-25', 'Row (Wide, Slow)', 'Back', '40.0', 'kgs', '8', '', '', ''],
    ['2025-05-25', 'Press, 30, 45', 'Chest', '20.0', 'lbs', '10', '', '', ''],
    ['2025-05-25', 'Run, easy', 'Cardio', '', '', '', '5.0', 'km', '0:30:00'],
  ];
  const validSets = ['60kg×5', '40kg×8', '20lb×10'];
  const validNames = table.slice(1).map(([, name]) => name);
  const columnOrders = fc.shuffledSubarray([...table[0].keys()], { minLength: table[0].length });

  fc.assert(
    fc.property(columnOrders, fc.constantFrom('', ',,'), (order, padding) => {
      const lines = table.map((cells) => order.map((index) => cells[index]).join() + padding);

      const preview = previewLines(lines);

      expect(describeSets(preview)).toContain('60kg×5');
      expect(preview.setCount + preview.skippedRowCount).toBe(4);
      expect(validSets).toEqual(expect.arrayContaining(describeSets(preview)));
      expect(validNames).toEqual(expect.arrayContaining(getNames(preview)));
    }),
    { seed: 20260115, numRuns: 200 },
  );
});

test('skips a split name when only the exercise column was moved', () => {
  const preview = previewLines([
    'Date,Category,Weight,Exercise,Weight Unit,Distance,Reps,Distance Unit,Time',
    '2025-05-25,Legs,60.0,Squat,kgs,,5,,',
    '2025-05-25,Cardio,,Run, easy,,5.0,,km,0:30:00',
  ]);

  expect(preview.skippedRows).toMatchObject([{ reason: 'splitName' }]);
});

test('skips a split name whose cells were then moved with their columns', () => {
  const preview = previewLines([
    'Date,Exercise,Reps,Weight,Weight Unit,Category,Distance,Distance Unit,Time',
    '2025-05-25,Squat,5,60.0,kgs,Legs,,,',
    '2025-05-25,Row (Wide,kgs,Back,40.0, Slow),8,,',
  ]);

  expect(preview.skippedRows).toEqual([{ reason: 'splitName', count: 1, rowNumbers: [3] }]);
});

test.each([
  ['before the reps', 'Distance,Reps,Distance Unit,Time', ',5,,', ',,5.0,km,0:30:00'],
  ['to the end', 'Reps,Distance Unit,Time,Distance', '5,,,', ',5.0,km,,0:30:00'],
])('does not read a distance as reps when its column was moved %s', (_name, names, squat, run) => {
  const preview = previewLines([
    `Date,Exercise,Category,Weight (kgs),${names}`,
    `2025-05-25,Squat,Legs,60.0,${squat}`,
    `2025-05-25,Run, easy,Cardio,${run}`,
  ]);

  expect(describeSets(preview)).toEqual(['60kg×5']);
});

test('names the bad cell of a padded row that has no split name', () => {
  const preview = previewLines([HEADER, SQUAT_ROW, '2025-05-25,Squat,Legs,60.0,kgs,many,,,,,']);

  expect(preview.skippedRows).toMatchObject([{ reason: 'invalidReps' }]);
});

test('ignores a repeated header', () => {
  const preview = previewLines([HEADER, SQUAT_ROW, HEADER, SQUAT_ROW]);

  expect(preview).toMatchObject({ setCount: 2, ignoredRowCount: 1, skippedRowCount: 0 });
});
