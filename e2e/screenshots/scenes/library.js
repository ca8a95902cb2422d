import { createDemoRoutine } from '../../../dev/demoRoutine';
import { fillField, getButton, openTab, tapControl } from '../../support/controls';

const DELETED_NAME = 'Zercher Squat';

/** The demo routine, with one exercise that needs review and one that is archived. */
function buildLibraryData({ now, language }) {
  const routine = createDemoRoutine({ language, createdAt: new Date(now).toISOString() });
  const [template] = routine.exercises;
  const unreviewed = { name: 'Atlas Combo', primaryMuscle: null, loadZones: [], needsReview: true };
  const exercises = [
    ...routine.exercises.map((exercise) =>
      exercise.id === 'pullUp' ? { ...exercise, ...unreviewed } : exercise,
    ),
    { ...template, id: 'deleted', name: DELETED_NAME, primaryMuscle: 'quads', archived: true },
  ];
  return { ...routine, exercises };
}

async function openLibrary({ page, t }) {
  await openTab({ page, t }, 'routine');
  await getButton(page, t('library.title')).tap();
}

async function openPicker({ page, t }) {
  await openTab({ page, t }, 'routine');
  await getButton(page, t('routine.item.addTo', { name: '' }))
    .first()
    .tap();
}

async function openNewExercise({ page, t }) {
  await openPicker({ page, t });
  await getButton(page, t('library.editor.newTitle')).tap();
}

async function openEditor({ page, t }) {
  await openLibrary({ page, t });
  await page.getByRole('searchbox').fill('barbell row');
  await page
    .getByRole('button', { name: /^(Barbell Row|Remo con barra), / })
    .first()
    .tap();
}

async function startSession({ page, t }) {
  await getButton(page, t('today.skipLabel')).tap();
  await getButton(page, t('today.start')).tap();
}

async function openSwapPicker({ page, t }) {
  await startSession({ page, t });
  await tapControl(page, t('session.card.swap'));
  await getButton(page, t('session.swap.other')).tap();
}

async function openSessionPicker({ page, t }) {
  await startSession({ page, t });
  await getButton(page, t('session.overview.title')).tap();
  await getButton(page, t('session.overview.add')).tap();
}

function createScene(name, openScreen, runSteps) {
  return {
    name,
    data: buildLibraryData,
    async runSteps(context) {
      await openScreen(context);
      await runSteps?.(context);
    },
  };
}

export const scenes = [
  { name: 'empty', data: {}, runSteps: openLibrary },
  createScene('list', openLibrary),
  createScene('search', openLibrary, ({ page }) => page.getByRole('searchbox').fill('squat')),
  createScene('no-matches', openLibrary, ({ page }) => page.getByRole('searchbox').fill('yoke')),
  createScene('picker', openPicker, async ({ page }) => {
    await page.getByRole('searchbox').fill('row');
    await page
      .getByRole('checkbox', { name: /Dumbbell Row|Remo con mancuerna/ })
      .first()
      .tap();
  }),
  createScene('picker-filter', openPicker, ({ page, t }) =>
    getButton(page, t('library.filter.muscle')).tap(),
  ),
  createScene('picker-filtered', openPicker, async ({ page, t }) => {
    await getButton(page, t('library.filter.muscle')).tap();
    await page.getByRole('radio', { name: t('common.muscle.triceps') }).tap();
  }),
  createScene('picker-create', openPicker, ({ page }) =>
    page.getByRole('searchbox').fill('Yoke carry'),
  ),
  createScene('picker-swap', openSwapPicker),
  createScene('picker-session', openSessionPicker),
  createScene('picker-library', openLibrary, async ({ page, t }) => {
    await page.getByRole('searchbox').fill('deadlift');
    await tapControl(page, t('library.add'));
  }),
  createScene('editor', openEditor),
  createScene('editor-end', openEditor, async ({ page, t }) => {
    await page.getByRole('radio', { name: t('common.unitName.lb') }).tap();
    await getButton(page, t('library.delete.open')).scrollIntoViewIfNeeded();
  }),
  createScene('editor-errors', openNewExercise, ({ page, t }) =>
    getButton(page, t('common.action.save')).tap(),
  ),
  createScene('editor-restore', openNewExercise, ({ page, t }) =>
    fillField(page, t('common.field.name'), DELETED_NAME),
  ),
  createScene('delete', openEditor, ({ page, t }) =>
    getButton(page, t('library.delete.open')).tap(),
  ),
  createScene('merge', openEditor, ({ page, t }) => getButton(page, t('library.merge.open')).tap()),
];
