import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/utils/time';
import { buildCheckIn, buildData, buildDay, buildItem, buildSession } from '../support/builders';
import { pressControl } from '../support/controls';
import { getRouteName, renderApp } from '../support/renderApp';
import { confirmSets, openSession } from '../support/sessionScreen';

const TODAY = '2027-01-11';
const TWO_DAYS = [
  buildDay(),
  buildDay({ id: 'day-b', name: 'Upper B', items: [buildItem({ id: 'item-b' })] }),
];

function renderToday(options) {
  return renderApp({ data: buildData(options) });
}

describe('without a day to train', () => {
  test('history without a routine asks for a routine', async () => {
    await renderToday({ routineDays: [], sessions: [buildSession({ source: 'import' })] });

    expect(screen.getByText('Your history is here')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create routine' })).toBeOnTheScreen();
  });

  test('a routine of empty days leads to the Routine tab', async () => {
    await renderToday({ routineDays: [buildDay({ items: [] })] });

    await pressControl('Add exercises');

    expect(getRouteName()).toBe('Routine');
  });
});

describe('before the session', () => {
  test('previews the yellow plan and says so', async () => {
    await renderToday({ sessions: [buildSession({ sets: '60×10,10,10' })] });

    expect(screen.getByText('3 × 10 · 60 kg')).toBeOnTheScreen();
    expect(screen.getByText(/this is the plan for a yellow day/)).toBeOnTheScreen();
  });

  test('offers Start only once the check-in is saved or skipped', async () => {
    await renderToday();
    expect(screen.queryByRole('button', { name: 'Start session' })).not.toBeOnTheScreen();

    await pressControl('Skip check-in');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  test('Change day shows the chosen day', async () => {
    await renderToday({ routineDays: TWO_DAYS });

    await pressControl('Change day');
    await pressControl(/^Upper B/, 'radio');

    expect(screen.getByRole('heading', { name: 'Upper B' })).toBeOnTheScreen();
  });

  test('shows an earned jump as a pill', async () => {
    await renderToday({ sessions: [buildSession({ sets: '60×12,12,12' })] });

    expect(screen.getByText('Jump to 62.5 kg')).toBeOnTheScreen();
  });

  test('advises a specialist on the third day of knee pain', async () => {
    const pains = [{ zone: 'knee', kind: 'dull' }];
    const dates = ['2027-01-02', '2027-01-06', TODAY];

    await renderToday({ checkIns: dates.map((date) => buildCheckIn({ date, pains })) });

    expect(screen.getByText('Knee: the pain keeps coming back')).toBeOnTheScreen();
  });

  test('asks for a new check-in when the date changes', async () => {
    const services = await renderToday({ checkIns: [buildCheckIn()] });

    await act(async () => services.clock.advance(DAY_MS));

    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });
});

describe('during a session', () => {
  beforeEach(async () => {
    await openSession({
      data: buildData({
        routineDays: [buildDay({ items: [buildItem({ startWeight: 60 })] }), TWO_DAYS[1]],
      }),
    });
    await pressControl('Today', 'tab');
  });

  test('shows its progress and no Change day', () => {
    expect(screen.getByText('0 of 3 sets')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change day' })).not.toBeOnTheScreen();
  });

  test('counts a confirmed set in the session and in its exercise', async () => {
    await pressControl('Resume session');
    await confirmSets(1);
    await pressControl('Today', 'tab');

    expect(screen.getAllByText('1 of 3 sets')).toHaveLength(2);
  });

  test('Resume opens the session', async () => {
    await pressControl('Resume session');

    expect(getRouteName()).toBe('Session');
  });
});

describe("after today's session", () => {
  beforeEach(async () => {
    const sessions = [buildSession({ date: TODAY })];
    await renderToday({ routineDays: TWO_DAYS, checkIns: [buildCheckIn()], sessions });
  });

  test('shows what was done and the day that is next', () => {
    expect(screen.getByText('1 h · 1 exercise · 3 sets')).toBeOnTheScreen();
    expect(screen.getByText('Upper B')).toBeOnTheScreen();
  });

  test('Train again offers to start the next day', async () => {
    await pressControl('Train again today');

    expect(screen.getByRole('heading', { name: 'Upper B' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

describe('with an abandoned session of 70 kg after a finished one of 60 kg', () => {
  const OFFER_TITLE = 'Upper A was left unfinished';

  beforeEach(async () => {
    const sessions = [
      buildSession({ sets: '60×10,10,10' }),
      buildSession({ date: '2027-01-09', sets: '70×9,9,9', state: 'abandoned', feel: null }),
    ];
    await renderToday({ sessions });
  });

  test('saving it with a feel plans from 70 kg', async () => {
    await pressControl('Save as finished');
    await pressControl('Just right', 'radio');

    expect(screen.getByText('3 × 9 · 70 kg')).toBeOnTheScreen();
  });

  test('leaving it unfinished ends the offer and still plans from 60 kg', async () => {
    await pressControl('Leave unfinished');

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByText('3 × 10 · 60 kg')).toBeOnTheScreen();
  });

  test('cancelling its deletion keeps the offer', async () => {
    await pressControl('Delete');
    await pressControl('Cancel');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('confirming its deletion ends the offer', async () => {
    await pressControl('Delete');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});
