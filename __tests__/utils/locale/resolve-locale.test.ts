import { resolveLanguage } from '@/utils/locale/resolve-locale';

const buildLocale = (languageCodes) => ({
  languageCodes,
  regionCode: null,
  weekStart: 1,
  uses24HourClock: null,
});

it('takes the first supported device language', () => {
  expect(resolveLanguage('system', buildLocale(['ca', 'es', 'en']))).toBe('es');
});

it('falls back to English', () => {
  expect(resolveLanguage('system', buildLocale(['ja']))).toBe('en');
});

it('prefers the language chosen in the settings', () => {
  expect(resolveLanguage('it', buildLocale(['de']))).toBe('it');
});
