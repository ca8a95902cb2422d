import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { navigationRef } from '../../src/components/navigationRef';
import { buildExercise, buildSession } from '../support/builders';
import { getButton, pressControl, queryButton, searchExercises } from '../support/controls';
import { openHistory } from './historyDriver';

/** `setsByDate` maps a date to the notation of its Bench Press sets. */
async function openProgress(setsByDate, exerciseFields) {
  const sessions = Object.entries(setsByDate).map(([date, sets]) => buildSession({ date, sets }));
  await openHistory({ sessions, exercises: [buildExercise(exerciseFields)] });
  await pressControl('Exercises', 'radio');
  await pressControl(/^Bench Press/);
}

describe('the list of exercises', () => {
  async function openExercises() {
    const row = buildExercise({ id: 'row', name: 'Barbell Row', primaryMuscle: 'back' });
    const session = buildSession({ exercises: [{ sets: '60×9,10' }, { exerciseId: 'row' }] });
    await openHistory({ exercises: [buildExercise(), row], sessions: [session] });
    await pressControl('Exercises', 'radio');
  }

  test('shows the latest top set and its date', async () => {
    await openExercises();

    expect(getButton('Bench Press, 60 kg × 10 · 7 Jan')).toBeOnTheScreen();
  });

  test.each(['row', 'BACK'])('finds only Barbell Row for "%s"', async (query) => {
    await openExercises();

    await searchExercises(query);

    expect(getButton(/^Barbell Row/)).toBeOnTheScreen();
    expect(queryButton(/^Bench Press/)).not.toBeOnTheScreen();
  });
});

test('describes the graph to a screen reader', async () => {
  await openProgress({ '2027-01-04': '60×12', '2027-01-07': '62.5×8' });

  const name = 'Top set graph, 2 sessions: from 60 kg × 12 on 4 Jan to 62.5 kg × 8 on 7 Jan.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('reads the point nearest to a tap', async () => {
  await openProgress({ '2027-01-04': '60×12', '2027-01-07': '62.5×8' });

  await act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 50, y: 50 }]));

  expect(screen.getByText('Top set · 4 Jan')).toBeOnTheScreen();
});

test('leaves a session of five months ago out of three months', async () => {
  await openProgress({ '2026-08-10': '50×10', '2027-01-07': '60×10' });

  await pressControl('3 months', 'radio');

  expect(screen.getByRole('img', { name: /1 session: 60 kg × 10/ })).toBeOnTheScreen();
});

test('names the last session when the range has none', async () => {
  await openProgress({ '2025-08-10': '50×10' });

  await pressControl('1 year', 'radio');

  expect(screen.getByText(/The last one was on 10 Aug 2025/)).toBeOnTheScreen();
});

test.each([
  ['60×10,9,8', 'To next jump: 9 reps'],
  ['60×12,12,12', 'Jump earned: 62.5 kg'],
  ['70×3 60×10', 'Heaviest set: 70 kg × 3'],
])('after %s shows "%s"', async (sets, expectedLabel) => {
  await openProgress({ '2027-01-07': sets });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('measures a bodyweight exercise without load in reps', async () => {
  await openProgress({ '2027-01-04': '0×6', '2027-01-07': '0×8' }, { equipment: 'bodyweight' });

  expect(screen.getByLabelText('+2 reps since 4 Jan')).toBeOnTheScreen();
});

test('reads the top set of an assisted exercise as its weight and reps alone', async () => {
  await openProgress({ '2027-01-04': '22.5×10', '2027-01-07': '25×8' }, { isAssisted: true });

  expect(screen.getByText('25 kg × 8')).toBeOnTheScreen();
});

test('says that an exercise no longer exists', async () => {
  await openHistory();

  await act(() => navigationRef.navigate('ExerciseProgress', { exerciseId: 'merged' }));

  expect(screen.getByText('This exercise is gone')).toBeOnTheScreen();
});

test('counts no jumps for an exercise that has only imported sessions', async () => {
  await openHistory({ sessions: [buildSession({ source: 'import' })] });

  await pressControl('Exercises', 'radio');
  await pressControl(/^Bench Press/);

  expect(screen.getByLabelText('Session: 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Jumps/)).not.toBeOnTheScreen();
});
