import { CATALOG } from '../../src/constants/catalog';
import { classifyExercise } from '../../src/importExport/exercises/classifyExercise';
import { MOVEMENT_RULES } from '../../src/importExport/exercises/movementRules';
import { MUSCLE_RULES } from '../../src/importExport/exercises/muscleRules';
import { describeSets, previewLines } from './support/csvFixtures';

function previewWeights(name, unit, weights) {
  const rows = weights.map((weight) => `2025-05-19,${name},${weight},8`);
  return previewLines([`Date,Exercise,${unit},Reps`, ...rows]);
}

test('every rule names a catalog exercise', () => {
  const ruleKeys = [...MOVEMENT_RULES, ...MUSCLE_RULES].map(([, key]) => key);

  expect(CATALOG.map((entry) => entry.key)).toEqual(expect.arrayContaining(ruleKeys));
});

test.each([
  ['Paused Deficit Deadlift', 'lowerBack', 'barbell'],
  ['Peso Muerto Rumano a Déficit (Mancuerna)', 'hamstrings', 'dumbbell'],
  ['Kneeling Leg Curl', 'hamstrings', 'machine'],
  ['Curl de Piernas Unilateral', 'hamstrings', 'machine'],
  ['Drag Curl (Cable - EZ Bar)', 'biceps', 'cable'],
  ['Seated Wrist Curl (Barbell)', 'forearms', 'barbell'],
  ['French Curl', 'triceps', 'barbell'],
  ['Stiff Arm Pulldown', 'back', 'cable'],
  ['Rope Tricep Pulldown', 'triceps', 'cable'],
  ['Donkey Calf Raise on Hack Squat', 'calves', 'machine'],
  ['Hypertrophy Bench', 'chest', 'barbell'],
  ['Bent Over Lateral Raise', 'shoulders', 'dumbbell'],
  ['Sentadilla Búlgara (Máquina Smith)', 'quads', 'machine'],
  ['Supino Inclinado (Halter)', 'chest', 'dumbbell'],
])('classifies "%s" as %s, %s', (name, primaryMuscle, equipment) => {
  expect(classifyExercise({ name })).toMatchObject({ primaryMuscle, equipment });
});

test.each([
  ['Deadlift (Barbell)', true],
  ['Remo Inclinado (Mancuerna)', true],
  ['Hang Power Clean', true],
  ['Standing Dumbbell Shoulder Press', true],
  ['Barbell Calf Raise', true],
  ['Lat Pulldown - Neutral Grip (Cable)', false],
  ['Chest Supported T-Bar Row', false],
  ['Seated Calf Raise (Barbell)', false],
])('"%s" loads the lower back: %s', (name, expected) => {
  expect(classifyExercise({ name }).loadZones.includes('lowerBack')).toBe(expected);
});

test.each(['Pull Up (Assisted)', 'Dominada Asistida'])('marks "%s" as assisted', (name) => {
  expect(classifyExercise({ name }).isAssisted).toBe(true);
});

test.each(['Machine 7', 'Cable Kickback'])('leaves "%s" for review', (name) => {
  expect(previewWeights(name, 'kg', [20]).newExercises[0]).toMatchObject({
    needsReview: true,
    primaryMuscle: null,
    loadZones: [],
  });
});

test('takes the muscle of an unknown name from its category', () => {
  expect(classifyExercise({ name: 'Cable Kickback', category: 'Triceps' }).primaryMuscle).toBe(
    'triceps',
  );
});

test('takes an exercise that never had a weight as bodyweight', () => {
  expect(previewWeights('Lunge', 'kg', [0, '']).newExercises[0].equipment).toBe('bodyweight');
});

test.each([
  [
    'pounds in a kg column',
    'kg',
    [13.6077711, 13.607771100000003, 15.88],
    ['30lb', '30lb', '35lb'],
  ],
  ['kilograms in a lb column', 'lb', [77.16, 82.67], ['35kg', '37.5kg']],
  ['a weight that is round in both units', 'kg', [29.48, 31.75], ['65lb', '70lb']],
  ['a change of gym', 'kg', [20, 20.41], ['20kg', '45lb']],
  [
    'typed weights that convert by chance',
    'kg',
    [56.7, 58.3, 61.1],
    ['56.7kg', '58.3kg', '61.1kg'],
  ],
])('stores the real weights for %s', (_name, unit, weights, expected) => {
  const preview = previewWeights('Squat', unit, weights);

  expect(describeSets(preview)).toEqual(expected.map((weight) => `${weight}×8`));
});

test('gives an exercise the unit of its latest weights', () => {
  const weights = [...Array(20).fill(60), ...Array(6).fill(61.23)];

  expect(previewWeights('Squat', 'kg', weights).newExercises[0].unit).toBe('lb');
});

test.each([
  ['Squat', 'kg', [60, 62.5], 2.5],
  ['Squat', 'kg', [60, 61.25], 1.25],
  ['Dumbbell Curl', 'kg', [12.5, 15], 2.5],
  ['Dumbbell Curl', 'kg', [7, 8], 1],
  ['Leg Press', 'lb', [200, 205], 5],
  ['Leg Press', 'kg', [73, 79], 5],
])('infers for %s in %s at %j an increment of %s', (name, unit, weights, increment) => {
  expect(previewWeights(name, unit, weights).newExercises[0].increment).toBe(increment);
});
