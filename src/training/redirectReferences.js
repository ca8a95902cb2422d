import { convertStartWeight } from './exerciseEdits';
import { mapItems } from './routineEdits';
import { areSameElements } from '../utils/collections';

function redirectItem(item, redirects) {
  if (!redirects.has(item.exerciseId)) return item;
  const { source, target } = redirects.get(item.exerciseId);
  return { ...convertStartWeight(item, source, target), exerciseId: target.id };
}

function redirectSessionExercise(sessionExercise, redirects) {
  const { exerciseId, substitutedFromId, item } = sessionExercise;
  if (!redirects.has(exerciseId) && !redirects.has(substitutedFromId)) return sessionExercise;
  const { source, target } = redirects.get(exerciseId) ?? {};
  const newExerciseId = target?.id ?? exerciseId;
  const originalId = redirects.get(substitutedFromId)?.target.id ?? substitutedFromId;
  return {
    ...sessionExercise,
    exerciseId: newExerciseId,
    substitutedFromId: originalId === newExerciseId ? null : originalId,
    item: item && target ? convertStartWeight(item, source, target) : item,
  };
}

/** Replaces each exercise of `session` with `update(it)`, and keeps `session` when none changed. */
export function mapSessionExercises(session, update) {
  const exercises = session.exercises.map(update);
  return areSameElements(exercises, session.exercises) ? session : { ...session, exercises };
}

/** Points the days and sessions of `data` at other exercises. A redirect is `id → { source, target }`. */
export function redirectReferences(data, allRedirects) {
  const redirects = new Map(
    [...allRedirects].filter(
      ([id, { source, target }]) => target.id !== id || target.unit !== source.unit,
    ),
  );
  if (redirects.size === 0) return data;
  return {
    ...data,
    routineDays: mapItems(data.routineDays, (item) => redirectItem(item, redirects)),
    sessions: data.sessions.map((session) =>
      mapSessionExercises(session, (entry) => redirectSessionExercise(entry, redirects)),
    ),
  };
}
