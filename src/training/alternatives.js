import { getPainfulZones, getUnreviewedZones } from './pain';

/** Maps each exercise id to its latest session with a set. Iteration order is newest first. */
export function getLastSessionByExerciseId(sessions) {
  const lastSessions = new Map();
  for (const session of sessions) {
    for (const { exerciseId, sets } of session.exercises) {
      if (sets.length > 0 && !lastSessions.has(exerciseId)) lastSessions.set(exerciseId, session);
    }
  }
  return lastSessions;
}

function isAlternative(candidate, exercise, pains) {
  return (
    candidate.id !== exercise.id &&
    !candidate.archived &&
    candidate.primaryMuscle !== null &&
    candidate.primaryMuscle === exercise.primaryMuscle &&
    getPainfulZones(candidate, pains, 'sharp').length === 0 &&
    getUnreviewedZones(candidate, pains).length === 0
  );
}

/** Returns the exercises that can replace `exercise` today: last used first, then by name. */
export function getAlternatives({ exercise, exercises, sessions, pains }) {
  const lastSessions = getLastSessionByExerciseId(sessions);
  const getLastUsedTime = ({ id }) =>
    lastSessions.has(id) ? Date.parse(lastSessions.get(id).startedAt) : 0;
  return exercises
    .filter((candidate) => isAlternative(candidate, exercise, pains))
    .sort((a, b) => getLastUsedTime(b) - getLastUsedTime(a) || a.name.localeCompare(b.name));
}
