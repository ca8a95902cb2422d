import { screen } from '@testing-library/react-native';

import { buildData, buildSession } from '../support/builders';
import { openSession, readCurrentSet } from '../support/sessionScreen';

test('a very heavy last session shows no banner, and the reason line says so', async () => {
  const data = buildData({ sessions: [buildSession({ sets: '60×12,12,12', feel: 'veryHeavy' })] });

  await openSession({ data, rating: 4 });

  expect(screen.queryByText(/Jump to/)).toBeNull();
  expect(screen.getByText('Last session felt very heavy: no jump today')).toBeOnTheScreen();
  expect(readCurrentSet()).toEqual(['60', '12']);
});
