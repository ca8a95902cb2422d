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
