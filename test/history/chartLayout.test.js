import {
  findNearestPosition,
  getChartLayout,
} from '../../src/screens/history/progress/chartLayout';

/** Each entry is `[dayNumber, weight]`. */
function getLayout(entries) {
  const points = entries.map(([dayNumber, weight]) => ({ dayNumber, topSet: { weight } }));
  return getChartLayout({ points, metric: 'weight', width: 324 });
}

function listFlatEntries(dayNumbers) {
  return dayNumbers.map((dayNumber) => [dayNumber, 60]);
}

test('spaces points by their dates, not by their order', () => {
  const [first, second, third] = getLayout(listFlatEntries([0, 10, 40])).positions;

  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.25);
});

test('centres a single point', () => {
  const { bounds, positions } = getLayout([[0, 60]]);

  expect(positions[0].x).toBe((bounds.left + bounds.right) / 2);
});

test('draws a flat line at half height', () => {
  const { bounds, positions } = getLayout(listFlatEntries([0, 7]));

  const middle = (bounds.top + bounds.bottom) / 2;
  expect(positions.map(({ y }) => y)).toEqual([middle, middle]);
});

test('limits three weeks to day ticks that leave room for a year in each label', () => {
  const { timeTicks } = getLayout(listFlatEntries([0, 7, 14, 21]));

  expect(timeTicks.map(({ dayNumber }) => dayNumber)).toEqual([0, 14]);
});

test('bridges a gap of a year with the gap path', () => {
  const { positions, gapPath } = getLayout(listFlatEntries([0, 7, 372, 379]));

  const [, start, end] = positions;
  expect(gapPath).toBe(`M${start.x} ${start.y}L${end.x} ${end.y}`);
});

test('keeps 1,000 points inside the plot', () => {
  const { bounds, positions } = getLayout(Array.from({ length: 1000 }, (_, day) => [day, day]));

  const isOutside = ({ x, y }) =>
    x < bounds.left || x > bounds.right || y < bounds.top || y > bounds.bottom;
  expect(positions.filter(isOutside)).toEqual([]);
});

test('tells two sessions of one day apart by the height of the touch', () => {
  const { bounds, positions } = getLayout([
    [0, 50],
    [0, 70],
  ]);

  const { point } = findNearestPosition(positions, { x: 0, y: bounds.top });

  expect(point.topSet.weight).toBe(70);
});
