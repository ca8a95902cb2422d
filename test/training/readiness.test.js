import { getRecurringPainZones } from '../../src/training/pain';
import { getLight } from '../../src/training/readiness';
import { buildCheckIn } from '../support/builders';

test.each([
  [20, 'green'],
  [16, 'green'],
  [15, 'yellow'],
  [11, 'yellow'],
  [10, 'red'],
  [4, 'red'],
])('a score of %i is %s', (score, expected) => {
  expect(getLight(score, [])).toBe(expected);
});

test.each([
  ['sharp', 18, 'yellow'],
  ['sharp', 8, 'red'],
  ['dull', 18, 'green'],
])('%s pain with a score of %i is %s', (kind, score, expected) => {
  expect(getLight(score, [{ zone: 'knee', kind }])).toBe(expected);
});

describe('recurring pain on 14 January', () => {
  function getZones(dates) {
    const pains = [{ zone: 'knee', kind: 'dull' }];
    return getRecurringPainZones(
      dates.map((date) => buildCheckIn({ date, pains })),
      '2027-01-14',
    );
  }

  test('names a zone reported on three days within 14', () => {
    expect(getZones(['2027-01-01', '2027-01-08', '2027-01-14'])).toEqual(['knee']);
  });

  test('ignores a report from 15 days back', () => {
    expect(getZones(['2026-12-31', '2027-01-08', '2027-01-14'])).toEqual([]);
  });

  test('counts two check-ins of one day once', () => {
    expect(getZones(['2027-01-08', '2027-01-14', '2027-01-14'])).toEqual([]);
  });
});
