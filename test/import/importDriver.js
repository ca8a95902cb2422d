// Drives the import screens through the UI, in English.

import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildEmptyData } from '../support/importFiles';
import { renderApp } from '../support/renderApp';

/** Opens Import from Settings and picks `file`, the options of `queueFile`. Returns the services. */
export async function pickFile(file, { data = buildEmptyData(), services: options } = {}) {
  const services = await renderApp({ data, services: options });
  services.files.queueFile({ name: 'export.csv', ...file });
  await pressControl('Settings', 'tab');
  await pressControl('Import history');
  await pressControl('Choose file');
  return services;
}

/** Goes from the launch to the result of importing the CSV `text`. Returns the services. */
export async function importFile(text, options) {
  const services = await pickFile({ text }, options);
  await pressControl('Import');
  await screen.findByText('History imported');
  return services;
}
