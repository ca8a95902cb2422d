import { areSameElements, assignOrder } from '../utils/collections';

export function listItems(routineDays) {
  return routineDays.flatMap((day) => day.items);
}

/** Replaces each day's items with `update(items, day)`, keeping the references of unchanged days. */
export function mapDayItems(routineDays, update) {
  const updatedDays = routineDays.map((day) => {
    const items = assignOrder(update(day.items, day));
    return areSameElements(items, day.items) ? day : { ...day, items };
  });
  return areSameElements(updatedDays, routineDays) ? routineDays : updatedDays;
}

export function mapItems(routineDays, update) {
  return mapDayItems(routineDays, (items) => items.map(update));
}

export function removeExerciseItems(routineDays, exerciseId) {
  return mapDayItems(routineDays, (items) =>
    items.filter((item) => item.exerciseId !== exerciseId),
  );
}

export function getDaysWithExercise(routineDays, exerciseId) {
  return routineDays.filter((day) => day.items.some((item) => item.exerciseId === exerciseId));
}

export function isChangedBy(item, changes) {
  return Object.entries(changes).some(([field, value]) => item[field] !== value);
}

export function insertAt(records, index, record) {
  return [...records.slice(0, index), record, ...records.slice(index)];
}

/** Returns `records` with the one whose id is `id` at `toIndex`, clamped to the array. */
export function moveById(records, id, toIndex) {
  const moved = records.find((record) => record.id === id);
  if (!moved) return records;
  const others = records.filter((record) => record !== moved);
  return insertAt(others, Math.max(0, toIndex), moved);
}
