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

/** Returns the unit of most of the latest `loadedRows` (oldest first), or undefined for none. */
export function inferUnit(loadedRows) {
  const latestRows = loadedRows.slice(-UNIT_SET_COUNT).reverse();
  return findMostFrequent(latestRows.map((row) => row.unit));
}

/** Returns the first step of the equipment that the recent weights lie on, or the default. */
export function inferIncrement({ loadedRows, equipment, unit }) {
  const rows = loadedRows.filter((row) => row.unit === unit && row.label !== 'warmup');
  for (const setCount of INCREMENT_SET_COUNTS) {
    const weights = rows.slice(-setCount).map((row) => row.weight);
    const increment = INCREMENT_STEPS[equipment][unit].find((step) =>
      weights.every((weight) => roundToIncrement(weight, step) === weight),
    );
    if (increment) return increment;
  }
  return DEFAULT_INCREMENTS[equipment][unit];
}
