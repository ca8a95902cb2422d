import { createDemoRoutine } from '../dev/demoRoutine';
import { fillField, getButton, openTab, tapControl, waitForText } from './support/controls';
import { createTranslator } from './support/createTranslator';
import { dragBy } from './support/dragBy';
import { testJourney } from './support/testJourney';

const t = createTranslator('en');
const ROW_HEIGHT = 62;
const DEMO_ROUTINE = createDemoRoutine({ language: 'en', createdAt: '2027-01-01T00:00:00.000Z' });

async function selectExercise(page, name) {
  await page.getByRole('searchbox').fill(name);
  await tapControl(page, new RegExp(`^${name},`), 'checkbox');
}

function getHandles(page) {
  return page.getByTestId(/^drag-handle/);
}

/** Waits until the visible texts `names` are drawn from top to bottom in that order. */
async function waitForOrder(page, names) {
  const locators = names.map((name) =>
    page.getByText(name, { exact: true }).filter({ visible: true }),
  );
  const elements = await Promise.all(locators.map((locator) => locator.first().elementHandle()));
  await page.waitForFunction((nodes) => {
    const tops = nodes.map((node) => node.getBoundingClientRect().top);
    return tops.every((top, index) => index === 0 || top > tops[index - 1] + 20);
  }, elements);
}

testJourney('a routine is built, reordered by dragging and bulk-edited', async ({ openApp }) => {
  const page = await openApp({ data: {} });

  await tapControl(page, t('today.empty.createRoutine'));
  await getButton(page, t('routine.create.blank')).tap();
  await tapControl(page, 'Push', 'radio');
  await tapControl(page, t('routine.day.chooseExercises'));
  await selectExercise(page, 'Bench Press');
  await selectExercise(page, 'Overhead Press');
  await page.getByRole('searchbox').fill('Yoke Carry');
  await tapControl(page, 'Create “Yoke Carry”');
  await tapControl(page, 'Traps', 'radio');
  await tapControl(page, 'Save');
  await tapControl(page, 'Add 3 exercises');
  await waitForOrder(page, ['Bench Press', 'Overhead Press', 'Yoke Carry']);

  await dragBy(getHandles(page).first(), { deltaY: 2 * ROW_HEIGHT });
  await waitForOrder(page, ['Overhead Press', 'Yoke Carry', 'Bench Press']);

  await tapControl(page, t('routine.bulk.open'));
  await fillField(page, 'Sets', '4');
  await fillField(page, 'Rest', '120');
  await waitForText(page, '3 exercises of 3 will change');
  await tapControl(page, t('routine.bulk.apply'));
  await waitForText(page, '3 exercises changed');

  await page.reload();
  await openTab({ page, t }, 'routine');
  await getButton(page, '4 × 8–12 · 2:00 rest').nth(2).waitFor();
  await waitForOrder(page, ['Overhead Press', 'Yoke Carry', 'Bench Press']);
});

testJourney('a swipe removes an exercise and Undo puts it back', async ({ openApp }) => {
  const page = await openApp({ data: DEMO_ROUTINE });
  await openTab({ page, t }, 'routine');

  await dragBy(getButton(page, /^Barbell Row,/), { deltaX: -150 });
  await waitForText(page, '4 days · 18 exercises');
  await tapControl(page, 'Undo');

  await waitForOrder(page, ['Bench Press', 'Barbell Row', 'Lat Pulldown']);
});

testJourney('an exercise moved in its editor is drawn at its new index', async ({ openApp }) => {
  const page = await openApp({ data: DEMO_ROUTINE });
  await openTab({ page, t }, 'routine');

  await getButton(page, /^Bench Press,/).tap();
  await tapControl(page, 'Move down');
  await tapControl(page, 'Back');

  await waitForOrder(page, ['Barbell Row', 'Bench Press', 'Lat Pulldown']);
});

testJourney('days are reordered by dragging', async ({ openApp }) => {
  const page = await openApp({ data: DEMO_ROUTINE });
  await openTab({ page, t }, 'routine');
  await tapControl(page, 'Options for Upper A');
  await tapControl(page, t('routine.day.reorder'));

  await dragBy(getHandles(page.getByRole('dialog')).last(), { deltaY: -3 * ROW_HEIGHT });
  await tapControl(page, 'Done');

  await waitForOrder(page, ['Lower B', 'Upper A', 'Lower A', 'Upper B']);
});
