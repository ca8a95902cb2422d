import { parseRows } from '../support/builders';
import { buildPerformance, buildPlan, buildRedPerformance } from '../support/planInput';

test.each(['green', 'yellow'])('offers 62.5×8 after 60×12,12,12 on a %s day', (light) => {
  expect(buildPlan({ history: ['60×12,12,12'], light })).toMatchObject({
    rows: parseRows('60×12,12,12'),
    jumpRows: parseRows('62.5×8,8,8'),
    reason: { code: 'jump', params: { weight: 60, jumpWeight: 62.5 } },
  });
});

test.each(['60×12,12,11', '60×12,12'])('offers no jump after %s with 3 sets planned', (sets) => {
  expect(buildPlan({ history: [sets], light: 'green' }).jumpRows).toBeNull();
});

test('ignores a set added beyond the plan', () => {
  const plan = buildPlan({ history: ['60×12,12,12 70×4'], light: 'green' });

  expect(plan.jumpRows).toEqual(parseRows('62.5×8,8,8'));
});

test('does not let an extra set stand in for a planned one', () => {
  const performance = buildPerformance('60×12,12,12');
  performance.sets[2].isExtra = true;

  expect(buildPlan({ history: [performance] }).jumpRows).toBeNull();
});

test('withholds the jump after a very heavy baseline', () => {
  const history = [buildPerformance('60×12,12,12', { feel: 'veryHeavy' })];

  expect(buildPlan({ history, light: 'green' })).toMatchObject({
    rows: parseRows('60×12,12,12'),
    jumpRows: null,
    reason: { code: 'jumpWithheld' },
  });
});

test('withholds the jump when the latest, reduced performance was very heavy', () => {
  const history = ['60×12,12,12', buildRedPerformance('52.5×12,12', { feel: 'veryHeavy' })];

  expect(buildPlan({ history, light: 'green' }).jumpRows).toBeNull();
});

test('makes the jump wait on a red day', () => {
  expect(buildPlan({ history: ['60×12,12,12'], light: 'red' })).toMatchObject({
    rows: parseRows('52.5×12,12'),
    jumpRows: null,
    reason: { code: 'redJumpWaits' },
  });
});

test('offers the waiting jump after the red day', () => {
  const history = ['60×12,12,12', buildRedPerformance('52.5×12,12')];

  expect(buildPlan({ history, light: 'green' }).jumpRows).toEqual(parseRows('62.5×8,8,8'));
});

test('raises a top set and its back-off sets by one increment each', () => {
  const item = { repMin: 4, repMax: 6 };

  expect(buildPlan({ history: ['140×6 120×6,6'], light: 'green', item })).toMatchObject({
    jumpRows: parseRows('142.5×4 122.5×4,4'),
    reason: { params: { jumpWeight: 142.5 } },
  });
});

test('jumps from a typed 61 to 62.5', () => {
  expect(buildPlan({ history: ['61×12,12,12'] }).jumpRows[0].weight).toBe(62.5);
});

test('measures the baseline against the current repMax', () => {
  expect(buildPlan({ history: ['60×12,12,12'], item: { repMax: 15 } }).jumpRows).toBeNull();
});

test('counts an imported performance with fewer sets than the item as complete', () => {
  const history = [buildPerformance('60×12,12', { source: 'import', plannedSets: null })];

  expect(buildPlan({ history }).jumpRows).toEqual(parseRows('62.5×8,8,8'));
});

test('offers +2.5 kg × 6 after pull-ups of 0×10,10,10', () => {
  const plan = buildPlan({
    history: ['0×10,10,10'],
    item: { repMin: 6, repMax: 10 },
    exercise: { equipment: 'bodyweight' },
  });

  expect(plan.jumpRows).toEqual(parseRows('2.5×6,6,6'));
});

test('removes one increment of assistance', () => {
  const exercise = { isAssisted: true, increment: 5 };

  expect(buildPlan({ history: ['30×12,12,12'], exercise }).jumpRows).toEqual(parseRows('25×8,8,8'));
});

test('offers no jump when no assistance is left', () => {
  expect(buildPlan({ history: ['0×12,12,12'], exercise: { isAssisted: true } })).toMatchObject({
    jumpRows: null,
    reason: { code: 'noAssistanceLeft' },
  });
});

test('offers no jump beyond 1000', () => {
  expect(buildPlan({ history: ['1000×12,12,12'] }).jumpRows).toBeNull();
});

test('counts 4 reps to the jump after 60×12,11,9', () => {
  expect(buildPlan({ history: ['60×12,11,9'] }).repsToJump).toBe(4);
});
