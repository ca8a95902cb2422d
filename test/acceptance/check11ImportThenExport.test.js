import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { parseBackup } from '../../src/importExport/backup/parseBackup';
import { importFile, pressWhenShown } from '../import/importDriver';

const SAMPLE_TEXT = readFileSync('dev/sampleHistory.csv', 'utf8');

let services;

beforeEach(async () => {
  services = await importFile(SAMPLE_TEXT);
  await pressWhenShown('Go to Today');
});

test("History shows the sample file's 24 sessions", async () => {
  await fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(screen.getByText('24 sessions')).toBeOnTheScreen();
});

test('the first session offers a jump to 62.5 kg', async () => {
  await pressWhenShown('Skip check-in');
  await pressWhenShown('Start session');

  expect(await screen.findByText('Jump to 62.5 kg')).toBeOnTheScreen();
});

test('the export holds the 24 imported sessions', async () => {
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressWhenShown(/^Export/);
  await pressWhenShown(/^Full backup/);
  await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));

  const { backup } = parseBackup(services.files.sharedFiles[0].text);

  expect(backup.data.sessions).toHaveLength(24);
});
