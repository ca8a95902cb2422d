import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressControl('Accept and start');
});

test('after onboarding, Today offers to create a routine or import history', () => {
  expect(screen.getByRole('button', { name: 'Create routine' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import history' })).toBeOnTheScreen();
});

test('after onboarding, History is empty', async () => {
  await pressControl('History', 'tab');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
