import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventDetails } from '@/components/calendars/EventDetails';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { RootStackParams } from '@/types/navigation';

export function EventDetailsScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'EventDetails'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader kind="modal" title={t('calendars.details.heading')} />
      <ScrollContent>
        <EventDetails event={route.params.event} />
      </ScrollContent>
    </Screen>
  );
}
