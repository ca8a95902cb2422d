import { getSessionVolume } from '../../src/training/records';
import { indexById } from '../../src/utils/collections';
import { buildExercise, buildSession } from '../support/builders';

test('leaves warm-up sets and assistance out of the volume', () => {
  const sets = [
    { weight: 20, reps: 10, kind: 'warmup' },
    { weight: 60, reps: 10 },
  ];
  const session = buildSession({ exercises: [{ sets }, { exerciseId: 'dip', sets: '30×10' }] });
  const exercisesById = indexById([
    buildExercise(),
    buildExercise({ id: 'dip', isAssisted: true }),
  ]);

  expect(getSessionVolume(session, exercisesById, 'kg')).toBe(600);
});
