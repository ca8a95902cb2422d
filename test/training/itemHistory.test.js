import { createHistory } from '../../src/training/history';
import { planFromHistory } from '../../src/training/planFromHistory';
import { PREVIEW_CHECK_IN } from '../../src/training/readiness';
import { buildData, buildDay, buildExercise, buildItem, buildSession } from '../support/builders';

const HEAVY_ITEM = buildItem({ id: 'heavy', repMin: 4, repMax: 6 });
const VOLUME_ITEM = buildItem({ id: 'volume' });
const TWO_DAYS = [
  buildDay({ id: 'day-a', name: 'Strength', items: [HEAVY_ITEM] }),
  buildDay({ id: 'day-b', name: 'Volume', items: [VOLUME_ITEM] }),
];

function getPlannedWeight(item, sessions, routineDays = TWO_DAYS) {
  const plan = planFromHistory(createHistory(buildData({ sessions, routineDays })), {
    routineItemId: item.id,
    item,
    exercise: buildExercise(),
    checkIn: PREVIEW_CHECK_IN,
  });
  return plan.rows[0].weight;
}

function buildItemSession(date, routineItemId, sets, overrides) {
  return buildSession({ date, exercises: [{ routineItemId, sets }], ...overrides });
}

function buildImport(date, dayName, sets) {
  return buildSession({ date, dayName, sets, source: 'import' });
}

test('one exercise on two days keeps two progressions', () => {
  const sessions = [
    buildItemSession('2027-01-04', 'heavy', '90×5,5,4'),
    buildItemSession('2027-01-07', 'volume', '70×10,9,8'),
  ];

  expect(getPlannedWeight(HEAVY_ITEM, sessions)).toBe(90);
  expect(getPlannedWeight(VOLUME_ITEM, sessions)).toBe(70);
});

test('one exercise twice in a day keeps two progressions', () => {
  const exercises = [
    { routineItemId: 'heavy', sets: '90×5,5,4' },
    { routineItemId: 'volume', sets: '70×10,9,8' },
  ];
  const routineDays = [buildDay({ items: [HEAVY_ITEM, VOLUME_ITEM] })];

  expect(getPlannedWeight(VOLUME_ITEM, [buildSession({ exercises })], routineDays)).toBe(70);
});

test('an import belongs to the item whose day name matches', () => {
  const sessions = [
    buildImport('2027-01-04', 'strength ', '90×9,9,9'),
    buildImport('2027-01-07', 'Volume', '70×5,5,5'),
  ];

  expect(getPlannedWeight(HEAVY_ITEM, sessions)).toBe(90);
});

test('an import without a matching day belongs to the item with the nearest rep range', () => {
  const sessions = [
    buildImport('2027-01-04', 'Evening', '90×5,5,4'),
    buildImport('2027-01-07', 'Evening', '70×10,9,8'),
  ];

  expect(getPlannedWeight(HEAVY_ITEM, sessions)).toBe(90);
});

test('an item without a baseline prefers its starting weight', () => {
  const sessions = [buildItemSession('2027-01-07', 'volume', '70×10,9,8')];

  expect(getPlannedWeight({ ...HEAVY_ITEM, startWeight: 85 }, sessions)).toBe(85);
});

test('an item without a baseline or a starting weight borrows the latest baseline', () => {
  const sessions = [buildItemSession('2027-01-07', 'volume', '70×10,9,8')];

  expect(getPlannedWeight(HEAVY_ITEM, sessions)).toBe(70);
});

test('an abandoned session feeds nothing', () => {
  const sessions = [
    buildItemSession('2027-01-04', 'volume', '70×10,9,8'),
    buildItemSession('2027-01-07', 'volume', '80×8', { state: 'abandoned' }),
  ];

  expect(getPlannedWeight(VOLUME_ITEM, sessions)).toBe(70);
});

test('a very heavy session of other exercises does not withhold the jump', () => {
  const legDay = { date: '2027-01-08', feel: 'veryHeavy', exercises: [{ exerciseId: 'squat' }] };
  const data = buildData({
    sessions: [buildSession({ sets: '60×12,12,12' }), buildSession(legDay)],
  });

  const plan = planFromHistory(createHistory(data), {
    routineItemId: 'item-bench',
    item: buildItem(),
    exercise: buildExercise(),
    checkIn: PREVIEW_CHECK_IN,
  });

  expect(plan.jumpRows[0].weight).toBe(62.5);
});
