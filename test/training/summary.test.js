import { createHistory } from '../../src/training/history';
import { getSessionHighlights } from '../../src/training/summary';
import { indexById } from '../../src/utils/collections';
import { buildData, buildSession, parseRows } from '../support/builders';

const JUMP_OFFER = {
  jumpOffered: true,
  reason: { code: 'jumpAccepted', params: { weight: 60, jumpWeight: 62.5, unit: 'kg' } },
};

function getHighlights(lastSets, today, sessionOverrides) {
  const session = buildSession({ date: '2027-01-11', exercises: [today], ...sessionOverrides });
  const earlierSessions = lastSets ? [buildSession({ sets: lastSets })] : [];
  const data = buildData({ sessions: [session, ...earlierSessions] });
  const entries = getSessionHighlights(createHistory(data), {
    session,
    exercisesById: indexById(data.exercises),
  });
  return entries.flatMap(({ highlights }) => highlights);
}

test('reports a jump taken as a record', () => {
  expect(getHighlights('60×12,12,12', { sets: '62.5×8,8,8', ...JUMP_OFFER })).toMatchObject([
    { type: 'jumpTaken', set: { weight: 62.5 }, isRecord: true },
  ]);
});

test('reports no jump taken when the old weight was lifted after all', () => {
  expect(getHighlights('60×12,12,12', { sets: '60×12,12,11', ...JUMP_OFFER })).toEqual([]);
});

test('reports the reps gained and the jump earned', () => {
  expect(getHighlights('60×12,11,10', { sets: '60×12,12,12' })).toMatchObject([
    { type: 'repsGained', repCount: 3 },
    { type: 'jumpEarned', weight: 62.5 },
  ]);
});

test('names the weight of the jump, not that of a heavier added set', () => {
  const sets = [...parseRows('62.5×8,8,8'), { weight: 70, reps: 2, isExtra: true }];

  expect(getHighlights('60×12,12,12', { sets, ...JUMP_OFFER })).toMatchObject([
    { type: 'jumpTaken', set: { weight: 62.5 }, isRecord: false },
  ]);
});

test.each([
  ['left out', '60×10,10'],
  ['lighter', '60×10,10 50×8'],
])('reports no reps gained when the last set was %s', (_description, sets) => {
  expect(getHighlights('60×10,9,8', { sets })).toEqual([]);
});

test('promises no jump after a very heavy session', () => {
  const highlights = getHighlights('60×12,12,12', { sets: '60×12,12,12' }, { feel: 'veryHeavy' });

  expect(highlights).toEqual([{ type: 'jumpWithheld' }]);
});

test('reports a heavier set outside a jump as a weight record', () => {
  expect(getHighlights('60×10,9,8', { sets: '65×6,6,6' })).toMatchObject([
    { type: 'weightRecord' },
  ]);
});

test('reports a first performance instead of a record', () => {
  expect(getHighlights(null, { sets: '60×8,8,8' })).toMatchObject([{ type: 'firstPerformance' }]);
});

test('reports on a red day that the baseline is kept', () => {
  const [highlight] = getHighlights('100×10,9,8', { sets: '90×10,9', isReduced: true });

  expect(highlight.type).toBe('baselineKept');
  expect(highlight.rows[0].weight).toBe(100);
});

test('reports on a red day that an earned jump still waits', () => {
  expect(getHighlights('60×12,12,12', { sets: '52.5×12,12', isReduced: true })).toMatchObject([
    { type: 'jumpWaiting', weight: 62.5 },
  ]);
});
