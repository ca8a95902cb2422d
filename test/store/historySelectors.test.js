import {
  selectPastSessions,
  selectSessionMonths,
  selectTrainedExercises,
} from '../../src/store/historySelectors';
import { buildData, buildExercise, buildSession } from '../support/builders';
import { logSet, startTraining } from '../support/sessionDriver';

test('leaves the active session out of the past sessions', async () => {
  const store = await startTraining();

  expect(selectPastSessions(store.getState()).map(({ state }) => state)).toEqual(['finished']);
});

test('groups a session under the month of its stored date, not of its UTC start', () => {
  const sessions = [
    buildSession({ date: '2027-01-01', startedAt: '2026-12-31T23:55:00.000Z' }),
    buildSession({ date: '2026-12-30' }),
  ];

  const months = selectSessionMonths(buildData({ sessions }));

  expect(months.map(({ month }) => month)).toEqual(['2027-01', '2026-12']);
});

test('lists the trained exercises by their last session', () => {
  const data = buildData({
    exercises: ['bench', 'row', 'untrained'].map((id) => buildExercise({ id })),
    sessions: [
      buildSession({ date: '2027-01-04' }),
      buildSession({ date: '2027-01-07', exercises: [{ exerciseId: 'row' }] }),
    ],
  });

  expect(selectTrainedExercises(data).map(({ exercise }) => exercise.id)).toEqual(['row', 'bench']);
});

test.each([
  ['past sessions', selectPastSessions],
  ['months', selectSessionMonths],
  ['trained exercises', selectTrainedExercises],
])('keeps the reference of the %s when a set is confirmed', async (_name, select) => {
  const store = await startTraining();
  const previousResult = select(store.getState());

  logSet(store);

  expect(select(store.getState())).toBe(previousResult);
});
