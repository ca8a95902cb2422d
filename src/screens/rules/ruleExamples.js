import { DEFAULT_INCREMENTS } from '../../constants/exercise';
import { DEFAULT_ITEM } from '../../constants/records';
import { planExercise } from '../../training/planExercise';

const EXAMPLE_WEIGHTS = { kg: 100, lb: 200 };
const EXAMPLE_ZONE = 'knee';

/**
 * Runs the engine on a barbell exercise in `unit` with the default sets and rep range. Each
 * example is `{ lastRows, rows }`: what was lifted last time, and what is planned from it.
 */
export function getRuleExamples(unit) {
  const item = DEFAULT_ITEM;
  const exercise = {
    equipment: 'barbell',
    unit,
    increment: DEFAULT_INCREMENTS.barbell[unit],
    loadZones: [EXAMPLE_ZONE],
    isAssisted: false,
  };

  function planAfter(repCounts, light, pains = []) {
    const weight = EXAMPLE_WEIGHTS[unit];
    const sets = repCounts.map((reps) => ({ weight, reps, unit, kind: 'working' }));
    const performances = [
      { source: 'app', feel: 'right', isReduced: false, plannedSets: item.sets, sets },
    ];
    return planExercise({ item, exercise, performances, checkIn: { light, pains } });
  }

  const fallingReps = Array.from({ length: item.sets }, (_, i) => item.repMin + item.sets - 1 - i);
  const jumpPlan = planAfter(Array(item.sets).fill(item.repMax), 'green');
  const painPlan = planAfter(fallingReps, 'yellow', [{ zone: EXAMPLE_ZONE, kind: 'sharp' }]);

  const examples = {
    green: planAfter(fallingReps, 'green'),
    yellow: planAfter(fallingReps, 'yellow'),
    red: planAfter(fallingReps, 'red'),
    jump: { lastRows: jumpPlan.lastRows, rows: jumpPlan.jumpRows },
    pain: { lastRows: painPlan.lastRows, rows: painPlan.trainLightRows },
  };
  return { exercise, item, examples };
}
