import { screen } from '@testing-library/react-native';

import { CATALOG } from '../../src/constants/catalog';
import { buildData, buildDay, buildExercise, buildItem, buildSession } from '../support/builders';
import { pressControl } from '../support/controls';
import { openSession, readCurrentSet } from '../support/sessionScreen';

const data = buildData({
  exercises: [buildCatalogExercise('deadlift'), buildCatalogExercise('latPulldown')],
  routineDays: [
    buildDay({
      items: [buildItem({ exerciseId: 'deadlift' }), buildItem({ exerciseId: 'latPulldown' })],
    }),
  ],
  sessions: [
    buildSession({
      exercises: [
        { exerciseId: 'deadlift', sets: '140×10,9,8' },
        { exerciseId: 'latPulldown', sets: '55×10,10,10' },
      ],
    }),
  ],
});
const pains = [{ zone: 'lowerBack', kind: 'sharp' }];

function buildCatalogExercise(key) {
  const { names, loadZones } = CATALOG.find((entry) => entry.key === key);
  return buildExercise({ id: key, name: names.en, loadZones });
}

test('sharp lower back pain sets the deadlift aside', async () => {
  await openSession({ data, pains });

  expect(screen.getByText('This area is not trained today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm set' })).toBeNull();
});

test('sharp lower back pain leaves the lat pulldown as planned', async () => {
  await openSession({ data, pains });

  await pressControl(/^Up next: Lat Pulldown/);

  expect(readCurrentSet()).toEqual(['55', '10']);
});

test('Train light shows 70 kg, half of 140 kg, at the top of the rep range', async () => {
  await openSession({ data, pains });

  await pressControl('Train light');

  expect(readCurrentSet()).toEqual(['70', '12']);
});
