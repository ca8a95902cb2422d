import { screen } from '@testing-library/react-native';

import { buildData, buildExercise, buildTwoExerciseData } from '../support/builders';
import { pressControl, searchExercises, typeInField } from '../support/controls';
import { openSession } from '../support/sessionScreen';
import { openRoutine, readCollection, readItemNames } from './routineDriver';

async function openDayPicker(data) {
  const services = await openRoutine(data);
  await pressControl('Add exercise to Upper A');
  return services;
}

async function openSwapPicker(options) {
  await openSession({ data: buildTwoExerciseData(), ...options });
  await pressControl('Swap');
  await pressControl(/^(Choose another exercise|Add an exercise now)/);
}

function queryOptions(name) {
  return screen.queryAllByRole('checkbox', { name });
}

test('several exercises are added in the order of their taps', async () => {
  await openDayPicker();

  await searchExercises('face pull');
  await pressControl(/^Face Pull,/, 'checkbox');
  await searchExercises('dumbbell press');
  await pressControl(/^Dumbbell Press,/, 'checkbox');
  await pressControl('Add 2 exercises');

  expect(readItemNames()).toEqual(['Bench Press', 'Barbell Row', 'Face Pull', 'Dumbbell Press']);
});

test('an exercise of the library hides its catalog entry', async () => {
  await openDayPicker();

  await searchExercises('bench press');

  expect(queryOptions(/^Bench Press,/)).toHaveLength(1);
});

test('the muscle and equipment filters combine', async () => {
  await openDayPicker();

  await pressControl('Muscle: All');
  await pressControl('Traps', 'radio');
  await pressControl('Equipment: All');
  await pressControl('Cable', 'radio');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Cable Shrug, Traps · Cable');
});

test('an exercise created from the search joins the selection', async () => {
  await openDayPicker();
  await pressControl(/^Dumbbell Press,/, 'checkbox');

  await searchExercises('Yoke Carry');
  await pressControl('Create “Yoke Carry”');
  await pressControl('Traps', 'radio');
  await pressControl('Save');
  await pressControl('Add 2 exercises');

  expect(readItemNames()).toEqual(['Bench Press', 'Barbell Row', 'Dumbbell Press', 'Yoke Carry']);
});

test('creating the name of a deleted exercise offers to bring it back', async () => {
  const exercises = [
    buildExercise(),
    buildExercise({ id: 'yoke', name: 'Yoke Carry', archived: true }),
  ];
  const services = await openDayPicker(buildData({ exercises }));

  await searchExercises('yoke carry');
  await pressControl('Create “yoke carry”');
  await pressControl('Bring it back');
  await pressControl('Add 1 exercise');

  expect(readCollection(services, 'routineDays')[0].items[1].exerciseId).toBe('yoke');
});

test('a swap starts on the muscle of the replaced exercise and leaves that exercise out', async () => {
  await openSwapPicker();

  expect(screen.getByRole('button', { name: 'Muscle: Chest' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Bench Press,/ })).toBeNull();
});

test('one tap swaps in a catalog exercise and returns to the session', async () => {
  await openSwapPicker();

  await pressControl(/^Incline Bench Press,/);

  expect(screen.getByRole('heading', { name: 'Incline Bench Press' })).toBeOnTheScreen();
});

test('an exercise created for a swap is swapped in at once', async () => {
  await openSwapPicker();

  await pressControl('New exercise');
  await typeInField('Name', 'Svend Press');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Svend Press' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm set' })).toBeOnTheScreen();
});

test('a swap marks the exercises that load a zone with sharp pain', async () => {
  await openSwapPicker({ pains: [{ zone: 'shoulder', kind: 'sharp' }] });

  expect(
    screen.getByRole('button', { name: /^Incline Bench Press,.*Loads a painful area/ }),
  ).toBeOnTheScreen();
});

test('a swap marks the exercises that the session already has', async () => {
  await openSwapPicker();

  await pressControl('Muscle: Chest');
  await pressControl('Back', 'radio');

  expect(screen.getByRole('button', { name: /^Barbell Row,.*In this session/ })).toBeOnTheScreen();
});
