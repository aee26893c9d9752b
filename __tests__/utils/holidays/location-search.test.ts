import { buildLocationOptions, searchLocations } from '@/utils/holidays/location-search';

const OPTIONS = buildLocationOptions(
  [
    { code: 'UKR', name: 'Ukraine' },
    { code: 'ROU', name: 'Romania' },
    { code: 'AUT', name: 'Österreich', aliases: ['Austria'] },
    { code: 'OMN', name: 'Oman' },
    { code: 'GBR', name: 'United Kingdom', aliases: ['UK'] },
  ],
  'de',
);

it.each([
  ['sorts an accented name with its base letter', '', ['OMN', 'AUT', 'ROU', 'UKR', 'GBR']],
  ['ignores case, accents and outer spaces', ' OSTER ', ['AUT']],
  ['matches an alias', 'austria', ['AUT']],
  ['ranks an exact match before a prefix', 'uk', ['GBR', 'UKR']],
  ['ranks a prefix before a substring', 'r', ['ROU', 'AUT', 'UKR']],
  ['reads pattern characters as text', '.*', []],
])('%s', (_title, query, expectedCodes) => {
  expect(searchLocations(OPTIONS, query).map(({ code }) => code)).toEqual(expectedCodes);
});
