import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CustomHolidayForm } from '@/components/holidays/CustomHolidayForm';
import { useCustomHoliday } from '@/hooks/holidays/use-custom-holidays';
import type { RootStackParams } from '@/types/navigation';

export function CustomHolidayFormScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'CustomHolidayForm'>): ReactElement | null {
  const holiday = useCustomHoliday(route.params.customHolidayId);
  return holiday === undefined ? null : <CustomHolidayForm initialHoliday={holiday} />;
}
