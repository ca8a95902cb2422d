import { toIsoString } from '../../utils/time';

function buildSets(fileSets, sessionExerciseId) {
  const idPrefix = `${sessionExerciseId}.`;
  return fileSets.map(({ weight, reps, unit, label }, index) => {
    const set = {
      id: idPrefix + index,
      sessionExerciseId,
      index,
      weight,
      reps,
      unit,
      kind: label === 'extra' ? 'working' : label,
      confirmedAt: null,
    };
    if (label === 'extra') set.isExtra = true;
    return set;
  });
}

/** Returns `[{ fileExercise, fileSets }]`. A row with a set count of 3 gives its set 3 times. */
function groupSetsByExercise(rows, findFileExercise) {
  const groups = new Map();
  let previousBlock;
  let fileSets;
  rows.forEach(({ block, set }) => {
    if (block !== previousBlock) {
      const fileExercise = findFileExercise(block.exerciseName);
      if (block.category) fileExercise.category = block.category;
      if (!groups.has(fileExercise)) groups.set(fileExercise, { fileExercise, fileSets: [] });
      fileSets = groups.get(fileExercise).fileSets;
      previousBlock = block;
    }
    for (let count = 0; count < set.setCount; count += 1) fileSets.push(set);
  });
  return [...groups.values()];
}

function buildSessionExercise({ fileExercise, fileSets }, sessionId, order) {
  const id = `${sessionId}.${order}`;
  const sets = buildSets(fileSets, id);
  sets.forEach((set) => fileExercise.sets.push(set));
  return {
    id,
    sessionId,
    exerciseId: fileExercise.id,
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
    isReduced: fileSets.some((set) => set.isReduced),
    startedAt: null,
    endedAt: null,
    sets,
  };
}

/**
 * Builds the Session record of a workout, with one entry for all blocks of an exercise. It also adds
 * each set to the result of `findFileExercise`, which `createExerciseIndex` describes.
 */
export function buildSession(id, workout, findFileExercise) {
  const { start, duration, state } = workout;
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
    exercises: groupSetsByExercise(workout.rows, findFileExercise).map((group, order) =>
      buildSessionExercise(group, id, order),
    ),
  };
  if (start.isDateOnly) session.isDateOnly = true;
  if (state === 'abandoned') session.isSaveOfferDismissed = true;
  return session;
}
