/** Returns the duration in milliseconds, or null when it is unknown or the session is active. */
export function getSessionDuration(session) {
  return session.endedAt ? Date.parse(session.endedAt) - Date.parse(session.startedAt) : null;
}

/** Returns `{ sessionExerciseId, time }` for each confirmed set, oldest first. */
export function getConfirmations(session) {
  return session.exercises
    .flatMap((sessionExercise) => sessionExercise.sets)
    .filter((set) => set.confirmedAt !== null)
    .map((set) => ({ sessionExerciseId: set.sessionExerciseId, time: Date.parse(set.confirmedAt) }))
    .sort((a, b) => a.time - b.time);
}

/**
 * Maps each session exercise id to milliseconds. The time between two confirmations belongs to the
 * exercise of the later one. An exercise without a confirmation has no entry.
 */
export function getExerciseDurations(session) {
  const durations = new Map();
  let previousTime = Date.parse(session.startedAt);
  for (const { sessionExerciseId, time } of getConfirmations(session)) {
    const elapsed = Math.max(0, time - previousTime);
    durations.set(sessionExerciseId, (durations.get(sessionExerciseId) ?? 0) + elapsed);
    previousTime = Math.max(time, previousTime);
  }
  return durations;
}
