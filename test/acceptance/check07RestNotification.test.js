import { screen } from '@testing-library/react-native';

import { buildTwoExerciseData } from '../support/builders';
import { confirmSets, openSession } from '../support/sessionScreen';

test('a set with 60 s of rest notifies at 60 s while the app is closed', async () => {
  const { clock, notifier } = await openSession({ data: buildTwoExerciseData() });
  await confirmSets(1);
  await screen.unmount();

  clock.advance(59_000);
  expect(notifier.getDelivered()).toEqual([]);
  clock.advance(1000);

  expect(notifier.getDelivered()).toMatchObject([
    { title: 'Rest is over', body: 'Bench Press: set 2, 60 kg × 9' },
  ]);
});
