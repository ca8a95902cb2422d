import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { parseBackup } from '../src/importExport/backup/parseBackup';
import { DAY_MS } from '../src/utils/time';
import { getButton, openTab } from './support/controls';
import { createTranslator } from './support/createTranslator';
import { callDevControl } from './support/devControls';
import { testJourney } from './support/testJourney';

const t = createTranslator('en');

testJourney('a check-in reminder fires at its time and opens the check-in', async ({ openApp }) => {
  const page = await openApp({ demoHistory: { monthCount: 1 } });
  await openTab({ page, t }, 'settings');
  await page.getByRole('switch', { name: t('settings.reminders.checkInReminder.label') }).tap();
  const timeField = page.getByLabel(t('settings.reminders.checkInReminder.timeLabel'));
  await timeField.tap();
  await timeField.fill('06:45');
  await page.getByText(t('settings.reminders.next.tomorrow', { time: '6:45' })).waitFor();

  await callDevControl(page, 'advanceClock', DAY_MS);
  const delivered = await callDevControl(page, 'getDeliveredNotifications');
  assert.deepEqual(
    delivered.map(({ fireAt }) => fireAt),
    [Date.UTC(2027, 0, 12, 6, 45)],
  );
  await callDevControl(page, 'pressNotification', delivered[0].target);

  await page.getByRole('radiogroup', { name: t('common.rating.sleep') }).waitFor();
});

testJourney('a new language survives a relaunch', async ({ openApp }) => {
  const page = await openApp({ data: {} });
  const todayTab = page.getByRole('tab', { name: createTranslator('es')('common.tab.today') });
  await openTab({ page, t }, 'settings');
  await getButton(page, t('settings.language')).tap();
  await page.getByRole('radio', { name: t('common.language.es') }).tap();
  await todayTab.waitFor();

  await page.reload();

  await todayTab.waitFor();
});

testJourney('Delete all data offers a backup, then returns to onboarding', async ({ openApp }) => {
  const page = await openApp({ demoHistory: { monthCount: 1 } });
  await openTab({ page, t }, 'settings');
  await getButton(page, t('settings.delete.title')).tap();

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, t('settings.delete.exportFirst')).tap();
  const { backup } = parseBackup(await readFile(await (await downloadPromise).path(), 'utf8'));
  await page.getByLabel(t('settings.delete.prompt', { word: 'DELETE' })).fill('DELETE');
  await getButton(page, t('settings.delete.confirm')).tap();

  await page.getByRole('button', { name: t('onboarding.accept') }).waitFor();
  assert.equal(backup.data.sessions.length, 20);
});
