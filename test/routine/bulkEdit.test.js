import { screen } from '@testing-library/react-native';

import { pressControl, typeInField } from '../support/controls';
import { openRoutine, readItemRows } from './routineDriver';

// Bench Press rests 60 s and Barbell Row 90 s. Both have 3 sets.
beforeEach(async () => {
  await openRoutine();
  await pressControl('Edit all');
});

test('counts only the exercises that will change', async () => {
  await typeInField('Rest', '90');

  expect(screen.getByText('1 exercise of 2 will change')).toBeOnTheScreen();
});

test('an empty rest field keeps each rest', async () => {
  await pressControl('Increase Sets');
  await pressControl('Apply');

  expect(readItemRows()).toEqual([
    'Bench Press, 4 × 8–12 · 1:00 rest · Barbell',
    'Barbell Row, 4 × 8–12 · 1:30 rest · Barbell',
  ]);
});

test('11 sets cannot be applied', async () => {
  await typeInField('Sets', '11');

  expect(screen.getByText('Use 1 to 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('Undo brings back each rest', async () => {
  await typeInField('Rest', '120');
  await pressControl('Apply');

  await pressControl('Undo');

  expect(readItemRows()).toEqual([
    expect.stringContaining('1:00 rest'),
    expect.stringContaining('1:30 rest'),
  ]);
});
