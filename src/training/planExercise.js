import { GREEN_EXTRA_REPS } from '../constants/rules';
import { getLoadKind } from '../utils/loadKind';
import { getBaseline } from './baseline';
import { getJumpRows, getRepsToJump } from './jump';
import { getPainfulZones } from './pain';
import { getReason } from './reasons';
import { getRedRows, getTrainLightRows } from './reducedRows';

function getFirstRows(item, exercise) {
  const weight = item.startWeight ?? (getLoadKind(exercise) === 'added' ? 0 : null);
  return Array.from({ length: item.sets }, () => ({ weight, reps: item.repMin }));
}

function getRowsForLight({ usualRows, baseline, item, exercise, light }) {
  if (light === 'red') return getRedRows(usualRows, exercise);
  if (light === 'yellow' || !baseline) return usualRows;
  return usualRows.map(({ weight, reps }) => ({
    weight,
    reps: Math.min(reps + GREEN_EXTRA_REPS, item.repMax),
  }));
}

function areRowsLowered(rows, usualRows) {
  return (
    rows.length < usualRows.length ||
    rows.some((row, index) => row.weight !== usualRows[index].weight)
  );
}

/**
 * Plans one routine item for today. `performances` is the item's history, newest first.
 * A row is `{ weight, reps }`, with a null weight when the lifter has yet to choose one.
 * docs/training-rules.md states the rules.
 */
export function planExercise({ item, exercise, performances, checkIn }) {
  const { light, pains } = checkIn;
  const baseline = getBaseline({ item, exercise, performances });
  const usualRows = baseline?.rows ?? getFirstRows(item, exercise);
  const rows = getRowsForLight({ usualRows, baseline, item, exercise, light });

  const sharpZones = getPainfulZones(exercise, pains, 'sharp');
  const isSetAside = sharpZones.length > 0;

  const repsToJump = baseline ? getRepsToJump(baseline, item) : null;
  const earnedRows = repsToJump === 0 ? getJumpRows(usualRows, item, exercise) : null;
  const wasVeryHeavy = [baseline?.performance, performances[0]].some(
    (performance) => performance?.feel === 'veryHeavy',
  );
  const isJumpOffered = light !== 'red' && !wasVeryHeavy && !isSetAside;
  const hasUsualNumbers = baseline !== null || Number.isFinite(item.startWeight);

  return {
    rows,
    jumpRows: isJumpOffered ? earnedRows : null,
    trainLightRows: isSetAside
      ? getTrainLightRows(usualRows.slice(0, rows.length), item, exercise)
      : null,
    isSetAside,
    isReduced: hasUsualNumbers && areRowsLowered(rows, usualRows),
    cautionZones: getPainfulZones(exercise, pains, 'dull'),
    lastRows: baseline?.countedRows ?? [],
    lastDate: baseline?.performance.date ?? null,
    repsToJump,
    reason: getReason({
      item,
      exercise,
      light,
      latestPerformance: performances[0],
      baseline,
      usualRows,
      rows,
      earnedRows,
      repsToJump,
      wasVeryHeavy,
      sharpZones,
    }),
  };
}
