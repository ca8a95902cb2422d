import { fireEvent, screen } from '@testing-library/react-native';

import { renderSettings } from '../settings/settingsDriver';
import { buildFullData } from '../support/buildFullData';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

async function renderDeleteScreen() {
  const data = await buildFullData();
  const settings = { ...data.settings, checkInReminder: '07:30' };
  const services = await renderSettings({ data: { ...data, settings } });
  await pressControl('Delete all data');
  return services;
}

function typeConfirmation(text) {
  return fireEvent.changeText(screen.getByLabelText('Type “DELETE” to confirm'), text);
}

async function deleteEverything() {
  await typeConfirmation('DELETE');
  await pressControl('Delete everything');
}

test('typing DELETE returns the app to onboarding with no records', async () => {
  const { storage } = await renderDeleteScreen();

  await deleteEverything();

  expect(screen.getByRole('button', { name: 'Accept and start' })).toBeOnTheScreen();
  expect([...storage.entries.keys()]).toEqual([]);
});

test('the reminder and the rest notification are cancelled', async () => {
  const { notifier } = await renderDeleteScreen();
  expect(notifier.getScheduled()).toHaveLength(2);

  await deleteEverything();

  expect(notifier.getScheduled()).toEqual([]);
});

test('the next launch starts at onboarding', async () => {
  const services = await renderDeleteScreen();
  await deleteEverything();
  await screen.unmount();

  await renderApp({ services });

  expect(screen.getByRole('button', { name: 'Accept and start' })).toBeOnTheScreen();
});

test('onboarding then leads to Today and an empty app', async () => {
  await renderDeleteScreen();
  await deleteEverything();

  await pressControl('Accept and start');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Create routine' })).toBeOnTheScreen();
});

test.each(['', 'DELET', 'delete'])('typing %j does not enable the deletion', async (text) => {
  await renderDeleteScreen();

  await typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('a backup can be exported first', async () => {
  const { files } = await renderDeleteScreen();

  await pressControl(/^Export a backup first/);

  expect(JSON.parse(files.sharedFiles[0].text).sessions).toHaveLength(3);
});

test('the word is DELETE in Spanish too', async () => {
  await renderApp({ data: { settings: { language: 'es' } } });
  await pressControl('Ajustes', 'tab');
  await pressControl('Borrar todos los datos');

  await fireEvent.changeText(screen.getByLabelText('Escribe «DELETE» para confirmar'), 'DELETE');

  expect(screen.getByRole('button', { name: 'Borrar todo' })).toBeEnabled();
});
