import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSettings } from '@/components/calendars/CalendarSettings';
import { GeneralSettings } from '@/components/settings/GeneralSettings';
import { YearViewSettings } from '@/components/settings/YearViewSettings';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader kind="pushed" title={t('more.Settings.title')} />
      <ScrollContent>
        <CalendarSettings />
        <YearViewSettings />
        <GeneralSettings />
      </ScrollContent>
    </Screen>
  );
}
