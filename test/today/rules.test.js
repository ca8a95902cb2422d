import { screen } from '@testing-library/react-native';

import { buildData } from '../support/builders';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

async function openRules(settings, label = 'How the rules work') {
  await renderApp({ data: buildData({ settings }) });
  await pressControl(label);
}

test('shows the score range of each light', async () => {
  await openRules();

  expect(screen.getByText('4–10')).toBeOnTheScreen();
  expect(screen.getByText('11–15')).toBeOnTheScreen();
  expect(screen.getByText('16–20')).toBeOnTheScreen();
});

test.each([
  ['a green day', '100 kg × 11, 10, 9'],
  ['a red day', '90 kg × 10, 9'],
  ['a jump', '102.5 kg × 8, 8, 8'],
  ['training light', '50 kg × 12, 12, 12'],
])('the example of %s is %s', async (_topic, expectedText) => {
  await openRules();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('gives its examples in the default unit', async () => {
  await openRules({ defaultUnit: 'lb' });

  expect(screen.getByText('205 lb × 8, 8, 8')).toBeOnTheScreen();
});

test('has no missing key or parameter', async () => {
  await openRules({ language: 'es' }, 'Cómo funcionan las reglas');

  expect(screen.queryByText(/rules\.\w|{{/)).not.toBeOnTheScreen();
});
