import { createExercise } from '../training/createExercise';
import {
  applyExerciseChanges,
  canMergeInto,
  convertStartWeight,
  isExerciseInSessions,
} from '../training/exerciseEdits';
import { redirectReferences } from '../training/redirectReferences';
import { mapItems, removeExerciseItems } from '../training/routineEdits';
import { updateById } from '../utils/collections';
import { createId } from '../utils/createId';
import { toIsoString } from '../utils/time';
import { replanActiveSession, updateActiveSession } from './activeSession';
import { selectCatalogMatches } from './librarySelectors';
import { selectData, selectExercisesById } from './selectors';

/** Adds an exercise to the library and returns its id. `fields` are those of `createExercise`. */
export function addExercise(store, fields) {
  const { exercises, settings } = store.getState();
  const exercise = createExercise({
    unit: settings.defaultUnit,
    ...fields,
    id: createId(),
    name: fields.name.trim(),
    createdAt: toIsoString(store.services.clock.now()),
  });
  store.setState({ exercises: [...exercises, exercise] });
  return exercise.id;
}

/** Returns the id of the lifter's exercise for a catalog `entry`, creating or restoring it. */
export function addCatalogExercise(store, entry) {
  const state = store.getState();
  const match = selectCatalogMatches(state).get(entry.key);
  if (match?.archived) restoreExercise(store, match.id);
  return match?.id ?? addExercise(store, { ...entry, name: entry.names[state.settings.language] });
}

function convertActiveStartWeights(store, previous, updated) {
  updateActiveSession(store, (session) => ({
    ...session,
    exercises: session.exercises.map((current) =>
      current.exerciseId === previous.id
        ? { ...current, item: convertStartWeight(current.item, previous, updated) }
        : current,
    ),
  }));
}

/** Applies `changes` to an exercise. A new unit converts starting weights and rewrites no log. */
export function updateExercise(store, exerciseId, changes) {
  const state = store.getState();
  const previous = selectExercisesById(state).get(exerciseId);
  if (!previous) return;
  const updated = applyExerciseChanges(previous, changes);
  store.setState({
    exercises: updateById(state.exercises, exerciseId, () => updated),
    routineDays: mapItems(state.routineDays, (item) =>
      item.exerciseId === exerciseId ? convertStartWeight(item, previous, updated) : item,
    ),
  });
  convertActiveStartWeights(store, previous, updated);
  replanActiveSession(store);
}

/** Removes an exercise from the routine and the library. One that a session refers to is archived. */
export function deleteExercise(store, exerciseId) {
  store.setState(({ exercises, routineDays, sessions }) => ({
    routineDays: removeExerciseItems(routineDays, exerciseId),
    exercises: isExerciseInSessions(sessions, exerciseId)
      ? updateById(exercises, exerciseId, (exercise) => ({ ...exercise, archived: true }))
      : exercises.filter(({ id }) => id !== exerciseId),
  }));
}

export function restoreExercise(store, exerciseId) {
  updateExercise(store, exerciseId, { archived: false });
}

/** Moves the sessions and routine items of `sourceId` to `targetId`, and removes the source. */
export function mergeExercises(store, { sourceId, targetId }) {
  const exercisesById = selectExercisesById(store.getState());
  const source = exercisesById.get(sourceId);
  const target = exercisesById.get(targetId);
  if (!source || !target || !canMergeInto(source, target)) return;

  const data = selectData(store.getState());
  const exercises = updateById(data.exercises, targetId, () => ({
    ...target,
    note: target.note || source.note,
  })).filter(({ id }) => id !== sourceId);
  const redirects = new Map([[sourceId, { source, target }]]);
  store.setState(redirectReferences({ ...data, exercises }, redirects));
  replanActiveSession(store);
}
