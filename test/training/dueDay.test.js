import { getDueDay } from '../../src/training/dueDay';
import { buildDay, buildSession } from '../support/builders';

const DAYS = [
  buildDay({ id: 'a', name: 'Push' }),
  buildDay({ id: 'b', name: 'Pull' }),
  buildDay({ id: 'empty', name: 'Arms', items: [] }),
  buildDay({ id: 'c', name: 'Legs' }),
];

test.each([
  ['is the first day without history', [], 'a'],
  ['follows the day last finished', [{ routineDayId: 'a' }], 'b'],
  ['passes over an empty day', [{ routineDayId: 'b' }], 'c'],
  ['wraps around', [{ routineDayId: 'c' }], 'a'],
  ['ignores an abandoned session', [{ routineDayId: 'a', state: 'abandoned' }], 'a'],
  ['looks past a deleted day', [{ routineDayId: 'deleted' }, { routineDayId: 'a' }], 'b'],
  ['follows an imported day by name', [{ source: 'import', dayName: 'pull' }], 'c'],
])('the due day %s', (_title, sessionsNewestFirst, expectedId) => {
  expect(getDueDay(DAYS, sessionsNewestFirst.map(buildSession)).id).toBe(expectedId);
});

test('no day is due when every day is empty', () => {
  expect(getDueDay([buildDay({ items: [] })], [])).toBeNull();
});
