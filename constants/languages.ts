export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it'] as const;
