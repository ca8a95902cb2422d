import { fireEvent, screen } from '@testing-library/react-native';

import { buildTwoExerciseData } from '../support/builders';
import { pressControl, readField, typeInField } from '../support/controls';
import { openSession } from '../support/sessionScreen';
import { openRoutine, readCollection, readItemNames } from './routineDriver';

async function chooseDayAction(name) {
  await pressControl('Options for Upper A');
  await pressControl(name);
}

function readDayNames(services) {
  return readCollection(services, 'routineDays').map((day) => day.name);
}

test('a day collapses to the names of its exercises', async () => {
  await openRoutine();

  await pressControl(/^Upper A, Up next/);

  expect(readItemNames()).toEqual([]);
  expect(screen.getByText('Bench Press, Barbell Row')).toBeOnTheScreen();
});

test('a day is renamed without its outer spaces', async () => {
  const services = await openRoutine();
  await chooseDayAction('Rename');

  await typeInField('Name', ' Push ');
  await pressControl('Save');

  expect(readDayNames(services)).toEqual(['Push']);
});

test.each([
  ['  ', 'Enter a name'],
  [' upper a', 'Another day has this name'],
  ['x'.repeat(61), 'Use 60 characters at most'],
])('the day name "%s" stays in its field with the message "%s"', async (name, message) => {
  await openRoutine();
  await pressControl('Add day');

  await typeInField('Name', name);
  await pressControl('Choose exercises');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readField('Name')).toBe(name);
});

test('closing an edited name asks first', async () => {
  await openRoutine();
  await chooseDayAction('Rename');
  await typeInField('Name', 'Push');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(readField('Name')).toBe('Push');
});

test('Move down puts a day after its copy', async () => {
  const services = await openRoutine();
  await chooseDayAction('Duplicate');

  await chooseDayAction('Move down');

  expect(readDayNames(services)).toEqual(['Upper A (2)', 'Upper A']);
});

test('Undo brings back a deleted day', async () => {
  await openRoutine();
  await chooseDayAction(/^Delete day/);

  await pressControl('Undo');

  expect(readItemNames()).toEqual(['Bench Press', 'Barbell Row']);
});

test('a screen reader moves an exercise with an action on its row', async () => {
  await openRoutine();

  await fireEvent(screen.getByRole('button', { name: /^Barbell Row,/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(readItemNames()).toEqual(['Barbell Row', 'Bench Press']);
});

test('during a session the routine says when its changes apply', async () => {
  await openSession({ data: buildTwoExerciseData() });

  await pressControl('Routine', 'tab');

  expect(screen.getByText('Changes here apply from your next session.')).toBeOnTheScreen();
});
