import { describeSets, previewLines } from './support/csvFixtures';

const HEADER = 'Date,Exercise,Weight,Unit,Reps';

/** Imports a squat of 60 kg, then leg presses given as `weight,unit`. */
function previewLoads(loads, header = HEADER) {
  const rows = loads.map((load) => `2025-05-19,Leg Press,${load},8`);
  return previewLines([header, '2025-05-19,Squat,60,kg,5', ...rows]);
}

test.each(['3,plates', '12,st', '3 plates,', '3 plates,kg'])(
  'skips the load "%s" for its unknown unit',
  (load) => {
    expect(previewLoads([load]).skippedRows).toEqual([
      { reason: 'unknownUnit', count: 1, rowNumbers: [3] },
    ]);
  },
);

test("does not replace an unknown unit with the header's", () => {
  const preview = previewLoads(['3,plates'], 'Date,Exercise,Weight (kg),Unit,Reps');

  expect(describeSets(preview)).toEqual(['60kg×5']);
});

test('continues an unknown unit in the empty unit cells of its exercise', () => {
  const preview = previewLoads(['3,plates', '4,', '200,lb', '210,']);

  expect(describeSets(preview)).toEqual(['60kg×5', '200lb×8', '210lb×8']);
});

test.each([
  ['0,bodyweight', '0kg×8'],
  ['90,ｌｂ', '90lb×8'],
  ['90,-', '90kg×8'],
  ['90 lb,stack', '90lb×8'],
])('reads the load "%s" as %s', (load, expected) => {
  expect(describeSets(previewLoads([load]))).toEqual(['60kg×5', expected]);
});

test('gives a row with an empty unit that of its exercise', () => {
  expect(describeSets(previewLoads(['25,lbs', '30,']))).toEqual(['60kg×5', '25lb×8', '30lb×8']);
});

test('reads each row from whichever of a kg and a lb column it fills', () => {
  const preview = previewLines([
    'Date,Exercise,Kg,Lbs,Reps',
    '2025-05-19,Squat,100,,5',
    '2025-05-19,Leg Press,,180,10',
  ]);

  expect(describeSets(preview)).toEqual(['100kg×5', '180lb×10']);
});

test('does not apply a unit cell to the wrong one of a kg and a lb column', () => {
  const lines = ['Date,Exercise,Kg,Lbs,Unit,Reps', '2025-05-19,Squat,61.23,135,lb,5'];

  expect(describeSets(previewLines(lines))).toEqual(['135lb×5']);
});
