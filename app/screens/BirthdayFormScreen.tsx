import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { BirthdayForm } from '@/components/birthdays/BirthdayForm';
import { useBirthdays } from '@/hooks/birthdays/use-birthdays';
import type { RootStackParams } from '@/types/navigation';

export function BirthdayFormScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'BirthdayForm'>): ReactElement {
  // The tabs keep the birthdays loaded. The first result is held, so that a deletion does not
  // turn the closing form into one for a new birthday.
  const birthdays = useBirthdays();
  const [birthday] = useState(() => birthdays?.find(({ id }) => id === route.params.birthdayId));
  return <BirthdayForm birthday={birthday} />;
}
