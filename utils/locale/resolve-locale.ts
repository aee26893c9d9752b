import { LANGUAGES } from '@/constants/languages';
import type { DeviceLocale, Language, Preferences } from '@/types/settings';

function isSupportedLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function resolveLanguage(
  preference: Preferences['language'],
  { languageCodes }: DeviceLocale,
): Language {
  return preference === 'system' ? (languageCodes.find(isSupportedLanguage) ?? 'en') : preference;
}

/** Words follow the app's language; date order and separators follow the device's region. */
export function resolveLocaleTag(language: Language, { regionCode }: DeviceLocale): string {
  return regionCode ? `${language}-${regionCode}` : language;
}
