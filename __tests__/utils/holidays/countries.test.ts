import { getCountryName, getFlagEmoji, toAlpha2, toCountryCode } from '@/utils/holidays/countries';

it.each([
  ['DEU', 'en', 'Germany'],
  ['DEU', 'de', 'Deutschland'],
  ['DEU', 'es', 'Alemania'],
  ['DEU', 'fr', 'Allemagne'],
  ['DEU', 'it', 'Germania'],
  ['USA', 'en', 'United States'],
  ['GBR', 'en', 'United Kingdom'],
  ['IRN', 'es', 'Irán'],
  ['XKK', 'en', 'Kosovo'],
] as const)('names %s in %s as %s', (countryCode, language, expectedName) => {
  expect(getCountryName(countryCode, language)).toBe(expectedName);
});

it("maps Kosovo's user-assigned code in both directions", () => {
  expect([toCountryCode('XK'), toAlpha2('XKK')]).toEqual(['XKK', 'XK']);
});

it.each(['419', '', 'ZZ', 'constructor'])('has no country for device region "%s"', (region) => {
  expect(toCountryCode(region)).toBeUndefined();
});

it('builds the flag from the alpha-2 code', () => {
  expect(getFlagEmoji('DEU')).toBe('🇩🇪');
});
