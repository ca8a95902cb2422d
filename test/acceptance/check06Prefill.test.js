import { screen } from '@testing-library/react-native';

import { buildData, buildSession } from '../support/builders';
import {
  confirmSets,
  openSession,
  readCurrentSet,
  readStoredRecords,
} from '../support/sessionScreen';

const data = buildData({ sessions: [buildSession({ date: '2026-12-30', sets: '60×10,9,8' })] });

test("the rows are pre-filled, with last time's result beside them", async () => {
  await openSession({ data });

  expect(readCurrentSet()).toEqual(['60', '10']);
  expect(screen.getByText('60 kg × 9')).toBeOnTheScreen();
  expect(screen.getByText('Last: 60 × 9')).toBeOnTheScreen();
});

test('three taps log the three sets', async () => {
  const services = await openSession({ data });

  await confirmSets(3);

  expect(readStoredRecords(services, 'setLogs')).toMatchObject([
    { weight: 60, reps: 10 },
    { weight: 60, reps: 9 },
    { weight: 60, reps: 8 },
  ]);
});
