import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { chooseImportFile, SAMPLE_FILE_PATH } from './support/chooseImportFile';
import { getButton, openTab, tapControl, waitForText } from './support/controls';
import { createTranslator } from './support/createTranslator';
import { testJourney } from './support/testJourney';

const t = createTranslator('en');

async function downloadBackup(page) {
  await openTab({ page, t }, 'settings');
  await getButton(page, t('settings.export.title')).tap();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, t('settings.export.json.title')).tap();
  return (await downloadPromise).path();
}

async function readRecords(backupPath) {
  const { exportedAt, settings, ...records } = JSON.parse(await readFile(backupPath, 'utf8'));
  return records;
}

testJourney('an import leads from the empty Today to a jump banner', async ({ openApp }) => {
  const page = await openApp({ data: {} });

  await chooseImportFile({ page, t }, SAMPLE_FILE_PATH);
  await tapControl(page, t('import.preview.import'));
  await getButton(page, t('import.result.openToday')).tap();
  await getButton(page, t('today.skipLabel')).tap();
  await getButton(page, t('today.start')).tap();

  const bannerTitle = t('reason.offer.load', { weight: '62.5 kg' });
  await waitForText(page, bannerTitle);
});

testJourney('a backup brings every record back after Delete all data', async ({ openApp }) => {
  const page = await openApp({ demoHistory: { monthCount: 3 } });
  const backupPath = await downloadBackup(page);
  await getButton(page, t('settings.delete.title')).tap();
  await page.getByLabel(t('settings.delete.prompt', { word: 'DELETE' })).fill('DELETE');
  await getButton(page, t('settings.delete.confirm')).tap();
  await getButton(page, t('onboarding.accept')).tap();

  await chooseImportFile({ page, t }, backupPath);
  await getButton(page, t('import.preview.restore')).tap();
  await page.getByText(t('import.result.backup')).waitFor();
  await page.reload();

  assert.deepEqual(await readRecords(await downloadBackup(page)), await readRecords(backupPath));
});
