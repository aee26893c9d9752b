export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it'] as const;

/** Each language names itself, so it can be found whichever one is active. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
} as const;
