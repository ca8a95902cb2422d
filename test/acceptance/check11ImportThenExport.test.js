import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { parseBackup } from '../../src/importExport/backup/parseBackup';
import { importFile } from '../import/importDriver';
import { pressControl } from '../support/controls';

const SAMPLE_TEXT = readFileSync('dev/sampleHistory.csv', 'utf8');

let services;

beforeEach(async () => {
  services = await importFile(SAMPLE_TEXT);
  await pressControl('Go to Today');
});

test("History shows the sample file's 24 sessions", async () => {
  await pressControl('History', 'tab');

  expect(screen.getByText('24 sessions')).toBeOnTheScreen();
});

test('the first session offers a jump to 62.5 kg', async () => {
  await pressControl('Skip check-in');
  await pressControl('Start session');

  expect(await screen.findByText('Jump to 62.5 kg')).toBeOnTheScreen();
});

test('the export holds the 24 imported sessions', async () => {
  await pressControl('Settings', 'tab');
  await pressControl(/^Export/);
  await pressControl(/^Full backup/);
  await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));

  const { backup } = parseBackup(services.files.sharedFiles[0].text);

  expect(backup.data.sessions).toHaveLength(24);
});
