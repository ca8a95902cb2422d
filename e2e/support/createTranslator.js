import { createI18n } from '../../src/i18n/createI18n';

/** Returns the app's `t` for `language`. An unknown key throws instead of matching nothing. */
export function createTranslator(language) {
  const i18n = createI18n(language);
  return (key, params) => {
    if (!i18n.exists(key, params)) throw new Error(`Unknown key=${key} in language=${language}`);
    return i18n.t(key, params);
  };
}
