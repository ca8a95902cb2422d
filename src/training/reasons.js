import { getTopWeight } from '../utils/loadKind';
import { getCountedRows } from './baseline';

/** Names what a red day changed, so that the reason line claims nothing else. */
function getRedChange({ rows, usualRows, exercise }) {
  const hasFewerSets = rows.length < usualRows.length;
  const hasEasierLoad = rows.some((row, index) => row.weight !== usualRows[index].weight);
  if (!hasEasierLoad) return hasFewerSets ? 'sets' : 'none';
  if (exercise.isAssisted) return hasFewerSets ? 'setsAndAssistance' : 'assistance';
  return hasFewerSets ? 'setsAndLoad' : 'load';
}

function getRedReason(facts) {
  const change = getRedChange(facts);
  if (facts.rows[0].weight === null) {
    const firstTimeReason = getFirstTimeReason(facts);
    if (change === 'none') return firstTimeReason;
    return { code: 'redChooseWeight', params: { change, ...firstTimeReason.params } };
  }
  return { code: facts.earnedRows ? 'redJumpWaits' : 'red', params: { change } };
}

function getFirstTimeReason({ item, rows }) {
  const code = rows[0].weight === null ? 'chooseWeight' : 'firstTime';
  return { code, params: { repMin: item.repMin } };
}

function getTopOfRangeReason({ item, exercise, usualRows, earnedRows, wasVeryHeavy }) {
  const { repMin, repMax } = item;
  if (!earnedRows) {
    return { code: exercise.isAssisted ? 'noAssistanceLeft' : 'weightLimit', params: { repMax } };
  }
  if (wasVeryHeavy) return { code: 'jumpWithheld', params: { repMax } };

  // The banner names the top set, unless that one has no assistance left to remove.
  const changedIndexes = [...usualRows.keys()].filter(
    (index) => usualRows[index].weight !== earnedRows[index].weight,
  );
  const getChangedTopWeight = (rows) =>
    getTopWeight(
      changedIndexes.map((index) => rows[index]),
      exercise,
    );
  const weight = getChangedTopWeight(usualRows);
  const jumpWeight = getChangedTopWeight(earnedRows);
  const params = { repMin, repMax, weight, jumpWeight, unit: exercise.unit };
  const hasMixedWeights = usualRows.some((row) => row.weight !== weight);
  return { code: 'jump', params: hasMixedWeights ? { ...params, hasMixedWeights } : params };
}

function isWeightRestored({ latestPerformance, item, exercise, rows }) {
  if (!latestPerformance.isReduced) return false;
  const [latestRow] = getCountedRows(latestPerformance, item, exercise);
  if (!latestRow) return false;
  return exercise.isAssisted
    ? latestRow.weight > rows[0].weight
    : latestRow.weight < rows[0].weight;
}

function getProgressReason(facts) {
  const { item, light, rows, usualRows } = facts;
  if (isWeightRestored(facts)) return { code: 'weightRestored', params: {} };
  if (rows.every((row) => row.reps >= item.repMax)) {
    return { code: 'reachTop', params: { repMax: item.repMax } };
  }
  const hasExtraRep = light === 'green' && rows.some((row, i) => row.reps > usualRows[i].reps);
  return { code: hasExtraRep ? 'extraRep' : 'repeat', params: {} };
}

/** Returns the `{ code, params }` of the first rule that explains the plan in `facts`. */
export function getReason(facts) {
  if (facts.sharpZones.length > 0) return { code: 'setAside', params: { zones: facts.sharpZones } };
  if (facts.light === 'red') return getRedReason(facts);
  if (!facts.baseline) return getFirstTimeReason(facts);
  if (facts.repsToJump === 0) return getTopOfRangeReason(facts);
  return getProgressReason(facts);
}
