import { selectActiveSession, selectExercisesById, selectRoutineDays } from '../../store/selectors';

export function selectTargetDay(state, { dayId }) {
  return selectRoutineDays(state).find(({ id }) => id === dayId);
}

export function selectReplacedExercise(state, { sessionExerciseId }) {
  const replaced = selectActiveSession(state)?.exercises.find(({ id }) => id === sessionExerciseId);
  return selectExercisesById(state).get(replaced?.exerciseId);
}
