import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/config/i18n';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { LocaleContext } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import type { Preferences } from '@/types/settings';
import { createDateFormatter } from '@/utils/dates/date-formatter';
import { resolveLanguage, resolveLocaleTag } from '@/utils/locale/resolve-locale';

interface LocaleProviderProps {
  readonly preference: Preferences['language'];
  readonly children: ReactNode;
}

export function LocaleProvider({ preference, children }: LocaleProviderProps): ReactElement {
  const { getDeviceLocale } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);
  // Android keeps the app running when its locale settings change.
  useForegroundEffect(() => setDeviceLocale(replaceEqualDeep(deviceLocale, getDeviceLocale())));

  const language = resolveLanguage(preference, deviceLocale);
  const localeTag = resolveLocaleTag(language, deviceLocale);
  const i18n = useMemo(() => createI18n(localeTag), [localeTag]);
  const locale = useMemo(() => {
    const numberFormat = new Intl.NumberFormat(localeTag);
    return {
      language,
      deviceLocale,
      dateFormatter: createDateFormatter(localeTag, deviceLocale.uses24HourClock),
      formatNumber: (value: number) => numberFormat.format(value),
    };
  }, [language, localeTag, deviceLocale]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
