// Drives Today and the check-in through the UI, in English.

import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';

const RATING_TITLES = ['Sleep', 'Energy', 'Muscles', 'Mood'];

export function getFace(title, rating) {
  return screen.getByRole('radio', { name: new RegExp(`^${title} ${rating}:`) });
}

/** `ratings` lists sleep, energy, muscles and mood. */
export async function pressFaces(ratings) {
  for (const [index, rating] of ratings.entries()) {
    await fireEvent.press(getFace(RATING_TITLES[index], rating));
  }
}

/** Goes from Today to the light, without pain. */
export async function submitCheckIn(ratings) {
  await pressControl('Check in');
  await pressFaces(ratings);
  await pressControl('No pain, done');
}

/** On the pain step: marks the zone named `zoneName` with the kind named `kindName`. */
export async function markPain(zoneName, kindName) {
  await pressControl(zoneName, 'checkbox');
  await pressControl(`${zoneName}: ${kindName}`, 'radio');
}
