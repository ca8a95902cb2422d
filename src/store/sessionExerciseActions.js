import { DEFAULT_ITEM } from '../constants/records';
import { createSessionExercise } from '../training/session/applyPlan';
import {
  getNextExercise,
  getPendingRows,
  hasWorkingSet,
  isSameSlot,
} from '../training/session/progress';
import { markTrainingLight } from '../training/session/rows';
import { assignOrder, updateById } from '../utils/collections';
import {
  replanActiveSession,
  replanExercise,
  updateActiveExercise,
  updateActiveSession,
  withExercise,
} from './activeSession';
import { selectActiveSession, selectExercisesById, selectRoutineItems } from './selectors';
import { createSubstitute } from './substitutes';

function toSkipped(sessionExercise) {
  return { ...sessionExercise, status: 'skipped' };
}

function toResumed(state, sessionExercise) {
  const status = sessionExercise.reason.code === 'trainLight' ? 'light' : 'planned';
  return replanExercise(state, { ...sessionExercise, status });
}

export function showExercise(store, sessionExerciseId) {
  updateActiveSession(store, (session) => ({
    ...session,
    currentSessionExerciseId: sessionExerciseId,
  }));
}

/** Confirms the jump or keeps the weight. The answer can change until a working set is logged. */
export function answerJump(store, sessionExerciseId, isAccepted) {
  updateActiveExercise(store, sessionExerciseId, (current, _exercise, state) =>
    hasWorkingSet(current)
      ? current
      : replanExercise(state, { ...current, isJumpAnswered: true, jumpAccepted: isAccepted }),
  );
}

/** Returns `sessionExercise` as Train light would make it. */
export function planTrainingLight(state, sessionExercise) {
  const exercise = selectExercisesById(state).get(sessionExercise.exerciseId);
  return replanExercise(state, markTrainingLight(sessionExercise, exercise));
}

export function trainLight(store, sessionExerciseId) {
  updateActiveExercise(store, sessionExerciseId, (current, _exercise, state) =>
    planTrainingLight(state, current),
  );
}

export function skipExercise(store, sessionExerciseId) {
  updateActiveSession(store, (session) => ({
    ...withExercise(session, sessionExerciseId, toSkipped),
    currentSessionExerciseId: getNextExercise(session, sessionExerciseId)?.id ?? sessionExerciseId,
  }));
}

/** Swaps in `exerciseId`. Confirmed sets stay under the replaced exercise. */
export function swapExercise(store, sessionExerciseId, exerciseId) {
  updateActiveSession(store, (session, state) => {
    const replaced = session.exercises.find(({ id }) => id === sessionExerciseId);
    if (!replaced || replaced.exerciseId === exerciseId) return session;
    const earlier = session.exercises.find(
      (other) => other.exerciseId === exerciseId && isSameSlot(other, replaced),
    );
    const substitute = earlier
      ? toResumed(state, earlier)
      : createSubstitute(state, replaced, exerciseId);
    const exercises = session.exercises.flatMap((other) => {
      if (other === earlier) return [];
      if (other !== replaced) return [other];
      return replaced.sets.length > 0 ? [toSkipped(replaced), substitute] : [substitute];
    });
    return {
      ...session,
      exercises: assignOrder(exercises),
      currentSessionExerciseId: substitute.id,
    };
  });
}

/** Takes up a skipped exercise. One that was swapped out takes its slot back from the substitute. */
export function resumeExercise(store, sessionExerciseId) {
  const session = selectActiveSession(store.getState());
  const resumed = session?.exercises.find(({ id }) => id === sessionExerciseId);
  if (!resumed) return;
  const substitute = session.exercises.find(
    (other) =>
      other.exerciseId !== resumed.exerciseId &&
      isSameSlot(other, resumed) &&
      other.status !== 'skipped' &&
      getPendingRows(other).length > 0,
  );
  if (substitute) {
    swapExercise(store, substitute.id, resumed.exerciseId);
    return;
  }
  updateActiveExercise(store, sessionExerciseId, (current, _exercise, state) =>
    toResumed(state, current),
  );
}

/**
 * Adds an exercise to this session only. One from another routine day is trained as its item, so
 * it reads and moves that item's baseline.
 */
export function addExerciseForToday(store, exerciseId) {
  updateActiveSession(store, (session, state) => {
    const routineItem = selectRoutineItems(state).find((item) => item.exerciseId === exerciseId);
    const isItemAvailable =
      routineItem !== undefined &&
      !session.exercises.some(
        (other) => other.exerciseId === exerciseId || other.routineItemId === routineItem.id,
      );
    const unplanned = createSessionExercise({
      sessionId: session.id,
      exerciseId,
      routineItemId: isItemAvailable ? routineItem.id : null,
      item: isItemAvailable ? routineItem : { ...(routineItem ?? DEFAULT_ITEM), startWeight: null },
      order: session.exercises.length,
    });
    return {
      ...session,
      exercises: [...session.exercises, replanExercise(state, unplanned)],
      currentSessionExerciseId: unplanned.id,
    };
  });
}

/** Remembers whether an exercise with unknown zones loads `zone`. */
export function answerZoneQuestion(store, { exerciseId, zone, isLoaded }) {
  const field = isLoaded ? 'loadZones' : 'clearedZones';
  store.setState((state) => ({
    exercises: updateById(state.exercises, exerciseId, (exercise) => ({
      ...exercise,
      [field]: [...(exercise[field] ?? []), zone],
    })),
  }));
  replanActiveSession(store);
}
