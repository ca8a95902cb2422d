import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/runExpo';

export const SAMPLE_FILE_PATH = path.join(ROOT_DIRECTORY, 'dev/sampleHistory.csv');

/** Opens Import from the current screen and picks `file`: a path, or `{ name, mimeType, buffer }`. */
export async function chooseImportFile({ page, t }, file) {
  await page.getByRole('button', { name: t('import.title') }).tap();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('import.chooseFile') }).tap();
  await (await chooserPromise).setFiles(file);
}
