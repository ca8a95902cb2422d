import { createDemoRoutine } from '../../../dev/demoRoutine';
import { fillField, getButton, openTab } from '../../support/controls';

const demoHistory = { monthCount: 1 };

function buildRoutineData({ now, language }) {
  return createDemoRoutine({ language, createdAt: new Date(now).toISOString() });
}

function buildLongNameData(options) {
  const { exercises, routineDays } = buildRoutineData(options);
  const name = 'Single-arm incline dumbbell press with a three-second pause';
  return {
    exercises: [{ ...exercises[0], name }, ...exercises.slice(1)],
    routineDays: [
      {
        ...routineDays[0],
        name: 'Heavy upper body with extra shoulders and arms',
        items: routineDays[0].items.slice(0, 2),
      },
      { ...routineDays[1], items: [] },
    ],
  };
}

const openRoutine = (context) => openTab(context, 'routine');

async function openDayMenu({ page, t }) {
  await openRoutine({ page, t });
  await getButton(page, t('routine.day.options', { name: '' }))
    .first()
    .tap();
}

async function openItemEditor({ page, t }) {
  await openRoutine({ page, t });
  await page
    .getByRole('button', { name: /3 × 8–12/ })
    .first()
    .tap();
}

async function openCreateRoutine({ page, t }) {
  await openRoutine({ page, t });
  await getButton(page, t('routine.create.title')).last().tap();
}

export const scenes = [
  { name: 'empty', data: {}, runSteps: openRoutine },
  { name: 'create', data: {}, runSteps: openCreateRoutine },
  {
    name: 'first-day',
    data: {},
    async runSteps({ page, t }) {
      await openCreateRoutine({ page, t });
      await getButton(page, t('routine.create.blank')).tap();
    },
  },
  { name: 'days', data: buildRoutineData, runSteps: openRoutine },
  { name: 'long-names', data: buildLongNameData, runSteps: openRoutine },
  { name: 'day-menu', data: buildRoutineData, runSteps: openDayMenu },
  {
    name: 'day-order',
    data: buildRoutineData,
    async runSteps({ page, t }) {
      await openDayMenu({ page, t });
      await getButton(page, t('routine.day.reorder')).tap();
    },
  },
  {
    name: 'day-name-error',
    data: buildRoutineData,
    async runSteps({ page, t }) {
      await openDayMenu({ page, t });
      await getButton(page, t('common.action.rename')).tap();
      await fillField(page, t('common.field.name'), t('routine.starterDays.lowerA'));
      await getButton(page, t('common.action.save')).tap();
    },
  },
  {
    name: 'day-deleted',
    demoHistory,
    async runSteps({ page, t }) {
      await openDayMenu({ page, t });
      await getButton(page, t('routine.day.delete')).tap();
    },
  },
  {
    name: 'bulk-edit',
    data: buildRoutineData,
    async runSteps({ page, t }) {
      await openRoutine({ page, t });
      await getButton(page, t('routine.bulk.open')).tap();
      await fillField(page, t('common.field.rest'), '120');
    },
  },
  { name: 'item', data: buildRoutineData, runSteps: openItemEditor },
  {
    name: 'item-errors',
    data: buildRoutineData,
    async runSteps({ page, t }) {
      await openItemEditor({ page, t });
      await fillField(page, t('common.field.sets'), '6,5,5');
      await fillField(page, t('routine.item.repMax'), '6');
      await fillField(page, t('routine.item.startWeight.external'), '1001');
      await getButton(page, t('common.action.save')).tap();
    },
  },
];
