import assert from 'node:assert/strict';

import { DAY_MS } from '../src/utils/time';
import { createTranslator } from './support/createTranslator';
import { callDevControl } from './support/devControls';
import { DEFAULT_NOW } from './support/openAppPage';
import { testJourney } from './support/testJourney';

const t = createTranslator('en');

/** Widens the window of `page`, and returns the frame that then holds the app. */
async function openDevPanel(page) {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  return page.frameLocator('iframe');
}

testJourney('the dev panel loads demo history and starts empty again', async ({ openApp }) => {
  const page = await openApp();
  const app = await openDevPanel(page);

  await page.getByRole('button', { name: 'Load 6 months' }).click();
  await app.getByRole('tab', { name: t('common.tab.today') }).waitFor();
  await page.getByRole('button', { name: 'Start empty' }).click();

  await app.getByRole('button', { name: t('onboarding.accept') }).waitFor();
});

testJourney('the dev panel lists a reminder once the clock passes it', async ({ openApp }) => {
  const page = await openApp({
    data: { settings: { checkInReminder: '07:30' } },
    beforeLaunch: (newPage) => callDevControl(newPage, 'setPermission', 'granted'),
  });
  await openDevPanel(page);
  const getReminder = (options) => page.getByRole('button', { name: /12 Jan, 07:30/, ...options });
  await getReminder({ disabled: true }).waitFor();

  await page.getByRole('button', { name: '+1 day' }).click();

  await getReminder({ disabled: false }).waitFor();
});

testJourney('the clock and the permission survive a reload', async ({ openApp }) => {
  const page = await openApp({ demoHistory: { monthCount: 1 } });
  await callDevControl(page, 'advanceClock', DAY_MS);
  await callDevControl(page, 'setPermission', 'denied');

  await page.reload();

  const { now, permission } = await callDevControl(page, 'getStatus');
  assert.equal(Math.round((now - DEFAULT_NOW) / DAY_MS), 1);
  assert.equal(permission, 'denied');
});
