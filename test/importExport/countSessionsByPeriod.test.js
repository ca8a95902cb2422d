import { countSessionsByPeriod } from '../../src/importExport/countSessionsByPeriod';

const DATES = ['2027-01-04', '2027-01-10', '2027-01-11', '2027-01-25'];

test('counts 4 weeks one by one, an empty one included', () => {
  expect(countSessionsByPeriod(DATES, 36)).toEqual([2, 1, 0, 1]);
});

test('joins 4 weeks in pairs when 3 periods are the limit', () => {
  expect(countSessionsByPeriod(DATES, 3)).toEqual([3, 1]);
});
