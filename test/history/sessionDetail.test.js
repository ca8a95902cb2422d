import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildExercise, buildSession } from '../support/builders';
import { getButton, pressControl, queryButton, readField, typeInField } from '../support/controls';
import { openHistory } from './historyDriver';

async function openDetail(sessionOptions, dataOptions) {
  await openHistory({ sessions: [buildSession(sessionOptions)], ...dataOptions });
  await pressControl(/^Thursday 7 January/);
}

function openDetailWithCheckIn(checkInOptions) {
  const checkIn = buildCheckIn({ date: '2027-01-07', ...checkInOptions });
  return openDetail({ checkInId: checkIn.id }, { checkIns: [checkIn] });
}

describe('what it shows', () => {
  test('the ratings and the pain of the check-in', async () => {
    await openDetailWithCheckIn({ rating: 4, pains: [{ zone: 'knee', kind: 'dull' }] });

    expect(screen.getByText(/Sleep.4/)).toBeOnTheScreen();
    expect(screen.getByText(/Knee.*Dull/)).toBeOnTheScreen();
  });

  test('no ratings for a skipped check-in', async () => {
    await openDetailWithCheckIn({ rating: 3, skipped: true });

    expect(screen.getByText('Check-in skipped')).toBeOnTheScreen();
    expect(screen.queryByText(/Sleep/)).not.toBeOnTheScreen();
  });

  test('the time and the reason of an exercise', async () => {
    await openDetail();

    expect(getButton('Bench Press, 9 min, view progress')).toBeOnTheScreen();
    expect(screen.getByText('Yellow day: same as last time')).toBeOnTheScreen();
  });

  test('no light, time of day or duration for an import that has none', async () => {
    await openDetail({ source: 'import', endedAt: null, isDateOnly: true });

    expect(screen.getByText('Thu 7 Jan')).toBeOnTheScreen();
    expect(screen.queryByText(/\d min|Total time|(Green|Yellow|Red) day/)).not.toBeOnTheScreen();
  });

  test('both sides of a swap', async () => {
    const substitute = { exerciseId: 'dips', substitutedFromId: 'bench' };
    await openDetail(
      {
        exercises: [
          { sets: [], status: 'skipped' },
          { ...substitute, routineItemId: 'item-bench' },
        ],
      },
      { exercises: [buildExercise(), buildExercise({ id: 'dips', name: 'Dips' })] },
    );

    expect(screen.getByText('Swapped for Dips')).toBeOnTheScreen();
    expect(screen.getByText('Instead of Bench Press')).toBeOnTheScreen();
  });

  test.each([
    ['skipped', [], 'Skipped'],
    ['setAside', [], 'Set aside'],
    ['light', '30×12', 'Trained light'],
  ])('the status %s', async (status, sets, expectedText) => {
    await openDetail({ exercises: [{ status, sets }, {}] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  test('a set corrected from 600 kg to 60 kg shows at once', async () => {
    await openDetail({ sets: '600×10' });

    await pressControl(/Set 1, 600 kg × 10$/);
    await typeInField(/^Weight/, '60');
    await pressControl('Save');

    expect(getButton(/Set 1, 60 kg × 10$/)).toBeOnTheScreen();
  });

  test('a weight of 1001 kg is refused with its limits', async () => {
    await openDetail({ sets: '60×10' });

    await pressControl(/Set 1, 60 kg × 10$/);
    await typeInField(/^Weight/, '1001');
    await pressControl('Save');

    expect(screen.getByText('Use 0 to 1000')).toBeOnTheScreen();
  });

  test('closing the sheet after typing asks first', async () => {
    await openDetail({ sets: '60×10' });

    await pressControl(/Set 1, 60 kg × 10$/);
    await typeInField(/^Weight/, '65');
    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a working set can become a warm-up', async () => {
    await openDetail({ sets: '40×10 60×8' });

    await pressControl(/Set 1, 40 kg × 10$/);
    await pressControl('Warm-up', 'radio');
    await pressControl('Save');

    expect(getButton(/Warm-up 1, 40 kg × 10$/)).toBeOnTheScreen();
  });

  test('an added set starts from the last working set', async () => {
    await openDetail({ sets: '60×10,9' });

    await pressControl('Add set to Bench Press');
    await pressControl('Save');

    expect(getButton(/Set 3, 60 kg × 9$/)).toBeOnTheScreen();
  });

  test('a deleted set returns with Undo', async () => {
    await openDetail({ sets: '60×10,9' });
    await pressControl(/Set 1, 60 kg × 10$/);
    await pressControl('Delete set');
    expect(queryButton(/60 kg × 10$/)).not.toBeOnTheScreen();

    await pressControl('Undo');

    expect(getButton(/Set 1, 60 kg × 10$/)).toBeOnTheScreen();
  });

  test('deleting the only set says that the session goes with it', async () => {
    await openDetail({ sets: '60×10' });

    await pressControl(/Set 1, 60 kg × 10$/);
    await pressControl('Delete set');

    expect(screen.getByText(/deletes the whole session/)).toBeOnTheScreen();
  });

  test('the feel can be changed', async () => {
    await openDetail({ feel: 'right' });

    await pressControl('How it felt, Just right');
    await pressControl('Very heavy', 'radio');

    expect(getButton('How it felt, Very heavy')).toBeOnTheScreen();
  });

  test('an unfinished session can be saved as finished', async () => {
    await openDetail({ state: 'abandoned', feel: null });

    await pressControl('Save as finished');
    await pressControl('Easy', 'radio');

    expect(getButton('How it felt, Easy')).toBeOnTheScreen();
  });

  test('a confirmed deletion returns to the list without the session', async () => {
    await openDetail();

    await pressControl('Delete session');
    await pressControl('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the session', async () => {
    await openDetail();

    await pressControl('Delete session');
    await pressControl('Cancel');

    expect(getButton(/Set 1, 60 kg × 10$/)).toBeOnTheScreen();
  });

  test('a detail further down the stack says that its session was deleted', async () => {
    await openDetail();
    await pressControl(/view progress$/);
    await pressControl(/^Thu 7 Jan/);
    await pressControl('Delete session');
    await pressControl('Delete');

    await pressControl('Back');

    expect(screen.getByText('This session is gone')).toBeOnTheScreen();
  });
});

test('a set logged in kg steps by 2.5 kg after its exercise changed to lb', async () => {
  await openDetail({ sets: '60×10' }, { exercises: [buildExercise({ unit: 'lb' })] });
  await pressControl(/^Edit Bench Press/);

  await pressControl(/^Increase Weight/i);

  expect(readField(/^Weight/)).toBe('62.5');
});

test('a set added to an import with only a warm-up starts from that warm-up', async () => {
  await openDetail({ source: 'import', sets: [{ weight: 40, reps: 6, kind: 'warmup' }] });

  await pressControl('Add set to Bench Press');
  await pressControl('Save');

  expect(getButton('Edit Bench Press, Set 1, 40 kg × 6')).toBeOnTheScreen();
});
