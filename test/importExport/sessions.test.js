import { execFileSync } from 'node:child_process';

import { importCsvInSteps } from '../../src/importExport/importCsv';
import {
  getSets,
  getStoredRecords,
  NOW,
  previewLines,
  SHEET_HEADER,
  STRONG_HEADER,
} from './support/csvFixtures';

const MONDAY_ROW = '2025-05-19 18:30:41,Push,1h,Bench Press,1,60,8';
const FRIDAY_ROW = '2025-05-23 18:30:12,Push,1h,Bench Press,1,60,9';
const buildStoredRecords = (lines) => getStoredRecords(previewLines(lines));

/** Jest fixes the time zone of its process, so this imports in a child process. */
function importSessionIn(timeZone, row) {
  const input = JSON.stringify({ text: `${SHEET_HEADER}\n${row}`, now: NOW });
  const script = `const { importCsv } = require('./src/importExport/importCsv');
    console.log(JSON.stringify(importCsv(${input}).preview.sessions[0]));`;
  const env = { ...process.env, TZ: timeZone };
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', script], { env }),
  );
}

test('builds complete records', () => {
  const { sessions, newExercises } = previewLines([STRONG_HEADER, MONDAY_ROW]);
  const [{ id }] = sessions;

  expect(sessions).toEqual([
    {
      id,
      routineDayId: null,
      checkInId: null,
      dayName: 'Push',
      date: '2025-05-19',
      startedAt: new Date(2025, 4, 19, 18, 30, 41).toISOString(),
      endedAt: new Date(2025, 4, 19, 19, 30, 41).toISOString(),
      state: 'finished',
      source: 'import',
      feel: null,
      exercises: [
        {
          id: `${id}.0`,
          sessionId: id,
          exerciseId: newExercises[0].id,
          order: 0,
          routineItemId: null,
          substitutedFromId: null,
          status: 'done',
          item: null,
          plannedSets: null,
          targetReps: null,
          suggestedWeight: null,
          reason: null,
          jumpOffered: false,
          jumpAccepted: false,
          isReduced: false,
          startedAt: null,
          endedAt: null,
          sets: [
            {
              id: `${id}.0.0`,
              sessionExerciseId: `${id}.0`,
              index: 0,
              weight: 60,
              reps: 8,
              unit: 'kg',
              kind: 'working',
              confirmedAt: null,
            },
          ],
        },
      ],
    },
  ]);
});

test('lists sessions newest first', () => {
  const { sessions } = previewLines([STRONG_HEADER, MONDAY_ROW, FRIDAY_ROW]);

  expect(sessions.map((session) => session.date)).toEqual(['2025-05-23', '2025-05-19']);
});

test('joins the blocks of one exercise', () => {
  const rows = ['Squat,60,8', 'Dip,0,10', 'Squat,60,7'].map((row) => `2025-05-19,${row}`);

  const [session] = previewLines([SHEET_HEADER, ...rows]).sessions;

  expect(session.exercises.map((entry) => entry.sets.map((set) => set.reps))).toEqual([
    [8, 7],
    [10],
  ]);
});

test('gives two sessions of one minute different ids', () => {
  const preview = previewLines([STRONG_HEADER, MONDAY_ROW, MONDAY_ROW.replace(':41', ':55')]);

  expect(new Set(getSets(preview).map((set) => set.id)).size).toBe(2);
});

test('treats a file whose times are all midnight as date-only', () => {
  const [session] = previewLines([SHEET_HEADER, '2025-05-19 00:00:00,Squat,60,8']).sessions;

  expect(session.isDateOnly).toBe(true);
});

test('treats a start at 00:00:00 as date-only among sessions that have times', () => {
  const lines = [STRONG_HEADER, MONDAY_ROW, FRIDAY_ROW.replace('18:30:12', '00:00:00')];

  const [friday, monday] = previewLines(lines).sessions;

  expect(friday).toMatchObject({ date: '2025-05-23', isDateOnly: true });
  expect(monday.isDateOnly).toBeUndefined();
});

