import { CATALOG } from '../../src/constants/catalog';
import { findCatalogEntry } from '../../src/importExport/exercises/findCatalogEntry';
import { parseExerciseName } from '../../src/importExport/exercises/parseExerciseName';
import {
  buildNamedExercise,
  getStoredRecords,
  previewLines,
  SHEET_HEADER,
} from './support/csvFixtures';

const LONG_NAME = 'Incline Bench Press with a pause of three seconds, feet on the floor (Barbell)';

function previewNames(names, exercises = [], date = '2025-05-19') {
  return previewLines([SHEET_HEADER, ...names.map((name) => `${date},"${name}",20,8`)], {
    exercises,
  });
}

test('finds every catalog entry by each of its names', () => {
  const unmatchedNames = CATALOG.flatMap((entry) =>
    [...Object.values(entry.names), ...entry.aliases].filter(
      (name) => findCatalogEntry(parseExerciseName(name)) !== entry,
    ),
  );

  expect(unmatchedNames).toEqual([]);
});

test.each([
  ['  jalon   AL pecho', 'Jalón al pecho', 'cable'],
  ['Pullup', 'Pull-Up', 'bodyweight'],
  ['Pull Up (Weighted)', 'Dominadas', 'bodyweight'],
  ['Bench Press (Barbell)', 'Bench Press', 'barbell'],
  ['Flat Barbell Bench Press', 'Press de banca', 'barbell'],
  ['Press de Banca (Mancuerna)', 'Dumbbell Bench Press', 'dumbbell'],
  ['Bench Press (Dumbbell)', 'Bench Press', 'dumbbell'],
  ['Zercher Squat (Barbell)', 'Barbell Zercher Squats', 'barbell'],
])('matches "%s" to "%s" (%s)', (fileName, name, equipment) => {
  const exercise = buildNamedExercise(name, { equipment });

  expect(previewNames([fileName], [exercise]).matchedExercises).toEqual([exercise]);
});

test.each([
  ['Bench Press (Barbell)', 'Dumbbell Bench Press', 'dumbbell'],
  ['Bench Press (Barbell)', 'Bench Press', 'dumbbell'],
  ['Bench Press (Smith Machine)', 'Bench Press', 'barbell'],
  ['Incline Bench Press (Barbell)', 'Bench Press', 'barbell'],
  ['Lat Pulldown (Machine)', 'Lat Pulldown', 'cable'],
  ['Pull Up (Assisted)', 'Pull-Up', 'bodyweight'],
  ['Goblet Squat (Kettlebell)', 'Goblet Squat', 'dumbbell'],
])('does not match "%s" to "%s" (%s)', (fileName, name, equipment) => {
  const preview = previewNames([fileName], [buildNamedExercise(name, { equipment })]);

  expect(preview.matchedExercises).toEqual([]);
});

test('creates one exercise for spellings of one name', () => {
  expect(previewNames(['Jalón - Wide', 'jalon – wide ']).newExercises).toHaveLength(1);
});

test('matches an archived exercise by its name', () => {
  const archived = buildNamedExercise('Squat', { archived: true });

  expect(previewNames(['Squat'], [archived]).matchedExercises).toEqual([archived]);
});

test('prefers an equivalent exercise to an archived one of the same name', () => {
  const library = [
    buildNamedExercise('Squat (Barbell)', { archived: true }),
    buildNamedExercise('Squat'),
  ];

  expect(previewNames(['Squat (Barbell)'], library).matchedExercises).toEqual([library[1]]);
});

test('matches an imported exercise that was renamed', () => {
  const renamed = { ...previewNames(['Machine 7']).newExercises[0], name: 'Hip Adduction' };

  expect(previewNames(['Machine 7'], [renamed]).matchedExercises).toEqual([renamed]);
});

test('repairs the placeholder of an imported exercise', () => {
  const [original] = previewNames(['Squat']).newExercises;
  const placeholder = { ...original, name: 'Unknown', isPlaceholder: true };

  expect(previewNames(['Squat'], [placeholder])).toMatchObject({
    newExercises: [],
    repairedExercises: [original],
  });
});

test('shortens long names to 60 characters and keeps them distinct', () => {
  const { newExercises } = previewNames([LONG_NAME, LONG_NAME.replace('feet', 'legs')]);

  expect(newExercises.map((exercise) => exercise.name)).toEqual([
    'Incline Bench Press with a pause of thr…the floor (Barbell)',
    'Incline Bench Press with a pause of…the floor (Barbell) (2)',
  ]);
});

test('matches a shortened name in a later import', () => {
  const { exercises } = getStoredRecords(previewNames([LONG_NAME]));

  expect(previewNames([LONG_NAME], exercises, '2025-05-26').newExercises).toEqual([]);
});

test('lists new exercises most used first', () => {
  const { newExercises } = previewNames(['Squat', 'Dip', 'Dip']);

  expect(newExercises.map((exercise) => exercise.name)).toEqual(['Dip', 'Squat']);
});
