function buildSet({ weight, reps, unit, label }, sessionExercise) {
  const index = sessionExercise.sets.length;
  const set = {
    id: `${sessionExercise.id}.${index}`,
    sessionExerciseId: sessionExercise.id,
    index,
    weight,
    reps,
    unit,
    kind: label === 'extra' ? 'working' : label,
    confirmedAt: null,
  };
  if (label === 'extra') set.isExtra = true;
  return set;
}

function buildSessionExercise(sessionId, exerciseId, order) {
  return {
    id: `${sessionId}.${order}`,
    sessionId,
    exerciseId,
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
    isReduced: false,
    startedAt: null,
    endedAt: null,
    sets: [],
  };
}

/**
 * Returns the SessionExercise records of a workout's `rows`, with one for all blocks of an exercise.
 * It also adds each set to the result of `findFileExercise`, which `createExerciseIndex` describes.
 */
export function buildSessionExercises(sessionId, rows, findFileExercise) {
  const entriesById = new Map();
  let previousBlock;
  let fileExercise;
  let entry;
  rows.forEach(({ block, set }) => {
    if (block !== previousBlock) {
      previousBlock = block;
      fileExercise = findFileExercise(block.exerciseName);
      if (block.category) fileExercise.category = block.category;
      const { id } = fileExercise;
      entry = entriesById.get(id) ?? buildSessionExercise(sessionId, id, entriesById.size);
      entriesById.set(id, entry);
    }
    if (set.isReduced) entry.isReduced = true;
    for (let count = 0; count < set.setCount; count += 1) {
      const setLog = buildSet(set, entry);
      entry.sets.push(setLog);
      fileExercise.sets.push(setLog);
    }
  });
  return [...entriesById.values()];
}
