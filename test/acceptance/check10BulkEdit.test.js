import { openRoutine, readItemRows } from '../routine/routineDriver';
import { buildDay, buildItem, buildTwoExerciseData } from '../support/builders';
import { pressControl, typeInField } from '../support/controls';

function buildTwoDayData() {
  const items = [buildItem({ id: 'item-heavy', sets: 5, repMin: 4, repMax: 6, restSec: 180 })];
  const data = buildTwoExerciseData({ sessions: [] });
  return {
    ...data,
    routineDays: [...data.routineDays, buildDay({ id: 'day-b', name: 'Upper B', order: 1, items })],
  };
}

test('4 sets and 120 s reach every item of every day', async () => {
  await openRoutine(buildTwoDayData());

  await pressControl('Edit all');
  await typeInField('Sets', '4');
  await typeInField('Rest', '120');
  await pressControl('Apply');
  await pressControl(/^Upper B/);

  expect(readItemRows()).toEqual([
    'Bench Press, 4 × 8–12 · 2:00 rest · Barbell',
    'Barbell Row, 4 × 8–12 · 2:00 rest · Barbell',
    'Bench Press, 4 × 4–6 · 2:00 rest · Barbell',
  ]);
});
