import { getExerciseSessions } from './history';
import { getPainfulZones, getUnreviewedZones } from './pain';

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
export function getAlternatives({ exercise, exercises, history, pains }) {
  const getLastUsedTime = ({ id }) => {
    const [lastSession] = getExerciseSessions(history, id);
    return lastSession ? Date.parse(lastSession.startedAt) : 0;
  };
  return exercises
    .filter((candidate) => isAlternative(candidate, exercise, pains))
    .sort((a, b) => getLastUsedTime(b) - getLastUsedTime(a) || a.name.localeCompare(b.name));
}
