// Drives the import screens through the UI, in English.

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildEmptyData } from '../support/importFiles';
import { renderApp } from '../support/renderApp';

/** Uses `userEvent`, because `fireEvent` awaits the handler, which waits for a fake timer. */
export async function pressWhenShown(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Opens Import from Settings and picks `file`, the options of `queueFile`. Returns the services. */
export async function pickFile(file, { data = buildEmptyData(), services: options } = {}) {
  const services = await renderApp({ data, services: options });
  services.files.queueFile({ name: 'export.csv', ...file });
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressWhenShown('Import history');
  await pressWhenShown('Choose file');
  return services;
}

/** Goes from the launch to the result of importing the CSV `text`. Returns the services. */
export async function importFile(text, options) {
  const services = await pickFile({ text }, options);
  await pressWhenShown('Import');
  await screen.findByText('History imported');
  return services;
}
