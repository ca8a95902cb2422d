import { createSelector } from './createSelector';
import { selectExercises, selectSessionsByExerciseId } from './selectors';

/** The library's exercises with `needsReview`, as `{ exercise, sessionCount }`, most used first. */
export const selectExercisesToReview = createSelector(
  [selectExercises, selectSessionsByExerciseId],
  (exercises, sessionsByExerciseId) =>
    exercises
      .filter(({ needsReview, archived }) => needsReview && !archived)
      .map((exercise) => ({
        exercise,
        sessionCount: sessionsByExerciseId.get(exercise.id)?.length ?? 0,
      }))
      .sort((first, second) => second.sessionCount - first.sessionCount),
);
