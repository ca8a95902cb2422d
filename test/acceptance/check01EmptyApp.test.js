import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../today/todayDriver';

beforeEach(async () => {
  await renderApp();
  await pressButton('Accept and start');
});

test('after onboarding, Today offers to create a routine or import history', () => {
  expect(screen.getByRole('button', { name: 'Create routine' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import history' })).toBeOnTheScreen();
});

test('after onboarding, History is empty', async () => {
  await fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
