import { DEFAULT_INCREMENTS } from '../../constants/exercise';
import { roundToIncrement } from '../../training/weights';
import { findMostFrequent } from '../collections';

const PLATE_STEPS = { kg: [2.5, 1.25], lb: [5, 2.5] };
const STACK_STEPS = { kg: [5, 2.5], lb: [10, 5, 2.5] };
const INCREMENT_STEPS = {
  barbell: PLATE_STEPS,
  bodyweight: PLATE_STEPS,
  dumbbell: { kg: [2, 2.5, 1], lb: [5, 2.5] },
  machine: STACK_STEPS,
  cable: STACK_STEPS,
};

const UNIT_SET_COUNT = 9;
// When an older odd weight fits no step, the latest sets decide alone.
const INCREMENT_SET_COUNTS = [20, 6];

/** Returns the unit of most of the latest `loadedSets` (oldest first), or undefined for none. */
export function inferUnit(loadedSets) {
  const latestSets = loadedSets.slice(-UNIT_SET_COUNT).reverse();
  return findMostFrequent(latestSets.map((set) => set.unit));
}

/** Returns up to `maxCount` weights in `unit`, newest first and without warm-ups. */
function getLatestWeights(loadedSets, unit, maxCount) {
  const weights = [];
  for (let index = loadedSets.length - 1; index >= 0 && weights.length < maxCount; index -= 1) {
    const set = loadedSets[index];
    if (set.unit === unit && set.kind !== 'warmup') weights.push(set.weight);
  }
  return weights;
}

/** Returns the first step of the equipment that the recent weights lie on, or the default. */
export function inferIncrement({ loadedSets, equipment, unit }) {
  const latestWeights = getLatestWeights(loadedSets, unit, Math.max(...INCREMENT_SET_COUNTS));
  for (const setCount of INCREMENT_SET_COUNTS) {
    const weights = latestWeights.slice(0, setCount);
    const increment = INCREMENT_STEPS[equipment][unit].find((step) =>
      weights.every((weight) => roundToIncrement(weight, step) === weight),
    );
    if (increment) return increment;
  }
  return DEFAULT_INCREMENTS[equipment][unit];
}
