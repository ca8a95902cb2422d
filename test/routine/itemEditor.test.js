import { screen } from '@testing-library/react-native';

import { pressControl, readField, typeInField } from '../support/controls';
import { openRoutine, readCollection, readItemNames } from './routineDriver';

let services;

beforeEach(async () => {
  services = await openRoutine();
  await pressControl(/^Bench Press,/);
});

test('saves sets, rep range, rest and a starting weight of 62,5', async () => {
  await typeInField('Sets', '5');
  await typeInField('Min reps', '4');
  await typeInField('Max reps', '6');
  await pressControl('Increase Rest');
  await typeInField('Starting weight', '62,5');
  await pressControl('Save');

  const [item] = readCollection(services, 'routineDays')[0].items;
  expect(item).toMatchObject({ sets: 5, repMin: 4, repMax: 6, restSec: 75, startWeight: 62.5 });
});

test.each([
  ['Sets', '6,5,5', 'That is not a number'],
  ['Sets', '', 'Enter a number'],
  ['Rest', '10', 'Use 15 to 600'],
  ['Max reps', '51', 'Use 1 to 50'],
  ['Max reps', '6', 'Use 8 or more, or lower the minimum'],
  ['Starting weight', '1001', 'Use 0 to 1000'],
])('%s "%s" stays in its field with the message "%s"', async (label, text, message) => {
  await typeInField(label, text);
  await pressControl('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readField(label)).toBe(text);
});

test('leaving with changes asks first', async () => {
  await typeInField('Sets', '5');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Undo puts a removed exercise back at its index', async () => {
  await pressControl('Remove from this day');

  await pressControl('Undo');

  expect(readItemNames()).toEqual(['Bench Press', 'Barbell Row']);
});

test('a typed starting weight of 100 kg follows a change of unit to 220 lb', async () => {
  await typeInField('Starting weight', '100');

  await pressControl(/^Edit exercise/);
  await pressControl('Pounds', 'radio');
  await pressControl('Save');

  expect(readField('Starting weight')).toBe('220');
});

test('deleting the exercise returns to the routine, even from an edited item', async () => {
  await typeInField('Sets', '5');

  await pressControl(/^Edit exercise/);
  await pressControl('Delete exercise');
  await pressControl('Delete');

  expect(readItemNames()).toEqual(['Barbell Row']);
});
