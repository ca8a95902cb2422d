import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildSession } from '../support/builders';
import { openHistory } from './historyDriver';

test('lists a session with its day, date, light and duration', async () => {
  await openHistory({
    checkIns: [buildCheckIn({ date: '2027-01-07', rating: 4 })],
    sessions: [buildSession({ date: '2027-01-07', checkInId: 'check-in-2027-01-07' })],
  });

  expect(screen.getByRole('button', { name: 'Upper A, Thu 7 Jan, Green, 1 h' })).toBeOnTheScreen();
});
