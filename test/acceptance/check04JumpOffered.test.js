import { screen } from '@testing-library/react-native';

import { buildData, buildSession } from '../support/builders';
import { pressControl } from '../support/controls';
import { openSession, readCurrentSet } from '../support/sessionScreen';

const data = buildData({ sessions: [buildSession({ sets: '60×12,12,12' })] });

test('a green day after 3×12 at 60 kg shows the banner for 62.5 kg', async () => {
  await openSession({ data, rating: 4 });

  expect(screen.getByText('Jump to 62.5 kg')).toBeOnTheScreen();
});

test('Confirm pre-fills 62.5 kg × 8 in every row', async () => {
  await openSession({ data, rating: 4 });

  await pressControl('Confirm');

  expect(readCurrentSet()).toEqual(['62.5', '8']);
  expect(screen.getAllByText('62.5 kg × 8')).toHaveLength(2);
});

test('Keep pre-fills 60 kg × 12', async () => {
  await openSession({ data, rating: 4 });

  await pressControl('Keep 60 kg');

  expect(readCurrentSet()).toEqual(['60', '12']);
});
