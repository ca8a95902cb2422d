import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { chooseImportFile, SAMPLE_FILE_PATH } from './support/chooseImportFile';
import { createTranslator } from './support/createTranslator';
import { testJourney } from './support/testJourney';

const t = createTranslator('en');

const tapButton = (page, key, options) =>
  page.getByRole('button', { name: t(key), ...options }).tap();
const openSettings = (page) => page.getByRole('tab', { name: t('common.tab.settings') }).tap();

async function downloadBackup(page) {
  await openSettings(page);
  await tapButton(page, 'settings.export.title');
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, 'settings.export.json.title');
  return (await downloadPromise).path();
}

async function readRecords(backupPath) {
  const { exportedAt, settings, ...records } = JSON.parse(await readFile(backupPath, 'utf8'));
  return records;
}

testJourney('an import leads from the empty Today to a jump banner', async ({ openApp }) => {
  const page = await openApp({ data: {} });

  await chooseImportFile({ page, t }, SAMPLE_FILE_PATH);
  await tapButton(page, 'import.preview.import', { exact: true });
  await tapButton(page, 'import.result.openToday');
  await tapButton(page, 'today.skipLabel');
  await tapButton(page, 'today.start');

  const bannerTitle = t('reason.offer.load', { weight: '62.5 kg' });
  await page.getByText(bannerTitle, { exact: true }).filter({ visible: true }).waitFor();
});

testJourney('a backup brings every record back after Delete all data', async ({ openApp }) => {
  const page = await openApp({ demoHistory: { monthCount: 3 } });
  const backupPath = await downloadBackup(page);
  await tapButton(page, 'settings.delete.title');
  await page.getByLabel(t('settings.delete.prompt', { word: 'DELETE' })).fill('DELETE');
  await tapButton(page, 'settings.delete.confirm');
  await tapButton(page, 'onboarding.accept');

  await chooseImportFile({ page, t }, backupPath);
  await tapButton(page, 'import.preview.restore');
  await page.getByText(t('import.result.backup')).waitFor();
  await page.reload();

  assert.deepEqual(await readRecords(await downloadBackup(page)), await readRecords(backupPath));
});
