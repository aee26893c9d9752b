// The package's main entry registers every locale; `index` registers none.
import { alpha2ToAlpha3, alpha3ToAlpha2, getName, registerLocale } from 'i18n-iso-countries/index';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';

import type { Language } from '@/types/settings';

const LOCALES = { de, en, es, fr, it } satisfies Record<Language, unknown>;
Object.values(LOCALES).forEach(registerLocale);

/** The package lists these under a formal name, such as "People's Republic of China". */
const FORMALLY_NAMED_CODES = new Set('CHN CZE GMB IRN MKD PSE RUS TWN TZA USA'.split(' '));

/** Kosovo has no ISO code; the package maps the user-assigned `XK` to `XKK`. */
export function toCountryCode(alpha2: string): string | undefined {
  return /^[A-Z]{2}$/.test(alpha2) ? alpha2ToAlpha3(alpha2) : undefined;
}

export function isCountryCode(countryCode: string): boolean {
  return /^[A-Z]{3}$/.test(countryCode) && alpha3ToAlpha2(countryCode) !== undefined;
}

export function toAlpha2(countryCode: string): string {
  const alpha2 = alpha3ToAlpha2(countryCode);
  if (!alpha2) throw new Error(`countryCode=${countryCode} is not an ISO 3166-1 alpha-3 code`);
  return alpha2;
}

export function listCountryNames(countryCode: string, language: Language): string[] {
  return getName(countryCode, language, { select: 'all' }) ?? [];
}

export function getCountryName(countryCode: string, language: Language): string {
  const [name = countryCode, alias = name] = listCountryNames(countryCode, language);
  return FORMALLY_NAMED_CODES.has(countryCode) && alias.length < name.length ? alias : name;
}

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function getFlagEmoji(countryCode: string): string {
  return toAlpha2(countryCode).replace(/[A-Z]/g, (letter) =>
    String.fromCodePoint(REGIONAL_INDICATOR_OFFSET + letter.charCodeAt(0)),
  );
}
