import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { renderSettings } from './settingsDriver';

test('a backup is shared, and Settings shows its date', async () => {
  const { files } = await renderSettings();

  await pressControl('Export, No backup');
  await pressControl(/^Full backup/);

  expect(files.sharedFiles).toMatchObject([{ name: 'setlight-backup-2027-01-11.json' }]);
  expect(screen.getByRole('button', { name: 'Export, Last: 11 Jan' })).toBeOnTheScreen();
});

test('the spreadsheet choice shares a CSV file', async () => {
  const { files } = await renderSettings();

  await pressControl('Export, No backup');
  await pressControl(/^Spreadsheet/);

  expect(files.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});

test('the sheet is busy until the share sheet closes', async () => {
  await renderSettings({ services: { files: { shareFile: () => new Promise(() => {}) } } });

  await pressControl('Export, No backup');
  await pressControl(/^Full backup/);

  expect(screen.getByRole('button', { name: /^Full backup/ })).toBeBusy();
  expect(screen.getByRole('button', { name: /^Spreadsheet/ })).toBeDisabled();
});

test('a failure shows a toast and leaves the sheet open for another try', async () => {
  const { files } = await renderSettings();
  files.setFailing(true);

  await pressControl('Export, No backup');
  await pressControl(/^Full backup/);

  expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Full backup/ })).toBeEnabled();
});

test('Settings says that an export is the only backup', async () => {
  await renderSettings();

  expect(screen.getByText(/An export is your only backup/)).toBeOnTheScreen();
});
