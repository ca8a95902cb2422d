import { getTopWeight, isBodyweightBased } from '../utils/loadKind';

const SEPARATOR = ' · ';

function groupByLoad(sets) {
  const groups = [];
  for (const { weight, unit, reps } of sets) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && lastGroup.weight === weight && lastGroup.unit === unit) {
      lastGroup.repCounts.push(reps);
    } else {
      groups.push({ weight, unit, repCounts: [reps] });
    }
  }
  return groups;
}

/** False for an unknown weight (null) and for a bodyweight exercise without a load. */
function hasLoad(weight, exercise) {
  return weight !== null && !(weight === 0 && isBodyweightBased(exercise));
}

/** `exercise` is `{ equipment, isAssisted, unit }`. A set's own `unit` wins over the exercise's. */
export function createTrainingFormats(t, formatNumber) {
  /** "62.5 kg" */
  function formatWeight(weight, unit) {
    return `${formatNumber(weight)} ${unit}`;
  }

  /** "62.5 kg", "+10 kg", "25 kg assistance" or "Bodyweight" */
  function formatLoad(weight, exercise, unit = exercise.unit) {
    const weightText = formatWeight(weight, unit);
    if (!isBodyweightBased(exercise)) return weightText;
    if (weight === 0) return t('common.equipment.bodyweight');
    return exercise.isAssisted
      ? t('common.format.assistance', { weight: weightText })
      : `+${weightText}`;
  }

  /** "8–12", or "8" when both are equal */
  function formatRange(min, max) {
    return min === max ? String(min) : `${min}–${max}`;
  }

  function formatGroup({ weight, unit, repCounts }, exercise) {
    const repsText = repCounts.join(', ');
    if (hasLoad(weight, exercise)) return `${formatLoad(weight, exercise, unit)} × ${repsText}`;
    if (repCounts.length === 1) return t('common.count.reps', { count: repCounts[0] });
    return t('common.format.repList', { reps: repsText });
  }

  /** "60 kg × 12, 12 · 55 kg × 10" or "8, 7, 6 reps" */
  function formatSets(sets, exercise) {
    return groupByLoad(sets)
      .map((group) => formatGroup(group, exercise))
      .join(SEPARATOR);
  }

  /** "62.5 kg × 8", "8 reps" or "+10 kg × 6" */
  function formatSet(set, exercise) {
    return formatSets([set], exercise);
  }

  /** A routine item: "3 × 8–12" */
  function formatItem({ sets, repMin, repMax }) {
    return `${sets} × ${formatRange(repMin, repMax)}`;
  }

  /** Planned rows of `{ weight, reps }`, with the hardest load: "3 × 10 · 55 kg" */
  function formatPlan(rows, exercise) {
    if (rows.length === 0) return '';
    const repCounts = rows.map((row) => row.reps);
    const volumeText = formatItem({
      sets: rows.length,
      repMin: Math.min(...repCounts),
      repMax: Math.max(...repCounts),
    });
    const loadedRows = rows.filter((row) => row.weight !== null);
    if (loadedRows.length === 0) return volumeText;
    const weight = getTopWeight(loadedRows, exercise);
    return hasLoad(weight, exercise)
      ? `${volumeText}${SEPARATOR}${formatLoad(weight, exercise)}`
      : volumeText;
  }

  return { formatWeight, formatLoad, formatRange, formatSet, formatSets, formatItem, formatPlan };
}
