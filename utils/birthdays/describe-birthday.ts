import type { TFunction } from 'i18next';

import type { BirthdayOccurrence } from '@/types/birthdays';

/** "Mara turns 35", or "Mara's birthday" when the age is unknown. */
export function describeBirthday({ birthday, age }: BirthdayOccurrence, t: TFunction): string {
  const { name } = birthday;
  if (age === null) return t('birthdays.occurrence.unknownAge', { name });
  if (age === 0) return t('birthdays.occurrence.birth', { name });
  return t('birthdays.occurrence.turns', { name, count: age });
}
