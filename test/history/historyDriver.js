import { screen, userEvent } from '@testing-library/react-native';

import { buildData } from '../support/builders';
import { renderApp } from '../support/renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function pressButton(name) {
  return userEvent.press(getButton(name));
}

export function pressRadio(name) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

export function pressTab(name) {
  return userEvent.press(screen.getByRole('tab', { name }));
}

/** Launches the app on `buildData(dataOptions)`, on 11 January 2027, and opens History. */
export async function openHistory(dataOptions) {
  const services = await renderApp({ data: buildData(dataOptions) });
  await pressTab('History');
  return services;
}
