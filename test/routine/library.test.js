import { screen } from '@testing-library/react-native';

import { buildData, buildExercise } from '../support/builders';
import { pressControl, readField, searchExercises, typeInField } from '../support/controls';
import { openExerciseEditor, openLibrary, readCollection } from './routineDriver';

function buildUnreviewedData() {
  const unreviewed = buildExercise({
    id: 'combo',
    name: 'Atlas Combo',
    primaryMuscle: null,
    loadZones: [],
  });
  return buildData({ exercises: [buildExercise(), unreviewed] });
}

test('a catalog exercise is added as an alternative, outside the routine', async () => {
  await openLibrary(buildData());

  await pressControl('Add exercises');
  await searchExercises('pec deck');
  await pressControl(/^Pec Deck,/, 'checkbox');
  await pressControl('Add 1 exercise');

  expect(screen.getByText('Alternatives for swaps')).toBeOnTheScreen();
  expect(screen.getByText('Pec Deck')).toBeOnTheScreen();
});

test('an exercise that needs review is marked and counted', async () => {
  await openLibrary(buildUnreviewedData());

  expect(
    screen.getByRole('button', { name: 'Atlas Combo, Barbell, Needs review' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 exercise needs review')).toBeOnTheScreen();
});

test('saving a muscle ends the review', async () => {
  await openExerciseEditor('Atlas Combo', buildUnreviewedData());

  await pressControl('Quads', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Atlas Combo, Quads · Barbell' })).toBeOnTheScreen();
});

test('the editor saves every field', async () => {
  const services = await openExerciseEditor('Bench Press');

  await typeInField('Name', ' Assisted Dip ');
  await pressControl('Triceps', 'radio');
  await pressControl('Wrist', 'checkbox');
  await pressControl('Machine', 'radio');
  await pressControl('Pounds', 'radio');
  await typeInField('Increment', '7,5');
  await pressControl('Assisted', 'switch');
  await typeInField('Note', 'Pad at 3');
  await pressControl('Save');

  expect(readCollection(services, 'exercises')[0]).toMatchObject({
    name: 'Assisted Dip',
    primaryMuscle: 'triceps',
    loadZones: ['shoulder', 'elbow', 'wrist'],
    equipment: 'machine',
    unit: 'lb',
    increment: 7.5,
    isAssisted: true,
    note: 'Pad at 3',
  });
});

test('the increment of a machine in pounds defaults to 10', async () => {
  await openExerciseEditor('Bench Press');

  await pressControl('Machine', 'radio');
  await pressControl('Pounds', 'radio');

  expect(readField('Increment')).toBe('10');
});

test('a custom increment of 1.25 returns with its unit', async () => {
  await openExerciseEditor(
    'Bench Press',
    buildData({ exercises: [buildExercise({ increment: 1.25 })] }),
  );

  await pressControl('Pounds', 'radio');
  await pressControl('Kilograms', 'radio');

  expect(readField('Increment')).toBe('1.25');
});

test.each([
  ['Name', '', 'Enter a name'],
  ['Name', 'BARBELL ROW ', 'Another exercise has this name'],
  ['Increment', '0', 'Use 0.25 to 50'],
])('%s "%s" stays in its field with the message "%s"', async (label, text, message) => {
  await openExerciseEditor('Bench Press');

  await typeInField(label, text);
  await pressControl('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readField(label)).toBe(text);
});

test('a new exercise needs a muscle', async () => {
  await openLibrary();
  await pressControl('Add exercises');
  await pressControl('New exercise');

  await typeInField('Name', 'Yoke Carry');
  await pressControl('Save');

  expect(screen.getByText('Choose a muscle')).toBeOnTheScreen();
});

test('leaving an edited exercise asks first', async () => {
  await openExerciseEditor('Bench Press');
  await pressControl('Wrist', 'checkbox');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('deleting says first what happens to the routine and to History', async () => {
  await openExerciseEditor('Bench Press');

  await pressControl('Delete exercise');

  expect(
    screen.getByText(
      'It will be removed from your routine (Upper A). Its logged sets stay in History.',
    ),
  ).toBeOnTheScreen();
});

test('a deleted exercise with history is brought back from the library', async () => {
  const services = await openLibrary(
    buildData({ exercises: [buildExercise({ archived: true })], routineDays: [] }),
  );

  await pressControl(/^Bench Press,/);
  await pressControl('Bring it back');

  expect(readCollection(services, 'exercises')[0].archived).toBe(false);
});

test.each([
  ['Merge', ['row', 'dumbbell']],
  ['Cancel', ['bench', 'row', 'dumbbell']],
])('answering a merge with %s leaves the exercises %j', async (answer, expectedIds) => {
  const services = await openExerciseEditor('Bench Press');

  await pressControl(/^Merge into another/);
  await pressControl(/^Dumbbell Press,/);
  await pressControl(answer);

  expect(readCollection(services, 'exercises').map(({ id }) => id)).toEqual(expectedIds);
});

test('an assisted exercise is not offered as the merge target of a loaded one', async () => {
  const exercises = [
    buildExercise(),
    buildExercise({ id: 'dip', name: 'Dip' }),
    buildExercise({ id: 'assisted', name: 'Assisted Dip', isAssisted: true }),
  ];
  await openExerciseEditor('Dip', buildData({ exercises }));

  await pressControl(/^Merge into another/);

  expect(screen.getByRole('button', { name: /^Bench Press,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Assisted Dip,/ })).toBeNull();
});
