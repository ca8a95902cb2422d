import assert from 'node:assert/strict';

import { buildTwoExerciseData } from '../test/support/builders';
import { tapControl, waitForText } from './support/controls';
import { callDevControl } from './support/devControls';
import { VIEWPORTS } from './support/openAppPage';
import { checkInAndStart } from './support/sessionSteps';
import { testJourney } from './support/testJourney';

const SCROLL_DURATION_MS = 600;

testJourney('pain, Train light, undo and Swap in one session', async ({ openApp }) => {
  const page = await openApp({ data: buildTwoExerciseData() });
  await checkInAndStart(page, 3);
  await tapControl(page, 'Confirm set');

  await tapControl(page, 'More options');
  await tapControl(page, 'Something hurts');
  await tapControl(page, 'Shoulder', 'checkbox');
  await tapControl(page, 'Shoulder: Sharp / joint', 'radio');
  await tapControl(page, "Update today's plan");
  await waitForText(page, 'This area is not trained today');

  await tapControl(page, 'Train light');
  await tapControl(page, 'Confirm set');
  await tapControl(page, 'Set 2 done, 30 kg × 12. Edit');
  await tapControl(page, 'Undo this set');
  await waitForText(page, 'Set 2');

  await tapControl(page, 'Swap');
  await tapControl(page, /^Dumbbell Press/);
  await waitForText(page, 'Instead of Bench Press');
  await tapControl(page, 'All exercises');
  await page.getByRole('button', { name: 'Bench Press, 1 of 3 sets, Swapped' }).waitFor();
});

testJourney(
  'a double tap on Confirm set logs one set and changes nothing else',
  async ({ openApp }) => {
    const page = await openApp({ data: buildTwoExerciseData() });
    await checkInAndStart(page, 3);

    await page.getByRole('button', { name: 'Confirm set', exact: true }).dblclick({ delay: 40 });

    await waitForText(page, 'Set 2');
    await tapControl(page, 'Confirm set');
    await page.getByRole('button', { name: 'Set 2 done, 60 kg × 9. Edit' }).waitFor();
  },
);

testJourney('the denied-notifications banner is in view on a small phone', async ({ openApp }) => {
  const page = await openApp({
    data: buildTwoExerciseData(),
    viewport: VIEWPORTS.small,
    beforeLaunch: (launchPage) => callDevControl(launchPage, 'setPermission', 'denied'),
  });
  await checkInAndStart(page, 3);

  await tapControl(page, 'Confirm set');
  await page.waitForTimeout(SCROLL_DURATION_MS);

  const action = await page.getByRole('button', { name: 'Open settings' }).boundingBox();
  const header = await page.getByRole('button', { name: 'All exercises' }).boundingBox();
  assert.ok(action.y > header.y + header.height);
});
