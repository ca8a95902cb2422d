import { getPerformances } from './performances';
import { planExercise } from './planExercise';

/** Plans `exercise` in the slot of a routine item. `createHistory` describes `history`. */
export function planFromHistory(history, { routineItemId, item, exercise, checkIn }) {
  const performances = getPerformances(history, { routineItemId, item, exercise });
  return planExercise({ item, exercise, performances, checkIn });
}

/** Returns `{ item, exercise, plan }` for each item of the routine day `day`. */
export function planDay(history, { day, exercisesById, checkIn }) {
  return day.items.map((item) => {
    const exercise = exercisesById.get(item.exerciseId);
    const plan = planFromHistory(history, { routineItemId: item.id, item, exercise, checkIn });
    return { item, exercise, plan };
  });
}
