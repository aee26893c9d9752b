import { createContext } from 'react';

import type { DeviceLocale, Language } from '@/types/settings';
import type { DateFormatter } from '@/utils/dates/date-formatter';

import { useRequiredContext } from './use-required-context';

interface Locale {
  readonly language: Language;
  readonly deviceLocale: DeviceLocale;
  readonly dateFormatter: DateFormatter;
  readonly formatNumber: (value: number) => string;
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}

export function useDateFormatter(): DateFormatter {
  return useLocale().dateFormatter;
}
