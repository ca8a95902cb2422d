// Queries on a session. A row is confirmed when a set has its id.

export function findSet(sessionExercise, rowId) {
  return sessionExercise.sets.find((set) => set.id === rowId) ?? null;
}

export function getPendingRows(sessionExercise) {
  return sessionExercise.rows.filter((row) => !findSet(sessionExercise, row.id));
}

export function hasWorkingSet(sessionExercise) {
  return sessionExercise.sets.some((set) => set.kind === 'working');
}

/** True while the exercise has rows to do and is neither skipped nor set aside. */
export function isTrainable(sessionExercise) {
  const { status } = sessionExercise;
  return (status === 'planned' || status === 'light') && getPendingRows(sessionExercise).length > 0;
}

/** True until the lifter answers a jump. A working set logged without an answer means Keep. */
export function isJumpOpen(sessionExercise) {
  return !sessionExercise.isJumpAnswered && !hasWorkingSet(sessionExercise);
}

export function isJumpPending(sessionExercise) {
  return sessionExercise.jumpOffered && isJumpOpen(sessionExercise);
}

/** Returns the 1-based number of a row or set among those of its kind in `rows`. */
export function getSetNumber(rows, row) {
  return rows.filter(({ kind }) => kind === row.kind).findIndex(({ id }) => id === row.id) + 1;
}

export function getCurrentExercise(session) {
  const current = session.exercises.find(({ id }) => id === session.currentSessionExerciseId);
  return current ?? session.exercises[0];
}

/**
 * Returns the exercise to show after `sessionExerciseId`, wrapping around, or null. A set-aside
 * exercise is shown when the lifter reaches it, but is never wrapped around to.
 */
export function getNextExercise(session, sessionExerciseId) {
  const index = session.exercises.findIndex(({ id }) => id === sessionExerciseId);
  const isReachable = (candidate) => isTrainable(candidate) || candidate.status === 'setAside';
  return (
    session.exercises.slice(index + 1).find(isReachable) ??
    session.exercises.slice(0, index).find(isTrainable) ??
    null
  );
}

/** Returns the `{ sessionExercise, row }` to lift next, or null when nothing is left. */
export function getNextSet(session) {
  const index = session.exercises.indexOf(getCurrentExercise(session));
  const rotation = [...session.exercises.slice(index), ...session.exercises.slice(0, index)];
  const sessionExercise = rotation.find(isTrainable);
  return sessionExercise ? { sessionExercise, row: getPendingRows(sessionExercise)[0] } : null;
}

export function getLoggedSetCount(session) {
  return session.exercises.reduce((count, { sets }) => count + sets.length, 0);
}

export function getRemainingSetCount(session) {
  return session.exercises.filter(isTrainable).flatMap(getPendingRows).length;
}

/** Returns the id of the exercise that was planned in the slot of `sessionExercise`. */
export function getOriginalId({ substitutedFromId, exerciseId }) {
  return substitutedFromId ?? exerciseId;
}

/** True when `a` and `b` are the original or substitutes of one slot of a session. */
export function isSameSlot(a, b) {
  return a.routineItemId === b.routineItemId && getOriginalId(a) === getOriginalId(b);
}

/** Returns what was swapped in for `sessionExercise`, the original after a swap back, or null. */
export function findSubstitute(session, sessionExercise) {
  const substitute = session.exercises.find(
    (other) =>
      other.order > sessionExercise.order &&
      other.exerciseId !== sessionExercise.exerciseId &&
      isSameSlot(other, sessionExercise),
  );
  return substitute ?? null;
}

/** Returns the set of `sessionExercise` that was confirmed last, or null. */
export function getLastSet({ sets, endedAt }) {
  return sets.findLast((set) => set.confirmedAt === endedAt) ?? null;
}
