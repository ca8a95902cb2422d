import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/utils/time';
import { buildData, buildExercise, buildSession, buildTwoExerciseData } from '../support/builders';
import { pressControl, typeInField } from '../support/controls';
import { getRouteName } from '../support/renderApp';
import {
  confirmSets,
  finishWithFeel,
  openSession,
  readCurrentSet,
  readStoredRecords,
} from '../support/sessionScreen';

const data = buildTwoExerciseData();

test('the overview opens any exercise', async () => {
  await openSession({ data });

  await pressControl('All exercises');
  await pressControl(/^Barbell Row/);

  expect(readCurrentSet()).toEqual(['50', '10']);
});

test('a skipped exercise can be taken up again from the overview', async () => {
  await openSession({ data });
  await pressControl('Skip');
  await pressControl('Skip exercise');

  await pressControl('All exercises');
  await pressControl(/^Bench Press.*Skipped$/);
  await pressControl('Resume this exercise');

  expect(readCurrentSet()).toEqual(['60', '10']);
});

test('Swap without an alternative says where to add one', async () => {
  await openSession({ data: buildData() });

  await pressControl('Swap');

  expect(screen.getByText('No alternative; add one in Routine')).toBeOnTheScreen();
});

test('dull pain adds a caution line and keeps the rows', async () => {
  await openSession({ data, pains: [{ zone: 'shoulder', kind: 'dull' }] });

  expect(screen.getByText(/^Shoulder: dull pain/)).toBeOnTheScreen();
  expect(readCurrentSet()).toEqual(['60', '10']);
});

test('an unreviewed exercise asks about the painful zone before its first set', async () => {
  const exercises = [buildExercise({ loadZones: [], needsReview: true })];
  await openSession({ data: buildData({ exercises }), pains: [{ zone: 'knee', kind: 'sharp' }] });
  expect(screen.queryByRole('button', { name: 'Confirm set' })).toBeNull();

  await pressControl('No');

  expect(screen.getByRole('button', { name: 'Confirm set' })).toBeOnTheScreen();
});

test('Finish says how many sets are left', async () => {
  await openSession({ data });
  await confirmSets(2);

  await pressControl('Finish');

  expect(screen.getByText('4 sets are left')).toBeOnTheScreen();
});

test('Finish stores the feel', async () => {
  const services = await openSession({ data });
  await confirmSets(1);

  await finishWithFeel('Very heavy');

  expect(readStoredRecords(services, 'sessions')[0]).toMatchObject({
    state: 'finished',
    feel: 'veryHeavy',
  });
});

test('Finish without a set offers Discard, which returns to Today', async () => {
  const services = await openSession({ data: buildData() });

  await pressControl('Finish');
  await pressControl('Discard');

  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  expect(readStoredRecords(services, 'sessions')).toEqual([]);
});

test('a session abandoned in the background returns to Today', async () => {
  const { clock } = await openSession({ data });
  await confirmSets(1);

  await act(() => clock.advance(13 * HOUR_MS));

  expect(getRouteName()).toBe('Today');
  expect(screen.queryByRole('button', { name: 'Confirm set' })).toBeNull();
});

test('Up next names the jump that the exercise will offer', async () => {
  const sessions = [buildSession({ exercises: [{ exerciseId: 'row', sets: '50×12,12,12' }] })];

  await openSession({ data: buildTwoExerciseData({ sessions }) });

  expect(screen.getByLabelText('Up next: Barbell Row, Jump to 52.5 kg')).toBeOnTheScreen();
});

test('the summary of a day without progress lists an exercise that has no highlight', async () => {
  const sessions = [buildSession({ sets: '60×10,9,8' })];
  await openSession({ data: buildTwoExerciseData({ sessions }) });
  await confirmSets(3);
  await typeInField('Weight', '50');
  await confirmSets(1);

  await finishWithFeel();

  expect(screen.getByText('60 kg × 10, 9, 8')).toBeOnTheScreen();
});
