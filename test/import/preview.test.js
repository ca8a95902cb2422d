import { screen } from '@testing-library/react-native';

import { seedStorage } from '../../dev/seedStorage';
import { createStandInFiles } from '../../dev/standIns/createStandInFiles';
import { buildData, buildSession } from '../support/builders';
import { pressControl } from '../support/controls';
import { createFakeStorage } from '../support/createFakeStorage';
import { buildBackupText, PUSH_PULL_CSV } from '../support/importFiles';
import { pickFile } from './importDriver';

const AMBIGUOUS_CSV = 'Date,Exercise,Weight,Reps\n03/04/2025,Squat,100,5';

test('shows the source, the dates and the counts of a CSV', async () => {
  await pickFile({ text: PUSH_PULL_CSV });

  expect(await screen.findByText('28 Dec 2026 – 6 Jan')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Strong' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sets: 12')).toBeOnTheScreen();
});

test('lists the exercises that the lifter already has', async () => {
  await pickFile({ text: PUSH_PULL_CSV }, { data: buildData() });

  await pressControl('Exercises you already have, 1');

  expect(screen.getByText('Chest · Barbell · kg')).toBeOnTheScreen();
});

test('names the reason and the number of a skipped row', async () => {
  await pickFile({ text: `${PUSH_PULL_CSV}\n2027-01-06 18:00:00,Pull,Shrug,1,4274,8` });

  expect(await screen.findByText('Weight must be 0 to 1000')).toBeOnTheScreen();
  expect(screen.getByText('Row 14')).toBeOnTheScreen();
});

test("asks for the date order and the unit with the file's own example", async () => {
  await pickFile({ text: AMBIGUOUS_CSV });

  await pressControl(/^Month first, Tuesday,? 4 March 2025$/);
  await pressControl('Pounds, 100 lb × 5');

  expect(await screen.findByText('4 Mar 2025')).toBeOnTheScreen();
  expect(screen.getByText('Pounds · Month first')).toBeOnTheScreen();
});

test('asks again when the lifter changes an answer', async () => {
  await pickFile({ text: PUSH_PULL_CSV.replace(' (kg)', '') });
  await pressControl(/^Pounds/);

  await pressControl('Pounds, Change');

  expect(await screen.findByText('Kilos or pounds?')).toBeOnTheScreen();
});

test('shows progress while the file is being read', async () => {
  const file = { name: 'cloud.csv', size: 1, readBytes: () => new Promise(() => {}) };
  const files = { ...createStandInFiles(), pickFile: async () => file };

  await pickFile({ text: '' }, { services: { files } });

  expect(screen.getByRole('progressbar', { name: 'Reading your file' })).toBeOnTheScreen();
});

test('an error names the missing column and leads to another file', async () => {
  const { files } = await pickFile({ text: 'Date,Exercise,Weight\n2027-01-04,Squat,100' });
  await screen.findByText('Missing column: reps');
  files.queueFile({ name: 'fixed.csv', text: PUSH_PULL_CSV });

  await pressControl('Choose another file');

  expect(await screen.findByLabelText('Sessions: 4')).toBeOnTheScreen();
});

test('a refusal for unreadable data ends once a retry reads it', async () => {
  const storage = createFakeStorage();
  await seedStorage(storage, buildData());
  storage.failReads('exercises');
  await pickFile({ text: PUSH_PULL_CSV }, { data: null, services: { storage } });
  await screen.findByText(/^Importing now could duplicate/);
  storage.clearFailures();

  await pressControl('Try again');

  expect(await screen.findByText('Exercises you already have')).toBeOnTheScreen();
});

describe('a backup', () => {
  const data = buildData({ sessions: [buildSession()] });
  const file = { name: 'backup.json', text: buildBackupText(data) };

  test('says that settings come back into an empty app', async () => {
    await pickFile(file);

    expect(await screen.findByText('They come back too')).toBeOnTheScreen();
  });

  test('of the current data has nothing new to restore', async () => {
    await pickFile(file, { data });

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });
});
