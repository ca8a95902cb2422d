import { screen } from '@testing-library/react-native';

import { DARK_THEME } from '../../src/theme/themes';
import { pressControl } from '../support/controls';
import { getRouteName } from '../support/renderApp';
import { renderSettings } from './settingsDriver';

test('a new language applies at once to the screen and the tab bar', async () => {
  await renderSettings();

  await pressControl('Language, English');
  await pressControl('Español', 'radio');

  expect(screen.getByRole('button', { name: 'Idioma, Español' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeSelected();
});

test('the default unit changes to pounds', async () => {
  await renderSettings();

  await pressControl('Default unit, kg');
  await pressControl('Pounds', 'radio');

  expect(screen.getByRole('button', { name: 'Default unit, lb' })).toBeOnTheScreen();
});

test('the dark appearance overrides a light one', async () => {
  const { systemUi } = await renderSettings({ settings: { theme: 'light' } });

  await pressControl('Appearance, Light');
  await pressControl('Dark', 'radio');

  expect(systemUi.calls.at(-1).args).toEqual([DARK_THEME.colors.background]);
});

test('shows the version', async () => {
  await renderSettings({ services: { appInfo: { version: '2.3.4' } } });

  expect(screen.getByText('2.3.4')).toBeOnTheScreen();
});

test('shows the disclaimer', async () => {
  await renderSettings();

  expect(screen.getByText(/does not replace a doctor or a coach/)).toBeOnTheScreen();
});

test.each([
  ['Import history', 'Import'],
  ['How the rules work', 'Rules'],
])('%s opens route %s', async (label, routeName) => {
  await renderSettings();

  await pressControl(label);

  expect(getRouteName()).toBe(routeName);
});
