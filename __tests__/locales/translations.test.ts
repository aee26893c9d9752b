import { readdirSync, readFileSync } from 'node:fs';

import { createI18n } from '@/config/i18n';
import { LANGUAGES } from '@/constants/languages';
import { RESOURCES } from '@/locales';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const NESTED_KEY = /\$t\(([\w.]+)/g;
/** Their count is a positive integer, so the singular can be a word such as "tomorrow". */
const KEYS_WITHOUT_COUNT = [
  'quickLook.daysAgo_one',
  'quickLook.daysAhead_one',
  'year.upcoming_one',
];

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const listMessages = (language: string) => flattenMessages(RESOURCES[language].translation);
const stripPluralSuffix = (key: string) => key.replace(PLURAL_SUFFIX, '');
const sortUnique = (values: string[]) => [...new Set(values)].sort();
const listCaptures = (text: string, pattern: RegExp) =>
  sortUnique([...text.matchAll(pattern)].map((match) => match[1]));

const english = new Map(listMessages('en'));
const englishKeys = sortUnique([...english.keys()].map(stripPluralSuffix));

describe.each(LANGUAGES)('%s', (language) => {
  const messages = listMessages(language);
  const keys = messages.map(([key]) => key);
  // A language can add a key that its own messages nest, to inflect a second number.
  const nestedKeys = messages.flatMap(([, text]) => listCaptures(text, NESTED_KEY));

  it('has the English keys and those that it nests', () => {
    expect(sortUnique(keys.map(stripPluralSuffix))).toEqual(
      sortUnique([...englishKeys, ...nestedKeys]),
    );
  });

  it('has each of its CLDR plural categories for every plural message', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = [...english.keys(), ...keys].filter((key) => PLURAL_SUFFIX.test(key));
    const expectedKeys = pluralKeys.flatMap((key) =>
      pluralCategories.map((category) => `${stripPluralSuffix(key)}_${category}`),
    );

    expect(keys.filter((key) => PLURAL_SUFFIX.test(key)).sort()).toEqual(sortUnique(expectedKeys));
  });

  it('has the English placeholders, with the same formats', () => {
    const mismatches = messages.filter(([key, text]) => {
      const englishText = english.get(key.replace(/_many$/, '_other'));
      // The options of a nested message are JSON, so its own text applies the format.
      const placeholder = text.includes('$t(') ? /{{(\w+)/g : /{{(.+?)}}/g;
      return (
        englishText !== undefined &&
        listCaptures(text, placeholder).join() !== listCaptures(englishText, placeholder).join()
      );
    });

    expect(mismatches).toEqual([]);
  });

  it('keeps the count in the singular, which covers 0 and 1.5 in French', () => {
    const texts = new Map(messages);
    const keysWithoutCount = keys.filter(
      (key) =>
        key.endsWith('_one') &&
        !texts.get(key).includes('{{count') &&
        texts.get(`${stripPluralSuffix(key)}_other`).includes('{{count'),
    );

    expect(keysWithoutCount.sort()).toEqual(KEYS_WITHOUT_COUNT);
  });

  it('has no empty or untrimmed message', () => {
    expect(messages.filter(([, text]) => text === '' || text !== text.trim())).toEqual([]);
  });
});

it('references every English key in the source, literally or by a template prefix', () => {
  const source = ['app', 'components', 'config', 'constants', 'hooks', 'services', 'utils']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((path) => /\.tsx?$/.test(path))
        .map((path) => readFileSync(`${directory}/${path}`, 'utf8')),
    )
    .join('\n');
  const literals = new Set(listCaptures(source, /['"](\w+(?:\.\w+)+)['"]/g));
  const templatePrefixes = listCaptures(source, /`((?:\w+\.)+)\$\{/g);

  const unusedKeys = englishKeys.filter(
    (key) =>
      !literals.has(key) &&
      !literals.has(key.slice(0, key.lastIndexOf('.'))) &&
      !templatePrefixes.some((prefix) => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});

it.each([
  ['en-US', 1.5, '1.5 days'],
  ['de-DE', 0.5, '0,5 Tage'],
  ['de-CH', 1.5, '1.5 Tage'],
  ['es-ES', 1, '1 día'],
  ['es-ES', 1_000_000, '1.000.000 días'],
  ['fr-FR', 0, '0 jour'],
  ['fr-FR', 1.5, '1,5 jour'],
  ['fr-FR', 2, '2 jours'],
  ['it-IT', 0, '0 giorni'],
])('in %s formats a day count of %d as "%s"', (localeTag, count, expectedText) => {
  expect(createI18n(localeTag).t('common.dayCount', { count })).toBe(expectedText);
});

it.each([
  [1, 3, '1\u00a0an · dans 3 jours'],
  [35, 3, '35\u00a0ans · dans 3 jours'],
])('inflects a French age of %d independently of %d days', (age, count, expectedText) => {
  const { t } = createI18n('fr-FR');

  expect(t('birthdays.countdown.withAge.days', { age, count })).toBe(expectedText);
});
