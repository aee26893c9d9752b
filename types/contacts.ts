import type { BirthDate } from './birthdays';

/** A contact as the device stores it, not yet validated. */
export interface ContactBirthday {
  readonly name: string | null;
  /** Null when the device could not read the contact's dates. */
  readonly date: BirthDate | null;
}

export interface ImportCandidate extends BirthDate {
  /** Equal for two entries of the same person. */
  readonly key: string;
  readonly name: string;
  readonly isAlreadyAdded: boolean;
}
