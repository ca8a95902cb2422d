import { LANGUAGES } from '../../src/constants/records';
import { VIEWPORTS } from '../support/openAppPage';

const CHOICES = { size: Object.keys(VIEWPORTS), language: LANGUAGES, theme: ['dark', 'light'] };

/** Two variants that together show each size, language and theme once. */
const QUICK_VARIANTS = [
  { size: 'regular', language: 'en', themes: ['dark'] },
  { size: 'small', language: 'es', themes: ['light'] },
];

function listChoices(flags, flagName) {
  const value = flags[flagName];
  if (value === undefined) return CHOICES[flagName];
  if (CHOICES[flagName].includes(value)) return [value];
  throw new Error(`--${flagName}=${value} is not one of ${CHOICES[flagName].join(', ')}`);
}

/** Returns each `{ size, language, themes }` that the command-line `flags` allow. */
export function listVariants(flags) {
  if (flags.quick) return QUICK_VARIANTS;
  const themes = listChoices(flags, 'theme');
  return listChoices(flags, 'size').flatMap((size) =>
    listChoices(flags, 'language').map((language) => ({ size, language, themes })),
  );
}
