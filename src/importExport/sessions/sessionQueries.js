import { getLoggedSetCount } from '../../training/session/progress';
import { sumBy } from '../collections';

export function countSets(sessions) {
  return sumBy(sessions, getLoggedSetCount);
}

/** Returns the date of each of `sessions`, oldest first. */
export function listDates(sessions) {
  return sessions.map(({ date }) => date).sort();
}

export function countCommonExercises(first, second) {
  const exerciseIds = new Set(first.exercises.map((entry) => entry.exerciseId));
  return second.exercises.filter((entry) => exerciseIds.has(entry.exerciseId)).length;
}
