import { getAlternatives } from '../training/alternatives';
import { getExerciseSessions } from '../training/history';
import { createSessionExercise } from '../training/session/applyPlan';
import { getOriginalId } from '../training/session/progress';
import { replanExercise } from './activeSession';
import { selectExercisesById, selectHistory, selectRoutineItems } from './selectors';
import { selectReadiness } from './todaySelectors';

/** Returns what would take the slot of `replaced` if it were swapped for `exerciseId`. */
export function createSubstitute(state, replaced, exerciseId) {
  const { sessionId, routineItemId, order } = replaced;
  const originalId = getOriginalId(replaced);
  const routineItem = selectRoutineItems(state).find(({ id }) => id === routineItemId);
  const unplanned = createSessionExercise({
    sessionId,
    exerciseId,
    routineItemId,
    substitutedFromId: exerciseId === originalId ? null : originalId,
    item: { ...replaced.item, startWeight: routineItem?.startWeight ?? null },
    order,
  });
  return replanExercise(state, unplanned);
}

/** Returns `{ exercise, rows, lastDate }` for each alternative to `sessionExercise`. */
export function listSwapOptions(state, sessionExercise) {
  const history = selectHistory(state);
  const alternatives = getAlternatives({
    exercise: selectExercisesById(state).get(sessionExercise.exerciseId),
    exercises: state.exercises,
    history,
    pains: selectReadiness(state).pains,
  });
  return alternatives.map((exercise) => ({
    exercise,
    rows: createSubstitute(state, sessionExercise, exercise.id).rows,
    lastDate: getExerciseSessions(history, exercise.id)[0]?.date ?? null,
  }));
}
