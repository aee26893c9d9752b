import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EventForm } from '@/components/calendars/EventForm';
import type { RootStackParams } from '@/types/navigation';

export function EventFormScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'EventForm'>): ReactElement {
  return <EventForm {...route.params} />;
}
