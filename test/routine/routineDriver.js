import { screen } from '@testing-library/react-native';

import { buildTwoExerciseData } from '../support/builders';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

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
