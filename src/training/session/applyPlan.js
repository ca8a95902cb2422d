import { createId } from '../../utils/createId';
import { convertToExerciseUnit } from '../weights';
import { findSet, hasWorkingSet } from './progress';

/** Chooses among the variants of `plan` by what the lifter has answered on the card. */
function chooseVariant(sessionExercise, plan) {
  const { reason } = plan;
  if (plan.isSetAside && sessionExercise.status === 'light') {
    const lightReason = { code: 'trainLight', params: reason.params };
    return { status: 'light', rows: plan.trainLightRows, reason: lightReason };
  }
  if (plan.isSetAside) return { status: 'setAside', rows: plan.rows, reason };
  if (!plan.jumpRows || !sessionExercise.isJumpAnswered) {
    return { status: 'planned', rows: plan.rows, reason };
  }
  return sessionExercise.jumpAccepted
    ? { status: 'planned', rows: plan.jumpRows, reason: { ...reason, code: 'jumpAccepted' } }
    : { status: 'planned', rows: plan.rows, reason: { ...reason, code: 'jumpKept' } };
}

/** Rewrites only the values whose target changed, so the lifter's other edits survive. */
function retargetRow(row, oldTarget, newTarget, exercise) {
  const keptWeight = row.weight === null ? null : convertToExerciseUnit(row, exercise);
  return {
    ...row,
    unit: exercise.unit,
    weight: oldTarget?.weight === newTarget?.weight ? keptWeight : (newTarget.weight ?? keptWeight),
    reps: oldTarget?.reps === newTarget?.reps ? row.reps : newTarget.reps,
  };
}

function retargetRows(sessionExercise, targets, exercise) {
  const oldTargets = sessionExercise.targets;
  const keptRows = sessionExercise.rows.flatMap((row) => {
    if (findSet(sessionExercise, row.id)) return [row];
    const { targetIndex } = row;
    if (targetIndex !== null && targetIndex >= targets.length) return [];
    return [retargetRow(row, oldTargets[targetIndex], targets[targetIndex], exercise)];
  });
  const addedRows = targets
    .map((target, targetIndex) => ({ ...target, targetIndex }))
    .slice(oldTargets.length)
    .filter(({ targetIndex }) => !keptRows.some((row) => row.targetIndex === targetIndex))
    .map((row) => ({ id: createId(), kind: 'working', unit: exercise.unit, ...row }));
  return [...keptRows, ...addedRows];
}

/** Returns `sessionExercise` with its unconfirmed rows following `plan`. Sets are never changed. */
export function applyPlan(sessionExercise, plan, exercise) {
  const { status, rows: targets, reason } = chooseVariant(sessionExercise, plan);
  const hasReducedSet = sessionExercise.isReduced && hasWorkingSet(sessionExercise);
  const jumpOffered = plan.jumpRows !== null;
  return {
    ...sessionExercise,
    status,
    reason,
    targets,
    rows: retargetRows(sessionExercise, targets, exercise),
    plannedSets: targets.length,
    targetReps: targets[0].reps,
    suggestedWeight: targets[0].weight,
    jumpOffered,
    jumpAccepted: jumpOffered && sessionExercise.jumpAccepted,
    isReduced: plan.isReduced || status === 'light' || hasReducedSet,
  };
}

/** Returns a session exercise without a plan, for `applyPlan` to fill. */
export function createSessionExercise({
  sessionId,
  exerciseId,
  routineItemId,
  substitutedFromId = null,
  item,
  order,
}) {
  const { sets, repMin, repMax, restSec, startWeight } = item;
  return {
    id: createId(),
    sessionId,
    exerciseId,
    routineItemId,
    substitutedFromId,
    order,
    // The item's starting weight belongs to its own exercise, never to a substitute.
    item: { sets, repMin, repMax, restSec, startWeight: substitutedFromId ? null : startWeight },
    status: 'planned',
    jumpAccepted: false,
    isJumpAnswered: false,
    isReduced: false,
    startedAt: null,
    endedAt: null,
    targets: [],
    rows: [],
    sets: [],
  };
}
