import { screen } from '@testing-library/react-native';

import { buildData } from '../support/builders';
import { pressControl, typeInField } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { readCurrentSet } from '../support/sessionScreen';
import { readItemRows } from './routineDriver';

beforeEach(() => renderApp({ data: buildData({ exercises: [], routineDays: [] }) }));

test('a starter routine reaches its first set in 9 taps with a full check-in', async () => {
  const taps = [
    ['Create routine'],
    [/^Full body/],
    ['Check in'],
    [/^Sleep 4/, 'radio'],
    [/^Energy 4/, 'radio'],
    [/^Muscles 4/, 'radio'],
    [/^Mood 4/, 'radio'],
    ['No pain, done'],
    ['Start session'],
  ];

  for (const [name, role] of taps) await pressControl(name, role);

  expect(readCurrentSet()).toEqual(['', '5']);
});

test('the first set of a starter routine needs only its weight', async () => {
  await pressControl('Create routine');
  await pressControl(/^Full body/);
  await pressControl('Skip check-in');
  await pressControl('Start session');

  await typeInField('Weight', '60');
  await pressControl('Confirm set');

  expect(screen.getByRole('button', { name: 'Set 1 done, 60 kg × 5. Edit' })).toBeOnTheScreen();
});

test('a blank routine leads from Today to its first day in the Routine tab', async () => {
  await pressControl('Create routine');
  await pressControl(/^Blank routine/);
  await pressControl('Choose exercises');
  await pressControl(/^Bench Press,/, 'checkbox');
  await pressControl('Add 1 exercise');

  expect(screen.getByRole('tab', { name: 'Routine' })).toBeSelected();
  expect(readItemRows()).toEqual(['Bench Press, 3 × 8–12 · 1:30 rest · Barbell']);
});

test('a starter routine chosen in the Routine tab opens on its first day', async () => {
  await pressControl('Routine', 'tab');
  await pressControl('Create routine');
  await pressControl(/^Push \/ pull \/ legs/);

  expect(screen.getByRole('button', { name: /^Push, Up next/ })).toBeExpanded();
});
