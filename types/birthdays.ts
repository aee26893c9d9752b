import type { IsoDate } from './dates';

export type BirthdayReminder = 'none' | '0d' | '1d' | '7d';

export interface Birthday {
  readonly id: string;
  readonly name: string;
  /** 1 to 12. */
  readonly month: number;
  readonly day: number;
  readonly birthYear: number | null;
  readonly reminder: BirthdayReminder;
  readonly notificationId: string | null;
}

export interface BirthdayOccurrence {
  readonly birthday: Birthday;
  readonly date: IsoDate;
  /** Null when the birth year is unknown. */
  readonly age: number | null;
}

/** The fields that the user enters. */
export type BirthdayDetails = Omit<Birthday, 'id' | 'notificationId'>;

export type BirthDate = Pick<Birthday, 'month' | 'day' | 'birthYear'>;
