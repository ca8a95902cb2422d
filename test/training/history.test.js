import * as fc from 'fast-check';

import { indexSessionsByExercise, updateSessionIndex } from '../../src/training/history';
import { buildSession } from '../support/builders';

const sessionsArbitrary = fc.array(
  fc
    .array(fc.constantFrom('bench', 'row', 'squat'), { maxLength: 3 })
    .map((ids) => buildSession({ exercises: ids.map((exerciseId) => ({ exerciseId })) })),
  { maxLength: 4 },
);

test('an updated index equals a rebuilt one, whichever recent sessions changed', () => {
  fc.assert(
    fc.property(sessionsArbitrary, sessionsArbitrary, sessionsArbitrary, (removed, added, kept) => {
      const previousSessions = [...removed, ...kept];
      const sessions = [...added, ...kept];

      const index = updateSessionIndex(
        indexSessionsByExercise(previousSessions),
        previousSessions,
        sessions,
      );

      expect(index).toEqual(indexSessionsByExercise(sessions));
    }),
    { seed: 20270110 },
  );
});
