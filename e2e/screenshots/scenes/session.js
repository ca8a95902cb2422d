import { generateDemoHistory } from '../../../dev/demoHistory';
import { toLocalDate } from '../../../src/utils/time';
import { buildCheckIn } from '../../../test/support/builders';
import { tapControl } from '../../support/controls';
import { callDevControl } from '../../support/devControls';

/** The demo history on a day that is checked in. `editData` changes it in place. */
function createData({ rating = 4, pains, editData } = {}) {
  return ({ now, language }) => {
    const data = generateDemoHistory({ now, language, monthCount: 2 });
    data.checkIns.push(buildCheckIn({ date: toLocalDate(now), rating, pains }));
    editData?.(data);
    return data;
  };
}

function createScene(name, runSteps, options) {
  return {
    name,
    data: createData(options),
    beforeLaunch: options?.beforeLaunch,
    async runSteps({ page, t }) {
      const tap = (key) => tapControl(page, t(key));
      const showExercise = async (index) => {
        await tap('session.overview.title');
        await page
          .getByRole('dialog')
          .getByRole('button')
          .nth(index + 1)
          .tap();
      };
      const logFirstSet = async () => {
        await tap('common.action.confirm');
        await tap('session.set.confirm');
      };
      await tap('today.start');
      await runSteps?.({ page, t, tap, showExercise, logFirstSet });
    },
  };
}

function clearHistory(data) {
  data.sessions = [];
  data.routineDays[0].items[0].startWeight = null;
}

function raiseFirstSets(data) {
  for (const { sets } of data.sessions.flatMap((session) => session.exercises)) {
    const firstSet = sets.find((set) => set.kind === 'working');
    if (firstSet) firstSet.weight += 5;
  }
}

const SHARP_SHOULDER = { pains: [{ zone: 'shoulder', kind: 'sharp' }] };

export const scenes = [
  createScene('jump'),
  createScene('resting', ({ logFirstSet }) => logFirstSet()),
  createScene('next-exercise', async ({ tap, logFirstSet }) => {
    await logFirstSet();
    await tap('session.set.confirm');
    await tap('session.set.confirm');
  }),
  createScene('rest-over', async ({ page, logFirstSet }) => {
    await logFirstSet();
    await callDevControl(page, 'advanceClock', 200_000);
  }),
  createScene('first-time', ({ tap }) => tap('session.set.confirm'), { editData: clearHistory }),
  createScene('first-time-red', null, { rating: 2, editData: clearHistory }),
  createScene('jump-mixed-weights', null, { editData: raiseFirstSets }),
  createScene('red-day-long-name', null, {
    rating: 2,
    pains: [{ zone: 'shoulder', kind: 'dull' }],
    editData(data) {
      data.exercises[0].name = 'Paused Close-Grip Bench Press with Feet Up and Chains';
      data.exercises[0].note = 'Rack pin 7, little finger on the ring';
      data.routineDays[0].name = 'Chest, shoulders and triceps (heavy week)';
    },
  }),
  createScene('bodyweight', ({ showExercise }) => showExercise(3)),
  createScene('assisted', ({ showExercise }) => showExercise(3), {
    editData: (data) => data.sessions.splice(0, 2),
  }),
  createScene('set-aside', null, SHARP_SHOULDER),
  createScene('train-light', ({ tap }) => tap('session.setAside.trainLight'), SHARP_SHOULDER),
  createScene('zone-question', null, {
    ...SHARP_SHOULDER,
    editData: (data) => Object.assign(data.exercises[0], { needsReview: true, loadZones: [] }),
  }),
  createScene('skip', ({ tap }) => tap('session.card.skip')),
  createScene('no-alternative', ({ tap }) => tap('session.card.swap'), {
    editData: (data) => Object.assign(data.exercises[0], { primaryMuscle: 'traps' }),
  }),
  createScene('skipped', async ({ tap, showExercise }) => {
    await tap('session.card.skip');
    await tap('session.swap.confirmSkip');
    await showExercise(0);
  }),
  createScene('menu', ({ tap }) => tap('common.action.moreOptions')),
  createScene('note', async ({ tap }) => {
    await tap('common.action.moreOptions');
    await tap('session.menu.addNote');
  }),
  createScene('overview', async ({ tap, logFirstSet }) => {
    await logFirstSet();
    await tap('session.overview.title');
  }),
  createScene('edit-set', async ({ page, t, logFirstSet }) => {
    await logFirstSet();
    await page.getByRole('button', { name: new RegExp(`${t('common.action.edit')}$`) }).tap();
  }),
  createScene('finish', async ({ tap, logFirstSet }) => {
    await logFirstSet();
    await tap('session.finish.action');
  }),
  createScene('discard', ({ tap }) => tap('session.finish.action')),
  createScene('notifications-denied', ({ logFirstSet }) => logFirstSet(), {
    beforeLaunch: (page) => callDevControl(page, 'setPermission', 'denied'),
  }),
  createScene(
    'complete',
    async ({ tap, logFirstSet }) => {
      await logFirstSet();
      await tap('session.set.confirm');
      await tap('session.set.confirm');
    },
    { editData: (data) => data.routineDays[0].items.splice(1) },
  ),
];
