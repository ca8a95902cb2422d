import { createInstance } from 'i18next';

import en from './en';
import es from './es';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
