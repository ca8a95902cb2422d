import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildCsvRows, PUSH_PULL_CSV } from '../support/importFiles';
import { importFile, pickFile } from './importDriver';

const UNKNOWN_EXERCISES_CSV = [
  PUSH_PULL_CSV,
  ...buildCsvRows('2026-06-01', 'Odd', 'Zorbing', 20, 8),
  ...buildCsvRows('2026-06-01', 'Odd', 'Big Bertha', 20, 8),
  ...buildCsvRows('2026-06-08', 'Odd', 'Big Bertha', 20, 8),
].join('\n');

test('leads from Settings to Today with the due day planned', async () => {
  await importFile(PUSH_PULL_CSV);

  await pressControl('Go to Today');

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Push' })).toBeOnTheScreen();
});

test('saves no routine when the lifter turns the offer off', async () => {
  const { storage } = await pickFile({ text: PUSH_PULL_CSV });
  await pressControl('Build my 2-day routine', 'switch');

  await pressControl('Import');

  expect(await screen.findByText(/^Create a routine and/)).toBeOnTheScreen();
  expect(JSON.parse(storage.entries.get('routineDays')).records).toEqual([]);
});

test('leads to Create routine when no workout repeats', async () => {
  await importFile('Date,Exercise,Weight (kg),Reps\n2027-01-04,Squat,100,5');

  await pressControl('Create routine');

  expect(screen.getByText('Blank routine')).toBeOnTheScreen();
});

test('dropping the due day makes the next one due', async () => {
  await importFile(PUSH_PULL_CSV);

  await pressControl('Options for Push');
  await pressControl(/^Delete day/);

  expect(screen.getByText(/^Up next: Pull/)).toBeOnTheScreen();
});

test('Undo removes everything that the import stored', async () => {
  const { storage } = await importFile(PUSH_PULL_CSV);

  await pressControl('Undo');
  await pressControl('Undo import');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect([...storage.entries.keys()]).toEqual(['settings']);
});

test('claims success only once a failed write is retried', async () => {
  const { storage } = await pickFile({ text: PUSH_PULL_CSV });
  storage.failWrites();
  await pressControl('Import');
  await screen.findByText('Not saved yet');
  expect(screen.queryByText('History imported')).toBeNull();
  storage.clearFailures();

  await pressControl('Try again');

  expect(await screen.findByText('History imported')).toBeOnTheScreen();
});

describe('the review list', () => {
  beforeEach(async () => {
    await importFile(UNKNOWN_EXERCISES_CSV);
    await pressControl(/^2 exercises to review/);
  });

  test('has the most used exercise first', () => {
    const [first, second] = screen.getAllByRole('button', { name: /, \d sessions?$/ });

    expect(first).toHaveAccessibleName('Big Bertha, 2 sessions');
    expect(second).toHaveAccessibleName('Zorbing, 1 session');
  });

  test('loses an exercise once it has a muscle', async () => {
    await pressControl('Big Bertha, 2 sessions');
    await pressControl('Quads', 'radio');

    await pressControl('Save');

    expect(await screen.findByText('1 left')).toBeOnTheScreen();
  });
});
