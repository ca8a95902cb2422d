// Drives the Session screen of the real App.

import { buildCheckIn } from './builders';
import { pressControl, readField } from './controls';
import { renderApp } from './renderApp';

/** Launches on `data` with a check-in of four equal ratings, and starts the session. */
export async function openSession({ data, rating = 3, pains, services: serviceOptions }) {
  const checkIns = [buildCheckIn({ rating, pains })];
  const services = await renderApp({ data: { ...data, checkIns }, services: serviceOptions });
  await pressControl('Start session');
  return services;
}

export async function confirmSets(count) {
  for (let index = 0; index < count; index += 1) await pressControl('Confirm set');
}

export async function chooseMenuAction(name) {
  await pressControl('More options');
  await pressControl(name);
}

export async function finishWithFeel(feel = 'Just right') {
  await pressControl('Finish');
  await pressControl(feel, 'radio');
}

/** Returns the texts in the current set's weight and reps fields. */
export function readCurrentSet() {
  return ['Weight', 'Reps'].map(readField);
}

/** Returns the stored records of `collection` for January 2027. */
export function readStoredRecords(services, collection) {
  const text = services.storage.entries.get(`${collection}:2027-01`);
  return text ? JSON.parse(text).records : [];
}
