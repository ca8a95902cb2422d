import { selectExercisesById } from '../store/selectors';
import { useSelector } from '../store/StoreContext';

/** Returns the exercise with `exerciseId`, or undefined when the id is missing. */
export function useExercise(exerciseId) {
  return useSelector((state) => selectExercisesById(state).get(exerciseId));
}
