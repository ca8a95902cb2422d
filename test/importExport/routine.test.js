import { buildNamedExercise, previewLines } from './support/csvFixtures';

const HEADER = 'Date,Workout,Exercise,kg,Reps';
const PUSH = ['Bench Press', 'Overhead Press', 'Dip'];
const LEGS = ['Squat', 'Leg Press', 'Lying Leg Curl'];

const buildRows = (date, name, exercises, sets = ['60,8']) =>
  exercises.flatMap((exercise) => sets.map((set) => `2025-${date},${name},${exercise},${set}`));

/** Returns the suggested days for workouts given as the arguments of `buildRows`. */
function suggestDays(workouts, options) {
  const rows = workouts.flatMap((workout) => buildRows(...workout));
  return previewLines([HEADER, ...rows], options).suggestedRoutine;
}

const suggestNames = (workouts, options) => suggestDays(workouts, options).map((day) => day.name);

function suggestItem(sets) {
  return suggestDays(['05-05', '05-12'].map((date) => [date, 'A', ['Squat'], sets]))[0].items[0];
}

test('builds days from repeated names, the next due first', () => {
  const names = suggestNames([
    ['05-05', 'Push', PUSH],
    ['05-07', 'Legs', LEGS],
    ['05-12', 'Push', PUSH],
    ['05-14', 'Legs', LEGS],
    ['05-19', 'Push', PUSH],
  ]);

  expect(names).toEqual(['Legs', 'Push']);
});

test.each(['', 'Evening Workout', 'Morning workout ☀️', 'Entrenamiento por la tarde'])(
  'groups workouts named "%s" by their exercises',
  (name) => {
    const workouts = [
      ['05-05', name, PUSH],
      ['05-07', name, LEGS],
      ['05-12', name, PUSH],
      ['05-14', name, LEGS],
    ];

    const names = suggestNames(workouts, { getDayName: (number) => `Día ${number}` });

    expect(names).toEqual(['Día 1', 'Día 2']);
  },
);

test('ignores week numbers in names', () => {
  expect(
    suggestNames([
      ['05-05', 'Week 1 - Push', PUSH],
      ['05-12', 'Week 2 - Push', PUSH],
    ]),
  ).toEqual(['Push']);
});

test('keeps day names unique', () => {
  const names = suggestNames([
    ['05-05', '', LEGS],
    ['05-07', 'Day 1', PUSH],
    ['05-12', '', LEGS],
    ['05-14', 'Day 1', PUSH],
  ]);

  expect(new Set(names).size).toBe(2);
});

test('offers none when nothing repeats', () => {
  expect(
    suggestDays([
      ['05-05', 'Push', PUSH],
      ['05-07', 'Legs', LEGS],
    ]),
  ).toEqual([]);
});

test('looks only at the last eight weeks', () => {
  expect(
    suggestDays([
      ['03-10', 'Push', PUSH],
      ['05-05', 'Push', PUSH],
    ]),
  ).toEqual([]);
});

test('drops a day that was last trained four weeks before the others', () => {
  const names = suggestNames([
    ['04-01', 'Old', LEGS],
    ['04-07', 'Old', LEGS],
    ['05-05', 'Push', PUSH],
    ['05-12', 'Push', PUSH],
  ]);

  expect(names).toEqual(['Push']);
});

test('is not misled by a session dated in the future', () => {
  const workouts = [
    ['05-05', 'Push', PUSH],
    ['05-12', 'Push', PUSH],
    ['12-12', 'Legs', LEGS],
  ];

  expect(suggestNames(workouts, { now: Date.UTC(2025, 4, 20) })).toEqual(['Push']);
});

test('leaves out an exercise that was done once in 3 sessions', () => {
  const [day] = suggestDays([
    ['05-05', 'A', PUSH],
    ['05-12', 'A', PUSH],
    ['05-19', 'A', [...PUSH, 'Crunch']],
  ]);

  expect(day.items).toHaveLength(3);
});

test('leaves out an archived exercise', () => {
  const exercises = [buildNamedExercise('Dip', { archived: true })];

  const [day] = suggestDays(
    [
      ['05-05', 'A', PUSH],
      ['05-12', 'A', PUSH],
    ],
    { exercises },
  );

  expect(day.items).toHaveLength(2);
});

test.each([
  [
    'unmarked warm-ups',
    ['40,10', '60,8', '80,10', '80,9', '80,8'],
    { sets: 3, repMin: 8, repMax: 10 },
  ],
  ['5×5', Array(5).fill('100,5'), { sets: 5, repMin: 5, repMax: 5 }],
  ['3×10', Array(3).fill('60,10'), { sets: 3, repMin: 8, repMax: 10 }],
  ['values past the limits', Array(12).fill('20,80'), { sets: 10, repMin: 48, repMax: 50 }],
])('suggests the usual sets and range for %s', (_name, sets, expected) => {
  expect(suggestItem(sets)).toMatchObject(expected);
});

test('suggests 1–5 reps for single push-ups, so that they earn no added weight', () => {
  const rows = ['2025-05-19,Push Up,0,1', '2025-05-26,Push Up,0,1'];

  const { suggestedRoutine } = previewLines(['Date,Exercise,Weight (kg),Reps', ...rows]);

  expect(suggestedRoutine[0].items[0]).toMatchObject({ repMin: 1, repMax: 5 });
});
