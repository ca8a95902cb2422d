import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { DARK_THEME } from '../../src/theme/themes';
import { getRouteName, renderApp } from '../support/renderApp';

async function renderOnboardedApp() {
  const services = await renderApp();
  await fireEvent.press(screen.getByRole('button', { name: 'Accept and start' }));
  return services;
}

function emitKeyboardEvent(eventName) {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  return act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test('shows the disclaimer and no tab bar on a new install', async () => {
  await renderApp();

  expect(screen.getByText(/does not replace a doctor or a coach.*specialist/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test("preselects the phone's language and unit", async () => {
  await renderApp({ services: { preferences: { language: 'es', unit: 'lb' } } });

  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
});

test('applies the language as soon as it is chosen', async () => {
  await renderApp();

  await fireEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(screen.getByRole('button', { name: 'Aceptar y empezar' })).toBeOnTheScreen();
});

test('opens the Today tab when the disclaimer is accepted', async () => {
  await renderOnboardedApp();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('opens the root screen of the pressed tab', async () => {
  await renderOnboardedApp();

  await fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
  expect(getRouteName()).toBe('History');
});

test('hides the tab bar only while the keyboard is open', async () => {
  await renderOnboardedApp();

  await emitKeyboardEvent('keyboardDidShow');
  expect(screen.queryAllByRole('tab')).toHaveLength(0);

  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getAllByRole('tab')).toHaveLength(4);
});

test('applies stored settings at launch', async () => {
  const settings = { language: 'es', theme: 'dark' };
  const systemUi = { setBackgroundColor: jest.fn(), setTheme: jest.fn() };

  await renderApp({ data: { settings }, services: { systemUi } });

  expect(screen.getByRole('tab', { name: 'Hoy' })).toBeSelected();
  expect(systemUi.setBackgroundColor).toHaveBeenLastCalledWith(DARK_THEME.colors.background);
});

test('skips onboarding on the next launch', async () => {
  const services = await renderOnboardedApp();
  await screen.unmount();

  await renderApp({ services });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
