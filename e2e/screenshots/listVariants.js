import { LANGUAGES } from '../../src/constants/records';
import { VIEWPORTS } from '../support/openAppPage';

const CHOICES = { size: Object.keys(VIEWPORTS), language: LANGUAGES, theme: ['dark', 'light'] };

/** Two variants that together show each size, language and theme once. */
const QUICK_VARIANTS = [
  { size: 'regular', language: 'en', theme: 'dark' },
  { size: 'small', language: 'es', theme: 'light' },
];

function listChoices(flags, flagName) {
  const value = flags[flagName];
  if (value === undefined) return CHOICES[flagName];
  if (CHOICES[flagName].includes(value)) return [value];
  throw new Error(`--${flagName}=${value} is not one of ${CHOICES[flagName].join(', ')}`);
}

/** Returns each `{ size, language, theme }` that the command-line `flags` allow. */
export function listVariants(flags) {
  if (flags.quick) return QUICK_VARIANTS;
  return listChoices(flags, 'size').flatMap((size) =>
    listChoices(flags, 'language').flatMap((language) =>
      listChoices(flags, 'theme').map((theme) => ({ size, language, theme })),
    ),
  );
}
