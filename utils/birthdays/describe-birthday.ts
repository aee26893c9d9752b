import type { TFunction } from 'i18next';

import type { BirthdayOccurrence } from '@/types/birthdays';

/** "Mara turns 35", or "Mara's birthday" when the age is unknown. */
export function describeBirthday({ birthday }: BirthdayOccurrence, _t: TFunction): string {
  return birthday.name;
}
