import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { exportBackup } from '../../src/importExport/backup/exportBackup';
import { buildData, buildSession } from '../support/builders';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'setlight-'));
  writeFileSync(join(directory, 'log.csv'), 'Date,Exercise,Weight,Reps\n2025-05-19,Squat,100,5\n');
});

afterEach(() => rmSync(directory, { recursive: true }));

function runInspectImport(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/inspectImport.js', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

test("summarizes a file in the caller's directory", () => {
  const summary = JSON.parse(runInspectImport('log.csv', '--unit', 'lb').stdout);

  expect(summary).toMatchObject({ sessionCount: 1, setCount: 1, repCount: 5, weightSumKg: 45.36 });
});

test('summarizes a JSON backup with its own routine', () => {
  const data = buildData({ sessions: [buildSession({ sets: '60×10,9,8' })] });
  writeFileSync(join(directory, 'backup.json'), exportBackup(data, '2027-01-11T18:00:00.000Z'));

  const summary = JSON.parse(runInspectImport('backup.json').stdout);

  expect(summary).toMatchObject({ setCount: 3, repCount: 27, routine: [{ name: 'Upper A' }] });
});

test('names the flag that answers a question', () => {
  expect(runInspectImport('log.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--unit'),
  });
});

test('refuses a file over 64 MB', () => {
  truncateSync(join(directory, 'log.csv'), 65 * 1024 * 1024);

  expect(runInspectImport('log.csv').stderr).toContain('larger than 64 MB');
});

test('suggests 3 sets of 8–12 for the bench press of the sample file', () => {
  const { routine } = JSON.parse(
    runInspectImport(join(process.cwd(), 'dev/sampleHistory.csv')).stdout,
  );

  expect(routine[0].items[0]).toEqual({
    exerciseName: 'Bench Press (Barbell)',
    sets: 3,
    repMin: 8,
    repMax: 12,
  });
});
