// Converts between the nested sessions in memory and the flat collections of storage and backups.

import { compareText, groupBy } from './collections';

export function sortSessions(sessions) {
  return [...sessions].sort((a, b) => compareText(b.startedAt, a.startedAt));
}

export function sortCheckIns(checkIns) {
  return [...checkIns].sort((a, b) => compareText(a.createdAt, b.createdAt));
}

/** The child arrays are set to undefined, which `JSON.stringify` omits. */
export function flattenSessions(nestedSessions) {
  const sessions = [];
  const sessionExercises = [];
  const setLogs = [];
  for (const session of nestedSessions) {
    sessions.push({ ...session, exercises: undefined });
    for (const sessionExercise of session.exercises) {
      sessionExercises.push({ ...sessionExercise, sets: undefined });
      setLogs.push(...sessionExercise.sets);
    }
  }
  return { sessions, sessionExercises, setLogs };
}

function takeGroup(groups, parentId) {
  const group = groups.get(parentId) ?? [];
  groups.delete(parentId);
  return group;
}

/**
 * Reverses `flattenSessions`. Children keep the order of their collection. `orphans` holds the
 * records whose parent is missing.
 */
export function nestSessions({ sessions, sessionExercises, setLogs }) {
  const exerciseGroups = groupBy(sessionExercises, (record) => record.sessionId);
  const setGroups = groupBy(setLogs, (record) => record.sessionExerciseId);
  // Object.assign gives all copies one hidden class, which a spread followed by a field does not.
  const attachSets = (sessionExercise) =>
    Object.assign({}, sessionExercise, { sets: takeGroup(setGroups, sessionExercise.id) });
  const nestedSessions = sessions.map((session) =>
    Object.assign({}, session, {
      exercises: takeGroup(exerciseGroups, session.id).map(attachSets),
    }),
  );
  const orphans = {
    sessionExercises: [...exerciseGroups.values()].flat(),
    setLogs: [...setGroups.values()].flat(),
  };
  return { sessions: nestedSessions, orphans };
}
