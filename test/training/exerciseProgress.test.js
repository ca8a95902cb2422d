import {
  getChange,
  getDefaultRange,
  getExerciseProgress,
  getPointsInRange,
} from '../../src/training/exerciseProgress';
import { createHistory } from '../../src/training/history';
import { buildData, buildExercise, buildSession } from '../support/builders';

const TODAY = '2027-01-11';
const JUMP_FROM_60 = {
  jumpOffered: true,
  reason: { code: 'jumpAccepted', params: { weight: 60, jumpWeight: 62.5, unit: 'kg' } },
};

function getProgress(sessions, { routineDays, ...exerciseFields } = {}) {
  const history = createHistory(buildData({ sessions, routineDays }));
  return getExerciseProgress(history, buildExercise(exerciseFields));
}

/** One session for each notation, on consecutive days from 1 January 2027. */
function buildSessions(...notations) {
  return notations.map((sets, index) => buildSession({ date: `2027-01-0${index + 1}`, sets }));
}

function getPointsOn(...dates) {
  return getProgress(dates.map((date) => buildSession({ date }))).points;
}

function listTopSets({ points }) {
  return points.map(({ topSet }) => `${topSet.weight}×${topSet.reps}`);
}

test("plots each session's top set, oldest first", () => {
  const progress = getProgress(buildSessions('60×10,11,9', '65×5 60×10'));

  expect(listTopSets(progress)).toEqual(['60×11', '65×5']);
});

test('never plots a warm-up, however heavy', () => {
  const warmup = { weight: 100, reps: 1, kind: 'warmup' };

  const progress = getProgress(buildSessions([warmup], [warmup, { weight: 60, reps: 8 }]));

  expect(listTopSets(progress)).toEqual(['60×8']);
});

test('plots one point for an exercise done twice in a session', () => {
  const session = buildSession({ exercises: [{ sets: '60×10' }, { sets: '70×4' }] });

  expect(listTopSets(getProgress([session]))).toEqual(['70×4']);
});

test('plots nothing for an unfinished session', () => {
  expect(getProgress([buildSession({ state: 'abandoned' })]).points).toEqual([]);
});

test('converts 100 kg to 220.5 lb for an exercise in pounds', () => {
  expect(listTopSets(getProgress(buildSessions('100×5'), { unit: 'lb' }))).toEqual(['220.5×5']);
});

test.each([
  ['reps', '0×8'],
  ['weight', '5×6'],
])('plots the %s of a bodyweight exercise that logged %s and 0×9', (expectedMetric, sets) => {
  const progress = getProgress(buildSessions(sets, '0×9'), { equipment: 'bodyweight' });

  expect(progress.metric).toBe(expectedMetric);
});

test('dates the record to the first session that reached it', () => {
  const { recordPoint } = getProgress(buildSessions('60×12', '65×8', '65×8', '55×12'));

  expect(recordPoint.session.date).toBe('2027-01-02');
});

test('takes the least assistance as the record of an assisted exercise', () => {
  const { recordPoint } = getProgress(buildSessions('30×12', '20×6', '25×8'), { isAssisted: true });

  expect(recordPoint.topSet.weight).toBe(20);
});

test('counts a fall from 30 kg to 20 kg of assistance as an improvement', () => {
  const exercise = buildExercise({ isAssisted: true });
  const { points, metric } = getProgress(buildSessions('30×8', '20×8'), { isAssisted: true });

  const change = getChange(points[0], points[1], { metric, exercise });

  expect(change).toEqual({ difference: -10, isImprovement: true });
});

test('counts the jump that was lifted and not the one that was only offered', () => {
  const progress = getProgress([
    buildSession({ date: '2027-01-01', exercises: [{ ...JUMP_FROM_60, sets: '60×12,12,12' }] }),
    buildSession({ date: '2027-01-04', exercises: [{ ...JUMP_FROM_60, sets: '62.5×8,8,8' }] }),
  ]);

  expect(progress.jumpCount).toBe(1);
});

test('leaves 9 reps to the jump after 60×10,9,8', () => {
  expect(getProgress(buildSessions('60×10,9,8')).nextPlan.repsToJump).toBe(9);
});

test('has no next plan for an exercise outside the routine', () => {
  expect(getProgress(buildSessions('60×10'), { routineDays: [] }).nextPlan).toBeNull();
});

test('starts three months on the same day of the month', () => {
  const points = getPointsInRange(getPointsOn('2026-10-10', '2026-10-11'), 'threeMonths', TODAY);

  expect(points.map(({ session }) => session.date)).toEqual(['2026-10-11']);
});

test.each([
  ['threeMonths', ['2027-01-07']],
  ['sixMonths', ['2026-09-01', '2027-01-07']],
  ['all', ['2024-05-01', '2024-05-08']],
])('opens on the range %s for sessions on %j', (expectedRange, dates) => {
  expect(getDefaultRange(getPointsOn(...dates), TODAY)).toBe(expectedRange);
});
