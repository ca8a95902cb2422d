import { getDueDay } from '../training/dueDay';
import { isFinished, updateSessionIndex } from '../training/history';
import { listItems } from '../training/routineEdits';
import { areSameElements, indexById } from '../utils/collections';
import { createSelector } from './createSelector';

export const selectSettings = (state) => state.settings;
export const selectExercises = (state) => state.exercises;
export const selectRoutineDays = (state) => state.routineDays;
export const selectCheckIns = (state) => state.checkIns;
export const selectSessions = (state) => state.sessions;
export const selectToday = (state) => state.today;
export const selectStorageStatus = (state) => state.storageStatus;
export const selectNotificationStatus = (state) => state.notificationStatus;

/** Everything that is stored. */
export const selectData = createSelector(
  [selectSettings, selectExercises, selectRoutineDays, selectCheckIns, selectSessions],
  (settings, exercises, routineDays, checkIns, sessions) => ({
    settings,
    exercises,
    routineDays,
    checkIns,
    sessions,
  }),
);

/** Keeps its reference while only the active session changes, so logging a set reindexes nothing. */
export const selectFinishedSessions = createSelector(
  [selectSessions],
  (sessions) => sessions.filter(isFinished),
  areSameElements,
);

function createSessionIndexer() {
  let indexedSessions = [];
  let index = new Map();
  return (sessions) => {
    index = updateSessionIndex(index, indexedSessions, sessions);
    indexedSessions = sessions;
    return index;
  };
}

export const selectSessionsByExerciseId = createSelector(
  [selectFinishedSessions],
  createSessionIndexer(),
);

/** The memoized equivalent of `createHistory`. */
export const selectHistory = createSelector(
  [selectSessionsByExerciseId, selectRoutineDays],
  (sessionsByExerciseId, routineDays) => ({ sessionsByExerciseId, routineDays }),
);

/** Holds every exercise that a routine item or a session refers to. */
export const selectExercisesById = createSelector([selectExercises], indexById);

export const selectRoutineItems = createSelector([selectRoutineDays], listItems);

export const selectCheckInsById = createSelector([selectCheckIns], indexById);

export const selectActiveSession = createSelector(
  [selectSessions],
  (sessions) => sessions.find((session) => session.state === 'active') ?? null,
);

export const selectHasActiveSession = (state) => selectActiveSession(state) !== null;

export const selectDueDay = createSelector([selectRoutineDays, selectFinishedSessions], getDueDay);
