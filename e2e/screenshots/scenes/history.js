import { getButton, openTab } from '../../support/controls';
import { buildSeries, buildVariedData, listThousandEntries, listWeekly } from '../historyData';

const demoHistory = { monthCount: 5 };

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());
const tapFirstButton = (page, name) => getButton(page, name).first().tap();
const openHistory = (context) => openTab(context, 'history');

async function openExercises({ page, t }) {
  await openHistory({ page, t });
  await page.getByRole('radio', { name: t('history.view.exercises') }).tap();
}

/** Returns steps that open History and tap the buttons that `listNames(t)` names, in order. */
function createTapSteps(listNames) {
  return async ({ page, t }) => {
    await openHistory({ page, t });
    for (const name of listNames(t)) await tapFirstButton(page, name);
  };
}

function createScrolledScene(name, buttonName) {
  async function runSteps({ page, t }) {
    await createTapSteps(() => [/^Mixed/])({ page, t });
    await scrollToTop(page.getByRole('button', { name: buttonName }));
  }
  return { name, data: buildVariedData, runSteps };
}

function createProgressSteps(range) {
  return async ({ page, t }) => {
    await openExercises({ page, t });
    await tapFirstButton(page, /×|reps/);
    if (!range) return;
    await page.getByRole('radio', { name: t(`history.progress.rangeName.${range}`) }).tap();
  };
}

function createProgressScene(name, entries, { range, ...exerciseFields } = {}) {
  const data = buildSeries(entries, exerciseFields);
  return { name: `progress-${name}`, data, runSteps: createProgressSteps(range) };
}

function createVariedScene(name, listNames) {
  return { name, data: buildVariedData, runSteps: createTapSteps(listNames) };
}

export const scenes = [
  { name: 'list-empty', data: {}, runSteps: openHistory },
  {
    name: 'list-sessions',
    demoHistory,
    runSteps: createTapSteps((t) => [t('history.calendar.previous')]),
  },
  createVariedScene('list-varied', () => []),
  {
    name: 'list-rows',
    data: buildVariedData,
    async runSteps({ page, t }) {
      await openHistory({ page, t });
      await scrollToTop(page.getByRole('button', { name: /^Mixed/ }));
    },
  },
  createVariedScene('list-day-choice', (t) => [t('common.count.sessions', { count: 2 })]),
  {
    name: 'list-month-choice',
    demoHistory: { monthCount: 30 },
    async runSteps({ page, t }) {
      await openHistory({ page, t });
      await tapFirstButton(page, t('history.calendar.changeMonth', { month: '' }));
      await page.getByRole('radio', { name: '2024' }).tap();
    },
  },
  { name: 'list-exercises', demoHistory, runSteps: openExercises },
  {
    name: 'list-no-match',
    demoHistory,
    async runSteps({ page, t }) {
      await openExercises({ page, t });
      await page.getByRole('searchbox').fill('zzz');
    },
  },
  createVariedScene('detail', () => [/^Mixed/]),
  createScrolledScene('detail-sets', /^Bench Press/),
  createScrolledScene('detail-statuses', /^Cable Fly/),
  createVariedScene('detail-imported', () => [/^Morning/]),
  createVariedScene('detail-unfinished', () => [/^Push/]),
  createVariedScene('detail-edit-set', () => [/^Mixed/, /× 7$/]),
  createVariedScene('detail-feel', (t) => [/^Mixed/, t('history.detail.feel')]),
  createVariedScene('detail-last-set', (t) => [/^Push/, /× 12$/, t('history.set.delete')]),
  { name: 'progress', demoHistory, runSteps: createProgressSteps() },
  {
    name: 'progress-performances',
    demoHistory,
    async runSteps({ page, t }) {
      await createProgressSteps()({ page, t });
      await scrollToTop(page.getByRole('radiogroup', { name: t('history.progress.period') }));
    },
  },
  createVariedScene('detail-missing', (t) => [
    /^Mixed/,
    /^Barbell Row/,
    /× 12/,
    t('history.detail.delete'),
    new RegExp(`^${t('common.action.delete')}$`),
    t('common.action.back'),
  ]),
  createVariedScene('progress-empty', () => [/^Mixed/, /^Deadlift/]),
  createProgressScene('one-point', [[4, '60×12,12,12']]),
  createProgressScene('flat', listWeekly(['60×8', '60×9', '60×9', '60×10', '60×11'])),
  createProgressScene('gap', [
    ...listWeekly(['60×8', '62.5×8', '65×8', '67.5×8', '70×8', '70×10'], 400),
    ...listWeekly(['50×10', '55×10', '57.5×10,10,9']),
  ]),
  createProgressScene('thousand', listThousandEntries(), { range: 'all' }),
  createProgressScene('empty-range', listWeekly(['60×8', '65×8'], 400), { range: 'sixMonths' }),
  createProgressScene('bodyweight', listWeekly(['0×5,4,4', '0×6,5,4', '0×6,6,5', '0×8,7,6']), {
    name: 'Pull-up',
    equipment: 'bodyweight',
  }),
  createProgressScene('assisted', listWeekly(['35×10', '30×8', '30×12', '27.5×8', '22.5×10']), {
    name: 'Pull-up (Assisted)',
    equipment: 'machine',
    isAssisted: true,
  }),
];
