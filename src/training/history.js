import { countCommonSuffix } from '../utils/collections';

/** Maps each exercise id to the `sessions` that hold a set of it, keeping their order. */
export function indexSessionsByExercise(sessions) {
  const sessionsByExerciseId = new Map();
  // Indexed loops: this visits every exercise ever logged, and iterators are slow without a JIT.
  for (let sessionIndex = 0; sessionIndex < sessions.length; sessionIndex += 1) {
    const session = sessions[sessionIndex];
    const { exercises } = session;
    for (let index = 0; index < exercises.length; index += 1) {
      const { exerciseId, sets } = exercises[index];
      if (sets.length === 0) continue;
      const group = sessionsByExerciseId.get(exerciseId);
      if (!group) sessionsByExerciseId.set(exerciseId, [session]);
      else if (group[group.length - 1] !== session) group.push(session);
    }
  }
  return sessionsByExerciseId;
}

/**
 * Returns `indexSessionsByExercise(sessions)`, given the `previousIndex` of `previousSessions`. It
 * reads only the sessions from the newest back to the oldest one that changed.
 */
export function updateSessionIndex(previousIndex, previousSessions, sessions) {
  const commonCount = countCommonSuffix(previousSessions, sessions);
  if (commonCount === 0) return indexSessionsByExercise(sessions);

  const oldHeads = indexSessionsByExercise(previousSessions.slice(0, -commonCount));
  const newHeads = indexSessionsByExercise(sessions.slice(0, -commonCount));
  const index = new Map(previousIndex);
  for (const exerciseId of new Set([...oldHeads.keys(), ...newHeads.keys()])) {
    const tail = previousIndex.get(exerciseId)?.slice(oldHeads.get(exerciseId)?.length) ?? [];
    const group = (newHeads.get(exerciseId) ?? []).concat(tail);
    if (group.length > 0) index.set(exerciseId, group);
    else index.delete(exerciseId);
  }
  return index;
}

export function isFinished(session) {
  return session.state === 'finished';
}

/** Returns what the rules read about the past: finished sessions by exercise, and the routine. */
export function createHistory({ sessions, routineDays }) {
  return {
    sessionsByExerciseId: indexSessionsByExercise(sessions.filter(isFinished)),
    routineDays,
  };
}

/** Returns the finished sessions that hold a set of `exerciseId`, newest first. */
export function getExerciseSessions(history, exerciseId) {
  return history.sessionsByExerciseId.get(exerciseId) ?? [];
}
