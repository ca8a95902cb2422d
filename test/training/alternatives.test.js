import { getAlternatives } from '../../src/training/alternatives';
import { createHistory } from '../../src/training/history';
import { buildData, buildExercise, buildSession } from '../support/builders';

const SHARP_WRIST = [{ zone: 'wrist', kind: 'sharp' }];

function getAlternativeIds(candidates, { sessions = [], pains = [] } = {}) {
  const exercise = buildExercise();
  const exercises = [exercise, ...candidates.map(buildExercise)];
  const history = createHistory(buildData({ sessions }));
  return getAlternatives({ exercises, history, exercise, pains }).map(({ id }) => id);
}

test('lists only other exercises of the same muscle', () => {
  expect(getAlternativeIds([{ id: 'fly' }, { id: 'row', primaryMuscle: 'back' }])).toEqual(['fly']);
});

test('sorts by last use, with unused exercises last', () => {
  const sessions = [
    buildSession({ date: '2027-01-04', exercises: [{ exerciseId: 'older' }] }),
    buildSession({ date: '2027-01-07', exercises: [{ exerciseId: 'newer' }] }),
  ];

  const ids = getAlternativeIds([{ id: 'unused' }, { id: 'older' }, { id: 'newer' }], { sessions });

  expect(ids).toEqual(['newer', 'older', 'unused']);
});

test('leaves out an exercise that loads a zone with sharp pain', () => {
  expect(getAlternativeIds([{ id: 'dip', loadZones: ['wrist'] }], { pains: SHARP_WRIST })).toEqual(
    [],
  );
});

test('keeps an exercise that loads a zone with dull pain', () => {
  const pains = [{ zone: 'wrist', kind: 'dull' }];

  expect(getAlternativeIds([{ id: 'dip', loadZones: ['wrist'] }], { pains })).toEqual(['dip']);
});

test('leaves out an archived exercise', () => {
  expect(getAlternativeIds([{ id: 'fly', archived: true }])).toEqual([]);
});

test('leaves out an unreviewed exercise until the painful zone is cleared', () => {
  const candidates = [
    { id: 'unknown', needsReview: true },
    { id: 'cleared', needsReview: true, clearedZones: ['wrist'] },
  ];

  expect(getAlternativeIds(candidates, { pains: SHARP_WRIST })).toEqual(['cleared']);
});
