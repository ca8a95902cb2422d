import { createI18n } from '../../src/i18n/createI18n';
import { describeReason } from '../../src/i18n/describeReason';
import { createFormatter } from '../../src/i18n/format';
import { buildExercise } from '../support/builders';
import { buildPerformance, buildPlan, buildRedPerformance } from '../support/planInput';

const ONE_SET = { history: [buildPerformance('100×10', { plannedSets: 1 })], item: { sets: 1 } };
const PUSH_UP = { equipment: 'bodyweight' };

function getReasonLine(options, language = 'en') {
  const { t } = createI18n(language);
  const format = createFormatter({ t, language, preferences: { regionCode: 'ES' } });
  return describeReason(buildPlan(options).reason, buildExercise(options.exercise), { t, format });
}

test.each([
  ['Green day: one more rep than last time', { history: ['60×10,9,8'], light: 'green' }],
  ['Yellow day: same as last time', { history: ['60×10,9,8'] }],
  ['Reach 12 on every set to earn a jump', { history: ['60×12,11,11'], light: 'green' }],
  ['Red day: one set fewer, lighter load', { history: ['100×10,9,8'], light: 'red' }],
  ['Red day: lighter load', { ...ONE_SET, light: 'red' }],
  ['Red day: one set fewer', { history: ['0×10,9,8'], light: 'red', exercise: PUSH_UP }],
  [
    'Red day: one set fewer, more assistance',
    { history: ['30×10,9,8'], light: 'red', exercise: { isAssisted: true } },
  ],
  [
    'Red day: one set fewer, lighter load. The jump waits',
    { history: ['60×12,12,12'], light: 'red' },
  ],
  ['Every set reached 12 at 60 kg: time to add weight', { history: ['60×12,12,12'] }],
  ['Every set reached 12: time to add weight', { history: ['0×12,12,12'], exercise: PUSH_UP }],
  ['Every set reached 12: time to add weight', { history: ['62.5×12 60×12,12'] }],
  ['First time: pick a weight for 8 reps', {}],
  ['First time: pick a weight for 1 rep', { item: { repMin: 1 } }],
  ['Red day: one set fewer. Pick a weight for 8 reps', { light: 'red' }],
  ['First time: start at 8 reps', { item: { startWeight: 40 } }],
  ['Shoulder: this area is not trained today', { pains: [{ zone: 'shoulder', kind: 'sharp' }] }],
])('says "%s"', (expected, options) => {
  expect(getReasonLine(options)).toBe(expected);
});

test('does not claim that a weight is back when the red day lowered none', () => {
  const history = ['0×10,9,8', buildRedPerformance('0×10,9')];

  expect(getReasonLine({ history, exercise: PUSH_UP })).toBe('Yellow day: same as last time');
});

test('renders the same stored reason in Spanish', () => {
  expect(getReasonLine({ history: ['62.5×12,12,12'] }, 'es')).toBe(
    'Llegaste a 12 en cada serie con 62,5 kg: toca subir',
  );
});
