import type { LANGUAGES } from '@/constants/languages';

import type { Weekday } from './dates';

export type Language = (typeof LANGUAGES)[number];
export type ThemePreference = 'system' | 'light' | 'dark';
export type Density = 'compact' | 'comfortable';

/** Settings that hold on any device, and so belong in a backup. */
export interface Preferences {
  /** Null follows the device. */
  readonly weekStart: Weekday | null;
  readonly weekendDays: readonly Weekday[];
  readonly heatmap: boolean;
  readonly heatColor: string;
  readonly weekendShade: boolean;
  readonly density: Density;
  readonly weekNumbers: boolean;
  readonly theme: ThemePreference;
  readonly language: Language | 'system';
  readonly excludeHolidays: boolean;
}

export interface Settings extends Preferences {
  /** The switched-off ids are stored, so that a newly synced calendar appears by itself. */
  readonly disabledCalendarIds: readonly string[];
  readonly defaultCalendarId: string | null;
  readonly hasPassedPermissionGate: boolean;
  readonly lastBackupAt: string | null;
}

export interface DeviceLocale {
  /** In order of preference. */
  readonly languageCodes: readonly string[];
  /** ISO 3166-1 alpha-2, or a numeric area code such as `419`. */
  readonly regionCode: string | null;
  readonly weekStart: Weekday;
  /** Null follows the locale's convention. */
  readonly uses24HourClock: boolean | null;
}
