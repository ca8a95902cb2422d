import { groupBy } from '../../utils/collections';
import { toIsoString } from '../../utils/time';

function buildSets(rows, sessionExerciseId) {
  const sets = [];
  const idPrefix = `${sessionExerciseId}.`;
  rows.forEach(({ weight, reps, unit, label, setCount }) => {
    for (let count = 0; count < setCount; count += 1) {
      const set = {
        id: idPrefix + sets.length,
        sessionExerciseId,
        index: sets.length,
        weight,
        reps,
        unit,
        kind: label === 'extra' ? 'working' : label,
        confirmedAt: null,
      };
      if (label === 'extra') set.isExtra = true;
      sets.push(set);
    }
  });
  return sets;
}

function buildSessionExercise({ sessionId, order, rows }) {
  const id = `${sessionId}.${order}`;
  return {
    id,
    sessionId,
    exerciseId: rows[0].exerciseId,
    order,
    routineItemId: null,
    substitutedFromId: null,
    status: 'done',
    item: null,
    plannedSets: null,
    targetReps: null,
    suggestedWeight: null,
    reason: null,
    jumpOffered: false,
    jumpAccepted: false,
    isReduced: rows.some((row) => row.isReduced),
    startedAt: null,
    endedAt: null,
    sets: buildSets(rows, id),
  };
}

/** Builds the Session record of a workout, with one entry for all blocks of an exercise. */
export function buildSession(id, workout) {
  const { start, duration, state } = workout;
  const rowsByExerciseId = groupBy(workout.rows, (row) => row.exerciseId);
  const session = {
    id,
    routineDayId: null,
    checkInId: null,
    dayName: workout.name,
    date: start.date,
    startedAt: toIsoString(start.timestamp),
    endedAt: duration === null ? null : toIsoString(start.timestamp + duration),
    state,
    source: 'import',
    feel: workout.feel,
    exercises: [...rowsByExerciseId.values()].map((rows, order) =>
      buildSessionExercise({ sessionId: id, order, rows }),
    ),
  };
  if (start.isDateOnly) session.isDateOnly = true;
  if (state === 'abandoned') session.isSaveOfferDismissed = true;
  return session;
}
