import { getNewSetValues } from '../../src/training/session/pastSets';
import { buildExercise } from '../support/builders';

test('a set added to a skipped exercise starts from its plan, in the unit it was planned in', () => {
  const skipped = { sets: [], suggestedWeight: 60, suggestedUnit: 'kg', targetReps: 8 };

  const values = getNewSetValues(skipped, buildExercise({ unit: 'lb' }));

  expect(values).toMatchObject({ weight: 60, unit: 'kg', reps: 8 });
});
