import { getNameKey } from '../utils/text';
import { isFinished } from './history';

function findLastTrainedIndex(routineDays, sessions) {
  const indexById = new Map(routineDays.map((day, index) => [day.id, index]));
  const indexByName = new Map(routineDays.map((day, index) => [getNameKey(day.name), index]));
  for (const session of sessions) {
    if (!isFinished(session)) continue;
    const index =
      session.routineDayId === null
        ? indexByName.get(getNameKey(session.dayName))
        : indexById.get(session.routineDayId);
    if (index !== undefined) return index;
  }
  return -1;
}

/** Returns the first day with exercises after the one last finished, or null when all are empty. */
export function getDueDay(routineDays, sessions) {
  const nextIndex = findLastTrainedIndex(routineDays, sessions) + 1;
  const rotation = [...routineDays.slice(nextIndex), ...routineDays.slice(0, nextIndex)];
  return rotation.find((day) => day.items.length > 0) ?? null;
}
