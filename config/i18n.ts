// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { RESOURCES } from '@/locales';

/** `localeTag` carries the region too, which decides how numbers in messages are written. */
export function createI18n(localeTag: string): I18n {
  const instance = createInstance({
    lng: localeTag,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React Native renders strings as text; code that builds markup escapes its own values.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
