import type { IsoDate } from './dates';

export interface DayNote {
  readonly date: IsoDate;
  readonly text: string;
  readonly updatedAt: string;
}
