// Steps of the check-in and the session that several journeys share. They run in English.

import { createTranslator } from './createTranslator';

const t = createTranslator('en');

export function tapControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).tap();
}

export function waitForText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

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

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
