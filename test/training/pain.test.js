import { getRecurringPainZones } from '../../src/training/pain';
import { buildCheckIn } from '../support/builders';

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

  test('ignores a report on 31 December, the day before the 14 days', () => {
    expect(getZones(['2026-12-31', '2027-01-08', '2027-01-14'])).toEqual([]);
  });

  test('counts two check-ins of one day once', () => {
    expect(getZones(['2027-01-08', '2027-01-14', '2027-01-14'])).toEqual([]);
  });
});
