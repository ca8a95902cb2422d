import { screen } from '@testing-library/react-native';

import { createI18n } from '../../src/i18n/createI18n';
import { describeRule } from '../../src/i18n/describeRule';
import en from '../../src/i18n/en';
import {
  buildCheckIn,
  buildData,
  buildExercise,
  buildItem,
  buildSession,
} from '../support/builders';
import { pressControl } from '../support/controls';
import { getRouteName, renderApp } from '../support/renderApp';

async function openReasonSheet({ sets = '60×10,9,8', checkIns = [buildCheckIn()] } = {}) {
  await renderApp({ data: buildData({ sessions: [buildSession({ sets })], checkIns }) });
  await pressControl(/^Bench Press\./);
}

test("shows last time's date and sets beside today's", async () => {
  await openReasonSheet({ sets: '60×10,8,6' });

  expect(screen.getByText(/Thu.*7/)).toBeOnTheScreen();
  expect(screen.getByText('60 kg × 10')).toBeOnTheScreen();
  expect(screen.getByText('60 kg × 11')).toBeOnTheScreen();
});

test('counts 9 reps from 10, 9, 8 to the jump', async () => {
  await openReasonSheet();

  expect(screen.getByText('9 reps to go until every set reaches 12')).toBeOnTheScreen();
});

test('shows the rows of an offered jump', async () => {
  await openReasonSheet({ sets: '60×12,12,12' });

  expect(screen.getAllByText('62.5 kg × 8')).toHaveLength(3);
});

test('shows no score for a skipped check-in', async () => {
  await openReasonSheet({ checkIns: [buildCheckIn({ rating: 3, skipped: true })] });

  expect(screen.getByText('You skipped the check-in')).toBeOnTheScreen();
});

test('closes when it opens the rules', async () => {
  await openReasonSheet();

  await pressControl('How the rules work');

  expect(getRouteName()).toBe('Rules');
  expect(screen.queryByText('The rule')).not.toBeOnTheScreen();
});

describe('the sentence of the rule', () => {
  const { t } = createI18n('en');
  const format = { formatWeight: (weight, unit) => `${weight} ${unit}` };
  const subject = { exercise: buildExercise(), item: buildItem() };
  const messageOnlyNames = ['change', 'offer', 'variant'];
  const codes = Object.keys(en.reason).filter((name) => !messageOnlyNames.includes(name));

  test.each(codes)('has no missing key or parameter for the code %s', (code) => {
    const text = describeRule({ code, params: { change: 'load' } }, subject, { t, format });

    expect(text).not.toMatch(/rules\.|{{/);
  });
});
