import { CATALOG } from '../../../src/constants/catalog';
import { getButton, openTab, tapControl } from '../../support/controls';
import { createTodayData, LAST_SETS } from '../todayData';

const GREEN = { ratings: { sleep: 4, energy: 5, muscles: 3, mood: 4 } };
const SHARP_BACK = { zone: 'lowerBack', kind: 'sharp' };
const DULL_ELBOW = { zone: 'elbow', kind: 'dull' };

const createGreenData = createTodayData({ checkIn: GREEN });
const createRedData = createTodayData({ checkIn: { rating: 2, pains: [SHARP_BACK, DULL_ELBOW] } });

/** Returns steps that open the reason sheet of the demo exercise `exerciseId`. */
function createReasonSteps(exerciseId) {
  const { names } = CATALOG.find(({ key }) => key === exerciseId);
  return ({ page, language }) => getButton(page, `${names[language]}. `).tap();
}

export const scenes = [
  { name: 'no-routine', data: {} },
  {
    name: 'no-routine-checked-in',
    data: (options) => ({ checkIns: createGreenData(options).checkIns }),
  },
  { name: 'history-only', data: (options) => ({ ...createTodayData()(options), routineDays: [] }) },
  {
    name: 'empty-days',
    data: { routineDays: [{ id: 'day', name: 'A', order: 0, items: [] }] },
  },
  { name: 'preview', data: createTodayData() },
  { name: 'green', data: createGreenData },
  { name: 'red', data: createRedData },
  { name: 'skipped', data: createTodayData({ checkIn: { rating: 3, skipped: true } }) },
  {
    name: 'recurring-pain',
    data: createTodayData({
      checkIn: { ...GREEN, pains: [SHARP_BACK] },
      earlierCheckIns: ['2027-01-04', '2027-01-08'].map((date) => ({ date, pains: [SHARP_BACK] })),
    }),
  },
  {
    name: 'change-day',
    data: createGreenData,
    runSteps: ({ page, t }) => tapControl(page, t('today.changeDay')),
  },
  {
    name: 'reason-extra-rep',
    data: createGreenData,
    runSteps: createReasonSteps('barbellRow'),
  },
  {
    name: 'reason-set-aside',
    data: createRedData,
    runSteps: createReasonSteps('barbellRow'),
  },
  {
    name: 'reason-first-time',
    data: createTodayData({ hasHistory: false }),
    runSteps: createReasonSteps('benchPress'),
  },
  {
    name: 'active',
    data: createGreenData,
    async runSteps({ page, t }) {
      await tapControl(page, t('today.start'));
      await tapControl(page, t('common.action.confirm'));
      await tapControl(page, t('session.set.confirm'));
      await openTab({ page, t }, 'today');
    },
  },
  {
    name: 'done',
    data: createTodayData({ checkIn: GREEN, session: { setsByExerciseId: LAST_SETS } }),
  },
  {
    name: 'train-again',
    data: createTodayData({ checkIn: GREEN, session: { setsByExerciseId: LAST_SETS } }),
    runSteps: ({ page, t }) => tapControl(page, t('today.done.trainAgain')),
  },
  {
    name: 'unsaved-session',
    data: createTodayData({
      session: { setsByExerciseId: LAST_SETS, date: '2027-01-10', state: 'abandoned', feel: null },
    }),
  },
];
