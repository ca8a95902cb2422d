import { DEFAULT_ITEM } from '../constants/records';
import { createUniqueNamer } from '../importExport/names';
import { getCatalogEntry } from '../training/exerciseOptions';
import { insertAt, isChangedBy, mapDayItems, mapItems, moveById } from '../training/routineEdits';
import { assignOrder, indexById, updateById } from '../utils/collections';
import { createId } from '../utils/createId';
import { addCatalogExercise } from './exerciseActions';
import { selectExercisesById, selectSessionsByExerciseId } from './selectors';

function updateDays(store, update) {
  store.setState((state) => ({ routineDays: assignOrder(update(state.routineDays)) }));
}

function updateDayItems(store, dayId, update) {
  updateDays(store, (days) =>
    mapDayItems(days, (items, day) => (day.id === dayId ? update(items) : items)),
  );
}

function createItem({
  exerciseId,
  sets = DEFAULT_ITEM.sets,
  repMin = DEFAULT_ITEM.repMin,
  repMax = DEFAULT_ITEM.repMax,
  restSec = DEFAULT_ITEM.restSec,
  startWeight = DEFAULT_ITEM.startWeight,
}) {
  return { id: createId(), exerciseId, sets, repMin, repMax, restSec, startWeight };
}

function createDay(name, items) {
  return { id: createId(), name, items: assignOrder(items.map(createItem)) };
}

function createDayNamer(store) {
  return createUniqueNamer(store.getState().routineDays.map((day) => day.name));
}

function hasLibraryExercise(store, item) {
  return selectExercisesById(store.getState()).get(item.exerciseId)?.archived === false;
}

/**
 * Appends `days`, given as `[{ name, items: [{ exerciseId, sets, repMin, repMax, restSec? }] }]`,
 * and returns their ids. A name that is taken gets a number.
 */
export function addDays(store, days) {
  const createName = createDayNamer(store);
  const addedDays = days.map(({ name, items }) => createDay(createName(name.trim()), items));
  updateDays(store, (routineDays) => [...routineDays, ...addedDays]);
  return addedDays.map((day) => day.id);
}

/** Appends an empty day and returns its id. */
export function addDay(store, name) {
  return addDays(store, [{ name, items: [] }])[0];
}

/** Appends the days of an entry of STARTER_ROUTINES, with the exercises that they need. */
export function addStarterRoutine(store, starterRoutine) {
  const lng = store.getState().settings.language;
  const days = starterRoutine.days.map((day) => ({
    name: store.i18n.t(`routine.starterDays.${day.key}`, { lng }),
    items: day.items.map(({ catalogKey, ...item }) => ({
      ...item,
      exerciseId: addCatalogExercise(store, getCatalogEntry(catalogKey)),
    })),
  }));
  return addDays(store, days);
}

export function renameDay(store, dayId, name) {
  updateDays(store, (days) => updateById(days, dayId, (day) => ({ ...day, name: name.trim() })));
}

/** Inserts a copy after the day and returns its id. */
export function duplicateDay(store, dayId) {
  const state = store.getState();
  const day = state.routineDays.find(({ id }) => id === dayId);
  // A copied item has no history of its own, so its startWeight would override the exercise's.
  const items = day.items.map((item) =>
    selectSessionsByExerciseId(state).has(item.exerciseId) ? { ...item, startWeight: null } : item,
  );
  const copy = createDay(createDayNamer(store)(day.name), items);
  updateDays(store, (days) => insertAt(days, day.order + 1, copy));
  return copy.id;
}

export function moveDay(store, dayId, toIndex) {
  updateDays(store, (days) => moveById(days, dayId, toIndex));
}

export function deleteDay(store, dayId) {
  updateDays(store, (days) => days.filter(({ id }) => id !== dayId));
}

/** Puts a deleted `day` back at its index, without the exercises that were deleted since. */
export function restoreDay(store, day) {
  if (store.getState().routineDays.some(({ id }) => id === day.id)) return;
  const name = createDayNamer(store)(day.name);
  const items = assignOrder(day.items.filter((item) => hasLibraryExercise(store, item)));
  updateDays(store, (days) => insertAt(days, day.order, { ...day, name, items }));
}

/** Appends one item with the default sets, rep range and rest for each of `exerciseIds`. */
export function addItems(store, dayId, exerciseIds) {
  const addedItems = exerciseIds.map((exerciseId) => createItem({ exerciseId }));
  updateDayItems(store, dayId, (items) => [...items, ...addedItems]);
}

export function updateItem(store, { dayId, itemId }, changes) {
  updateDayItems(store, dayId, (items) =>
    updateById(items, itemId, (item) => ({ ...item, ...changes })),
  );
}

/** Applies `changes`, such as `{ sets, restSec }`, to every item of the routine. */
export function updateAllItems(store, changes) {
  updateDays(store, (days) =>
    mapItems(days, (item) => (isChangedBy(item, changes) ? { ...item, ...changes } : item)),
  );
}

/** Undoes `updateAllItems`: each item gets the sets and rest of its version in `previousItems`. */
export function restoreSetsAndRest(store, previousItems) {
  const previousById = indexById(previousItems);
  updateDays(store, (days) =>
    mapItems(days, (item) => {
      const previous = previousById.get(item.id);
      return previous ? { ...item, sets: previous.sets, restSec: previous.restSec } : item;
    }),
  );
}

export function moveItem(store, { dayId, itemId }, toIndex) {
  updateDayItems(store, dayId, (items) => moveById(items, itemId, toIndex));
}

export function deleteItem(store, { dayId, itemId }) {
  updateDayItems(store, dayId, (items) => items.filter(({ id }) => id !== itemId));
}

/** Puts a deleted `item` back at its index, unless its exercise was deleted since. */
export function restoreItem(store, dayId, item) {
  if (!hasLibraryExercise(store, item)) return;
  updateDayItems(store, dayId, (items) =>
    items.some(({ id }) => id === item.id) ? items : insertAt(items, item.order, item),
  );
}
