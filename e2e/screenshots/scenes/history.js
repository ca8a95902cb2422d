import { fromDayNumber, toDayNumber } from '../../../src/utils/calendar';
import {
  buildCheckIn,
  buildData,
  buildExercise,
  buildSession,
} from '../../../test/support/builders';

const demoHistory = { monthCount: 5 };
const RATING_CYCLE = [4, 4, 3, 4, 3, 4, 2];
const LONG_NAME = 'Single-Arm Incline Dumbbell Press with a Neutral Grip';

/** Data with one exercise, trained `daysAgo` days before 11 January 2027 for each entry. */
function buildSeries(entries, exerciseFields) {
  const dates = entries.map(([daysAgo]) => fromDayNumber(toDayNumber('2027-01-11') - daysAgo));
  const checkIns = dates.map((date, index) =>
    buildCheckIn({ date, rating: RATING_CYCLE[index % RATING_CYCLE.length] }),
  );
  const sessions = entries.map(([, sets], index) =>
    buildSession({ date: dates[index], checkInId: checkIns[index].id, sets }),
  );
  const exercises = [buildExercise(exerciseFields)];
  return ({ language }) => buildData({ settings: { language }, exercises, checkIns, sessions });
}

/** Weekly entries for `buildSeries` that end `daysAgo`. */
function listWeekly(notations, daysAgo = 1) {
  return notations.map((sets, index) => [daysAgo + 7 * (notations.length - 1 - index), sets]);
}

function listThousandEntries() {
  return Array.from({ length: 1000 }, (_, index) => {
    const stepCount = Math.round(16 + Math.sqrt(index) + 2 * Math.sin(index / 25));
    return [2 * (1000 - index), `${stepCount * 2.5}×8`];
  });
}

function buildMixedSession() {
  const zones = ['lowerBack'];
  const jumpParams = { repMin: 8, repMax: 12, weight: 60, jumpWeight: 62.5, unit: 'kg' };
  const benchSets = [
    { weight: 40, reps: 10, kind: 'warmup' },
    ...[8, 8, 7].map((reps) => ({ weight: 62.5, reps })),
    { weight: 62.5, reps: 5, isExtra: true },
    { weight: 45, reps: 12, kind: 'drop' },
  ];
  const reason = { code: 'jumpAccepted', params: jumpParams };
  return buildSession({
    date: '2027-01-09',
    dayName: 'Mixed',
    checkInId: 'check-in-2027-01-09',
    exercises: [
      { sets: benchSets, jumpOffered: true, reason },
      { exerciseId: 'fly', sets: [], status: 'skipped' },
      { exerciseId: 'press', sets: '22×10,9', substitutedFromId: 'fly', routineItemId: 'item-fly' },
      {
        exerciseId: 'row',
        sets: '25×12',
        status: 'light',
        reason: { code: 'trainLight', params: { zones } },
      },
      {
        exerciseId: 'deadlift',
        sets: [],
        status: 'setAside',
        reason: { code: 'setAside', params: { zones } },
      },
    ],
  });
}

/** One session of each kind. Two of them share 7 January. */
function buildVariedData({ language }) {
  const pains = [
    { zone: 'lowerBack', kind: 'sharp' },
    { zone: 'knee', kind: 'dull' },
  ];
  const names = { fly: 'Cable Fly', press: LONG_NAME, row: 'Barbell Row', deadlift: 'Deadlift' };
  return buildData({
    settings: { language },
    exercises: [
      buildExercise(),
      ...Object.entries(names).map(([id, name]) => buildExercise({ id, name })),
    ],
    checkIns: [
      buildCheckIn({ date: '2027-01-07', rating: 3, skipped: true }),
      buildCheckIn({ date: '2027-01-09', pains }),
    ],
    sessions: [
      buildMixedSession(),
      buildSession({
        dayName: 'Push',
        state: 'abandoned',
        feel: null,
        checkInId: 'check-in-2027-01-07',
        sets: '60×12',
      }),
      buildSession({
        id: 'import',
        dayName: 'Morning workout with a long name from another app',
        source: 'import',
        startedAt: '2027-01-07T12:00:00Z',
        endedAt: null,
        isDateOnly: true,
      }),
    ],
  });
}

const tapButton = (page, name) => page.getByRole('button', { name }).first().tap();

function openHistory({ page, t }) {
  return page.getByRole('tab', { name: t('common.tab.history') }).tap();
}

async function openExercises({ page, t }) {
  await openHistory({ page, t });
  await page.getByRole('radio', { name: t('history.view.exercises') }).tap();
}

/** Returns steps that open History and tap the buttons that `listNames(t)` names, in order. */
function createTapSteps(listNames) {
  return async ({ page, t }) => {
    await openHistory({ page, t });
    for (const name of listNames(t)) await tapButton(page, name);
  };
}

function createScrollSteps(scrollTop) {
  return async ({ page, t }) => {
    await createTapSteps(() => [/^Mixed/])({ page, t });
    await page
      .getByRole('heading', { name: t('history.detail.exercises') })
      .evaluate((heading, top) => {
        heading.scrollIntoView();
        heading.parentElement.parentElement.parentElement.scrollTop += top;
      }, scrollTop);
  };
}

function createProgressSteps(range) {
  return async ({ page, t }) => {
    await openExercises({ page, t });
    await tapButton(page, /^(Bench Press|Press de banca|Pull-up)/);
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
  createVariedScene('list-day-choice', (t) => [t('common.count.sessions', { count: 2 })]),
  {
    name: 'list-month-choice',
    demoHistory: { monthCount: 30 },
    async runSteps({ page, t }) {
      await openHistory({ page, t });
      await tapButton(page, t('history.calendar.changeMonth', { month: '' }));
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
  { name: 'detail-sets', data: buildVariedData, runSteps: createScrollSteps(0) },
  { name: 'detail-statuses', data: buildVariedData, runSteps: createScrollSteps(2000) },
  createVariedScene('detail-imported', () => [/^Morning/]),
  createVariedScene('detail-unfinished', () => [/^Push/]),
  createVariedScene('detail-edit-set', () => [/^Mixed/, /× 7$/]),
  createVariedScene('detail-feel', (t) => [/^Mixed/, t('history.detail.feel')]),
  createVariedScene('detail-last-set', (t) => [/^Push/, /× 12$/, t('history.set.delete')]),
  { name: 'progress', demoHistory, runSteps: createProgressSteps() },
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
