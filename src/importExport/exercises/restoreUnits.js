import { LIMITS } from '../../constants/limits';
import { convertWeight } from '../../training/weights';
import { MAX_FRACTION_DIGITS } from '../../utils/parseNumber';
import { memoize } from '../memoize';

const OTHER_UNIT = { kg: 'lb', lb: 'kg' };
const ROUND_STEP = 0.25;
const ORIGINAL_STEPS = { kg: [0.25], lb: [0.5, 1.25] };

// Exports round a converted weight to two decimals or more.
const CONVERSION_TOLERANCE = 0.006;

const isRoundWeight = (weight) => Number.isInteger(weight / ROUND_STEP);

/** Returns the round weight in the other unit that converts to `weight`, or null. */
function findOriginalWeight(weight, unit) {
  const otherUnit = OTHER_UNIT[unit];
  const converted = convertWeight(weight, unit, otherUnit);
  const original = ORIGINAL_STEPS[otherUnit]
    .map((step) => Math.round(converted / step) * step)
    .find(
      (value) => Math.abs(convertWeight(value, otherUnit, unit) - weight) < CONVERSION_TOLERANCE,
    );
  return original > 0 && original <= LIMITS.weight.max ? original : null;
}

function createWeightAnalyzer(unit) {
  return memoize((exactWeight) => {
    const weight = Number(exactWeight.toFixed(MAX_FRACTION_DIGITS));
    const isRound = isRoundWeight(weight);
    return { weight, isRound, originalWeight: findOriginalWeight(exactWeight, unit) };
  });
}

/**
 * Undoes another app's unit conversion in the `sets` of one exercise, oldest first: 13.6077711 kg
 * becomes 30 lb. It applies only when most odd weights convert, since one may do so by chance.
 */
export function restoreUnits(sets) {
  if (sets.every((set) => isRoundWeight(set.weight))) return;
  const analyzers = { kg: createWeightAnalyzer('kg'), lb: createWeightAnalyzer('lb') };
  const analyses = sets.map((set) => analyzers[set.unit](set.weight));
  const oddWeights = [...new Set(analyses)].filter((analysis) => !analysis.isRound);
  const convertedCount = oddWeights.filter((analysis) => analysis.originalWeight).length;
  const hasConversions = convertedCount * 2 > oddWeights.length;

  // A weight that is round in both units (31.75 kg is 70 lb) follows the set before it.
  let isConverted = hasConversions;
  sets.forEach((set, index) => {
    const { weight, isRound, originalWeight } = analyses[index];
    isConverted = hasConversions && originalWeight !== null && (!isRound || isConverted);
    set.weight = isConverted ? originalWeight : weight;
    if (isConverted) set.unit = OTHER_UNIT[set.unit];
  });
}
