// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { CATALOG } from './catalog';
import type { Language } from './language';

type Messages = { [Area in keyof typeof CATALOG]: (typeof CATALOG)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function createI18n(language: Language): i18n {
  const areas = Object.entries(CATALOG).map(
    ([area, messages]) => [area, messages[language]] as const,
  );
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(areas) } },
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
