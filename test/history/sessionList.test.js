import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildSession } from '../support/builders';
import { getButton, pressControl, queryButton } from '../support/controls';
import { openHistory } from './historyDriver';

test('offers the import when there is no session', async () => {
  await openHistory();

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(getButton('Import history')).toBeOnTheScreen();
});

test('lists a session with its day, date, light and duration', async () => {
  await openHistory({
    checkIns: [buildCheckIn({ date: '2027-01-07', rating: 4 })],
    sessions: [buildSession({ date: '2027-01-07', checkInId: 'check-in-2027-01-07' })],
  });

  expect(getButton('Upper A, Thu 7 Jan, Green, 1 h')).toBeOnTheScreen();
});

test('shows the jumps that a session took', async () => {
  const reason = { code: 'jumpAccepted', params: { weight: 60, jumpWeight: 62.5, unit: 'kg' } };
  const exercises = [{ sets: '62.5×8,8,8', jumpOffered: true, reason }];

  await openHistory({ sessions: [buildSession({ exercises })] });

  expect(getButton(/^Upper A.*1 jump$/)).toBeOnTheScreen();
});

test('lists an import without a name or a duration by its set count', async () => {
  await openHistory({ sessions: [buildSession({ source: 'import', dayName: '', endedAt: null })] });

  expect(getButton('Session, Thu 7 Jan, Imported, 3 sets')).toBeOnTheScreen();
});

test('marks an abandoned session as unfinished', async () => {
  await openHistory({ sessions: [buildSession({ state: 'abandoned', feel: null })] });

  expect(getButton(/^Upper A.*Unfinished/)).toBeOnTheScreen();
});

describe('a session at 00:55 local time, on the UTC day before', () => {
  const sessions = [buildSession({ date: '2027-01-01', startedAt: '2027-01-01T00:55:00+01:00' })];

  test('is listed on its local date', async () => {
    await openHistory({ sessions });

    expect(getButton(/^Upper A, Fri 1 Jan/)).toBeOnTheScreen();
  });

  test('is on its local date in the calendar', async () => {
    await openHistory({ sessions });

    expect(getButton(/^Friday 1 January/)).toBeOnTheScreen();
  });

  test('is on its local date in the graph', async () => {
    await openHistory({ sessions });

    await pressControl('Exercises', 'radio');
    await pressControl(/^Bench Press/);

    expect(screen.getByRole('img', { name: /on 1 Jan\.$/ })).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  const sessionsOverYears = ['2023-05-10', '2026-09-15', '2027-01-07'].map((date) =>
    buildSession({ date, dayName: `Day ${date}` }),
  );

  test('opens the session of a day', async () => {
    await openHistory({ sessions: [buildSession({ sets: '60×10' })] });

    await pressControl(/^Thursday 7 January/);

    expect(getButton('Edit Bench Press, Set 1, 60 kg × 10')).toBeOnTheScreen();
  });

  test('offers a choice on a day with two sessions', async () => {
    const morning = { id: 'morning', dayName: 'Legs', startedAt: '2027-01-07T08:00:00' };
    await openHistory({ sessions: [buildSession(), buildSession({ ...morning, sets: '80×5' })] });

    await pressControl(/^Thursday 7 January.*2 sessions$/);
    await pressControl(/^Legs/);

    expect(getButton('Edit Bench Press, Set 1, 80 kg × 5')).toBeOnTheScreen();
  });

  test('passes over the months without a session', async () => {
    await openHistory({ sessions: sessionsOverYears });

    await pressControl('Previous month');

    expect(getButton(/^September 2026/)).toBeOnTheScreen();
  });

  test('starts the list at the month chosen by year and name', async () => {
    await openHistory({ sessions: sessionsOverYears });

    await pressControl(/choose another month$/);
    await pressControl('2023', 'radio');
    await pressControl('May 2023, 1 session', 'radio');

    expect(getButton(/^Day 2023-05-10/)).toBeOnTheScreen();
    expect(queryButton(/^Day 2027-01-07/)).not.toBeOnTheScreen();
  });
});

test('deleting the only session of the chosen month shows the month before it', async () => {
  const dates = ['2027-01-07', '2026-12-07', '2026-11-07'];
  await openHistory({ sessions: dates.map((date) => buildSession({ date })) });
  await pressControl('Previous month');
  await pressControl(/^Upper A.*7 Dec/);

  await pressControl('Delete session');
  await pressControl('Delete');

  expect(getButton(/^November 2026/)).toBeOnTheScreen();
});
