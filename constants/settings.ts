import type { Preferences, Settings } from '@/types/settings';

import { HEAT_COLORS } from './theme';

export const DEFAULT_PREFERENCES: Preferences = {
  weekStart: null,
  weekendDays: [6, 0],
  heatmap: true,
  heatColor: HEAT_COLORS[0].value,
  weekendShade: true,
  density: 'compact',
  weekNumbers: false,
  theme: 'system',
  language: 'system',
  excludeHolidays: false,
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  disabledCalendarIds: [],
  defaultCalendarId: null,
  hasPassedPermissionGate: false,
  lastBackupAt: null,
};
