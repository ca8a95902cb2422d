import { screen } from '@testing-library/react-native';

import { buildTwoExerciseData } from '../support/builders';
import { pressControl, typeInField } from '../support/controls';
import {
  confirmSets,
  finishWithFeel,
  openSession,
  readStoredRecords,
} from '../support/sessionScreen';

test.each(['Skip', 'Swap'])(
  '%s on the bench press offers the chest exercise only',
  async (action) => {
    await openSession({ data: buildTwoExerciseData() });

    await pressControl(action);

    expect(screen.getByText('Dumbbell Press')).toBeOnTheScreen();
    expect(screen.queryByText('Barbell Row')).toBeNull();
  },
);

test('the logs of the substitute are saved with substitutedFromId', async () => {
  const services = await openSession({ data: buildTwoExerciseData({ sessions: [] }) });
  await pressControl('Skip');
  await pressControl(/^Dumbbell Press/);

  await typeInField('Weight', '24');
  await confirmSets(1);
  await finishWithFeel();

  const [substitute] = readStoredRecords(services, 'sessionExercises');
  expect(substitute).toMatchObject({ exerciseId: 'dumbbell', substitutedFromId: 'bench' });
  expect(readStoredRecords(services, 'setLogs')).toMatchObject([
    { sessionExerciseId: substitute.id, weight: 24 },
  ]);
});
