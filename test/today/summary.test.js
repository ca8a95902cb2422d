import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/components/navigationRef';
import { buildCheckIn, buildData, buildExercise, buildSession } from '../support/builders';
import { pressControl } from '../support/controls';
import { getRouteName, renderApp } from '../support/renderApp';
import { confirmSets, finishWithFeel, openSession } from '../support/sessionScreen';

/** Opens the summary of a session with `sets` today, after one with `lastSets` unless it is null. */
async function openSummary({ lastSets = '60×10,9,8', rating = 4, exercise, ...fields } = {}) {
  const checkIn = buildCheckIn({ rating });
  const sessions = [
    buildSession({ date: checkIn.date, checkInId: checkIn.id, exercises: [fields] }),
    ...(lastSets ? [buildSession({ sets: lastSets })] : []),
  ];
  const exercises = [buildExercise(exercise)];
  await renderApp({ data: buildData({ exercises, checkIns: [checkIn], sessions }) });
  await pressControl('View summary');
}

test('shows the time, sets, volume and light', async () => {
  await openSummary({ sets: '60×10,10,10' });

  expect(screen.getByLabelText('Total time: 1 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sets: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume, kg: 1,800')).toBeOnTheScreen();
  expect(screen.getByText('Green day')).toBeOnTheScreen();
});

test('shows 9 minutes for three sets confirmed 3 minutes apart', async () => {
  await openSummary();

  expect(screen.getByLabelText('Bench Press: 9 min')).toBeOnTheScreen();
});

test('shows reps in place of a volume of zero', async () => {
  await openSummary({ lastSets: null, sets: '0×8,7,6', exercise: { equipment: 'bodyweight' } });

  expect(screen.getByLabelText('Reps: 21')).toBeOnTheScreen();
});

test('reports a jump taken', async () => {
  const params = { repMin: 8, repMax: 12, weight: 60, jumpWeight: 62.5, unit: 'kg' };
  const reason = { code: 'jumpAccepted', params };

  await openSummary({ lastSets: '60×12,12,12', sets: '62.5×8,8,8', jumpOffered: true, reason });

  expect(screen.getByText('Jumped to 62.5 kg, your heaviest yet')).toBeOnTheScreen();
});

test('reports a jump earned for next time', async () => {
  await openSummary({ sets: '60×12,12,12' });

  expect(screen.getByText('Next time: jump to 62.5 kg')).toBeOnTheScreen();
});

test('reports the last step of an assisted exercise as no assistance', async () => {
  await openSummary({
    lastSets: '2.5×10,9,8',
    sets: '2.5×12,12,12',
    exercise: { isAssisted: true },
  });

  expect(screen.getByText('Next time: no assistance')).toBeOnTheScreen();
});

test('reports the jump of an assisted exercise as less help', async () => {
  await openSummary({ lastSets: '30×10,9,8', sets: '30×12,12,12', exercise: { isAssisted: true } });

  expect(screen.getByText('Next time, less help: 27.5 kg assistance')).toBeOnTheScreen();
});

test('reports the reps gained', async () => {
  await openSummary({ sets: '60×10,10,10' });

  expect(screen.getByText('3 more reps than last time')).toBeOnTheScreen();
});

test('a red day says that the usual numbers come back', async () => {
  await openSummary({ rating: 2, sets: '52.5×10,9', isReduced: true, plannedSets: 2 });

  expect(screen.getByText('You showed up')).toBeOnTheScreen();
  expect(screen.getByText('Back to 3 × 8–10 · 60 kg next time')).toBeOnTheScreen();
});

test('a yellow day without progress lists the sets done', async () => {
  await openSummary({ rating: 3, sets: '60×10,9,8' });

  expect(screen.getByText('60 kg × 10, 9, 8')).toBeOnTheScreen();
});

test('a first session shows the starting numbers', async () => {
  await openSummary({ lastSets: null, sets: '40×8,8,8' });

  expect(screen.getByText('First time: 40 kg × 8')).toBeOnTheScreen();
});

test('View history opens History and leaves the Today tab on Today', async () => {
  await openSummary();

  await pressControl('View history');
  expect(getRouteName()).toBe('History');

  await act(() => navigationRef.navigate('TodayTab'));
  expect(getRouteName()).toBe('Today');
});

test('the Today tab opens Today after a visit to another tab', async () => {
  await openSummary();

  await pressControl('Settings', 'tab');
  await pressControl('Today', 'tab');

  expect(getRouteName()).toBe('Today');
});

test('says so when its session no longer exists', async () => {
  await renderApp({ data: buildData() });

  await act(() => navigationRef.navigate('SessionSummary', { sessionId: 'deleted' }));

  expect(screen.getByText('This session was deleted')).toBeOnTheScreen();
});

describe('opened by finishing a session', () => {
  beforeEach(async () => {
    await openSession({ data: buildData({ sessions: [buildSession()] }) });
    await confirmSets(1);
    await finishWithFeel();
    await screen.findByText('Session complete');
  });

  test('going back lands on Today', async () => {
    await act(() => navigationRef.goBack());

    expect(getRouteName()).toBe('Today');
  });

  test('the Today tab lands on Today', async () => {
    await pressControl('Today', 'tab');

    expect(getRouteName()).toBe('Today');
  });
});
