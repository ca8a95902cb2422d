import { createId } from '../../utils/createId';
import { isCountable } from '../baseline';
import { compareSets } from '../records';
import { convertToExerciseUnit } from '../weights';
import { findSet, isJumpOpen } from './progress';

/** Chooses among the variants of `plan` by what the lifter has answered on the card. */
function chooseVariant(sessionExercise, plan) {
  const { reason } = plan;
  if (plan.isSetAside && sessionExercise.status === 'light') {
    const lightReason = { code: 'trainLight', params: reason.params };
    return { status: 'light', rows: plan.trainLightRows, reason: lightReason };
  }
  if (plan.isSetAside) return { status: 'setAside', rows: plan.rows, reason };
  if (!plan.jumpRows || isJumpOpen(sessionExercise)) {
    return { status: 'planned', rows: plan.rows, reason };
  }
  return sessionExercise.jumpAccepted
    ? { status: 'planned', rows: plan.jumpRows, reason: { ...reason, code: 'jumpAccepted' } }
    : { status: 'planned', rows: plan.rows, reason: { ...reason, code: 'jumpKept' } };
}

/**
 * Rewrites only the values whose target changed, so the lifter's other edits survive. An added
 * working row follows the last target, and a warm-up follows none.
 */
function retargetRow(row, { oldTargets, targets, exercise }) {
  const convertWeight = ({ weight }) =>
    weight === null ? null : convertToExerciseUnit({ weight, unit: row.unit }, exercise);
  const convertedRow = { ...row, unit: exercise.unit, weight: convertWeight(row) };
  const oldTarget = oldTargets.at(row.targetIndex ?? -1);
  if (row.kind === 'warmup' || !oldTarget) return convertedRow;

  const { weight, reps } = targets.at(row.targetIndex ?? -1);
  const isWeightKept = weight === null || weight === convertWeight(oldTarget);
  return {
    ...convertedRow,
    weight: isWeightKept ? convertedRow.weight : weight,
    reps: reps === oldTarget.reps ? row.reps : reps,
  };
}

function retargetRows(sessionExercise, targets, exercise) {
  const oldTargets = sessionExercise.targets;
  const keptRows = sessionExercise.rows.flatMap((row) => {
    if (findSet(sessionExercise, row.id)) return [row];
    const { targetIndex } = row;
    if (targetIndex !== null && targetIndex >= targets.length) return [];
    return [retargetRow(row, { oldTargets, targets, exercise })];
  });
  // A target without a weight takes the one that the lifter typed today.
  const lastRow = keptRows.findLast((row) => row.kind === 'working' && row.weight !== null);
  const typedWeight = lastRow ? convertToExerciseUnit(lastRow, exercise) : null;
  const addedRows = targets
    .map(({ weight, reps }, targetIndex) => ({ weight: weight ?? typedWeight, reps, targetIndex }))
    .slice(oldTargets.length)
    .filter(({ targetIndex }) => !keptRows.some((row) => row.targetIndex === targetIndex))
    .map((row) => ({ id: createId(), kind: 'working', unit: exercise.unit, ...row }));
  return [...keptRows, ...addedRows];
}

/** True when a counted set is below last time's, or below today's target without a last time. */
function hasLoweredSet(sessionExercise, plan, exercise) {
  const usualRows = plan.lastRows.length > 0 ? plan.lastRows : plan.rows;
  return sessionExercise.sets.filter(isCountable).some((set, index) => {
    const { weight, reps } = usualRows[index] ?? usualRows.at(-1);
    return weight === null || compareSets(set, { weight, reps, unit: exercise.unit }, exercise) < 0;
  });
}

/** Returns `sessionExercise` with its unconfirmed rows following `plan`. Sets are never changed. */
export function applyPlan(sessionExercise, plan, exercise) {
  const { status, rows: targets, reason } = chooseVariant(sessionExercise, plan);
  const hasReducedSet = sessionExercise.isReduced && hasLoweredSet(sessionExercise, plan, exercise);
  return {
    ...sessionExercise,
    status,
    reason,
    targets,
    rows: retargetRows(sessionExercise, targets, exercise),
    plannedSets: targets.length,
    targetReps: targets[0].reps,
    suggestedWeight: targets[0].weight,
    suggestedUnit: exercise.unit,
    jumpOffered: plan.jumpRows !== null,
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