test('keeps an end at midnight', () => {
  const [session] = previewLines([
    'title,start_time,end_time,exercise_title,weight_kg,reps',
    'Push,"19 May 2025, 23:00","20 May 2025, 00:00",Bench Press,60,8',
  ]).sessions;

  expect(session.endedAt).toBe(new Date(2025, 4, 20).toISOString());
});

test('gives a date-only row the same day and id in Los Angeles and in Auckland', () => {
  const losAngeles = importSessionIn('America/Los_Angeles', '2025-05-19,Squat,60,8');
  const auckland = importSessionIn('Pacific/Auckland', '2025-05-19,Squat,60,8');

  expect(losAngeles).toMatchObject({ date: '2025-05-19', startedAt: '2025-05-19T19:00:00.000Z' });
  expect(auckland).toMatchObject({ date: '2025-05-19', startedAt: '2025-05-19T00:00:00.000Z' });
  expect(auckland.id).toBe(losAngeles.id);
});

test('dates a time with an offset by the local day', () => {
  const session = importSessionIn('Pacific/Auckland', '2025-05-19 22:00:00 +0000,Squat,60,8');

  expect(session).toMatchObject({ date: '2025-05-20', startedAt: '2025-05-19T22:00:00.000Z' });
});

test('yields rising progress up to 1', () => {
  const text = [STRONG_HEADER, ...Array(3000).fill(MONDAY_ROW)].join('\n');

  const fractions = [...importCsvInSteps({ text, now: NOW })];

  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

describe('duplicates', () => {
  test('adds nothing from the same file', () => {
    const lines = [STRONG_HEADER, MONDAY_ROW];

    expect(previewLines(lines, buildStoredRecords(lines))).toMatchObject({
      sessions: [],
      newExercises: [],
      duplicateSessionCount: 1,
    });
  });

  test('completes a partial import with the records of a whole one', () => {
    const lines = [STRONG_HEADER, MONDAY_ROW, FRIDAY_ROW];

    const preview = previewLines(lines, buildStoredRecords([STRONG_HEADER, MONDAY_ROW]));

    expect(preview.sessions).toEqual([previewLines(lines).sessions[0]]);
  });

  test.each([
    ['the seconds', '19/05/2025 18:30'],
    ['the time', '19/05/2025'],
  ])('recognizes a session after a spreadsheet dropped %s', (_name, date) => {
    const lines = [STRONG_HEADER, `${date},Push,1h,Bench Press,1,60,8`];

    expect(previewLines(lines, buildStoredRecords([STRONG_HEADER, MONDAY_ROW])).sessions).toEqual(
      [],
    );
  });

  test('recognizes a session whose sets were corrected since', () => {
    const stored = buildStoredRecords([STRONG_HEADER, MONDAY_ROW.replace('60,8', '62.5,8')]);

    expect(previewLines([STRONG_HEADER, MONDAY_ROW], stored).sessions).toEqual([]);
  });

  test('recognizes a workout that another app logged under another name and time', () => {
    const lines = [SHEET_HEADER, '2025-05-19,Bench Press,60,8'];

    expect(previewLines(lines, buildStoredRecords([STRONG_HEADER, MONDAY_ROW])).sessions).toEqual(
      [],
    );
  });

  test('adds a log of the same date whose equal sets are of another exercise', () => {
    const stored = buildStoredRecords([SHEET_HEADER, '2025-05-19,Pull Up,0,10']);

    expect(previewLines([SHEET_HEADER, '2025-05-19,Dip,0,10'], stored).sessions).toHaveLength(1);
  });

  test('adds an identical second workout of the same day', () => {
    const lines = [STRONG_HEADER, MONDAY_ROW, MONDAY_ROW.replace('18:30', '21:00')];

    expect(
      previewLines(lines, buildStoredRecords([STRONG_HEADER, MONDAY_ROW])).sessions,
    ).toHaveLength(1);
  });

  test('adds another log of the same date under its own id', () => {
    const stored = buildStoredRecords([SHEET_HEADER, '2025-05-19,Squat,100,5']);

    const { sessions } = previewLines([SHEET_HEADER, '2025-05-19,Bench Press,60,5'], stored);

    expect(sessions).toHaveLength(1);
    expect(sessions[0].id).not.toBe(stored.sessions[0].id);
  });
});
