// Steps of the check-in and the session that several journeys share. They run in English.

import { tapControl } from './controls';
import { createTranslator } from './createTranslator';

const t = createTranslator('en');

/** Opens the check-in from Today and gives all four ratings the value `rating`. */
async function rateReadiness(page, rating) {
  await tapControl(page, t('today.checkIn'));
  for (const name of ['Sleep', 'Energy', 'Muscles', 'Mood']) {
    await tapControl(page, new RegExp(`^${name} ${rating}:`), 'radio');
  }
}

export async function checkInAndStart(page, rating) {
  await rateReadiness(page, rating);
  await tapControl(page, t('checkIn.noPain'));
  await tapControl(page, t('today.start'));
}
