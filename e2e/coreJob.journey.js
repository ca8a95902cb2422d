import { DAY_MS } from '../src/utils/time';
import { fillField, tapControl, waitForText } from './support/controls';
import { callDevControl } from './support/devControls';
import { checkInAndStart } from './support/sessionSteps';
import { testJourney } from './support/testJourney';

async function enterRoutine(page) {
  await tapControl(page, 'Create routine');
  await tapControl(page, /^Blank routine/);
  await tapControl(page, 'Push', 'radio');
  await tapControl(page, 'Choose exercises');
  await tapControl(page, /^Bench Press,/, 'checkbox');
  await tapControl(page, 'Add 1 exercise');
  await tapControl(page, 'Today', 'tab');
}

async function logTwelveReps(page, setNumber) {
  await waitForText(page, `Set ${setNumber}`);
  await fillField(page, 'Reps', '12');
  await tapControl(page, 'Confirm set');
}

async function finishSession(page) {
  await tapControl(page, 'Finish session');
  await tapControl(page, 'Just right', 'radio');
}

testJourney('from onboarding through two sessions to an accepted jump', async ({ openApp }) => {
  const page = await openApp();
  await tapControl(page, 'kg', 'radio');
  await tapControl(page, 'Accept and start');
  await enterRoutine(page);

  await checkInAndStart(page, 4);
  await fillField(page, 'Weight', '60');
  await logTwelveReps(page, 1);
  await waitForText(page, 'Set 2');
  await page.reload();
  await page.getByRole('button', { name: /^Rest 1:\d\d\./ }).waitFor();
  await tapControl(page, 'Resume session');
  await logTwelveReps(page, 2);
  await logTwelveReps(page, 3);
  await finishSession(page);
  await waitForText(page, /jump to 62\.5 kg/);
  await tapControl(page, 'View history');
  await waitForText(page, '1 session');

  await callDevControl(page, 'advanceClock', 2 * DAY_MS);
  await tapControl(page, 'Today', 'tab');
  await checkInAndStart(page, 4);
  await waitForText(page, 'Jump to 62.5 kg');
  await tapControl(page, 'Confirm');
  for (const setNumber of [1, 2, 3]) {
    await waitForText(page, `Set ${setNumber}`);
    await tapControl(page, 'Confirm set');
  }
  await finishSession(page);
  await waitForText(page, /^Jumped to 62\.5 kg/);
});
