import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildTwoExerciseData } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/sessionScreen';

/** Launches on `data` and opens the Routine tab. */
export async function openRoutine(data = buildTwoExerciseData()) {
  const services = await renderApp({ data });
  await pressControl('Routine', 'tab');
  return services;
}

export async function openLibrary(data) {
  const services = await openRoutine(data);
  await pressControl(/^Exercise library/);
  return services;
}

export async function openExerciseEditor(name, data) {
  const services = await openLibrary(data);
  await pressControl(new RegExp(`^${name},`));
  return services;
}

/** Presses a button whose handler awaits a dialog. `fireEvent` would wait for that handler to end. */
export function openDialog(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

export function searchExercises(query) {
  return fireEvent.changeText(screen.getByRole('searchbox'), query);
}

export function readField(label) {
  return screen.getByLabelText(label).props.value;
}

/** Returns the stored records of the `exercises` or `routineDays` collection. */
export function readCollection(services, collection) {
  return JSON.parse(services.storage.entries.get(collection)).records;
}

/** Returns the accessibility labels of the routine items on screen, in order. */
export function readItemRows() {
  return screen
    .queryAllByRole('button', { name: / rest · / })
    .map((row) => row.props.accessibilityLabel);
}

/** Returns the exercise names of the routine items on screen, in order. */
export function readItemNames() {
  return readItemRows().map((label) => label.split(',')[0]);
}
