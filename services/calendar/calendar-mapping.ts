import { MARKER_COLORS } from '@/constants/theme';
import type { DeviceCalendar } from '@/types/calendars';

/** expo-calendar's calendar, with the nulls that its types omit. */
interface NativeCalendar {
  readonly id: string;
  readonly title?: string | null;
  readonly color?: string | null;
  readonly source?: { readonly name?: string | null } | null;
  readonly allowsModifications?: boolean | null;
  /** This and the fields below exist on Android only. */
  readonly isPrimary?: boolean | null;
  readonly isVisible?: boolean | null;
  readonly isSynced?: boolean | null;
}

const FALLBACK_COLOR = MARKER_COLORS[9].stroke;

/** Omits Android's hidden and unsynced calendars, which return no events, even newly created ones. */
export function toDeviceCalendars(
  calendars: readonly NativeCalendar[],
  systemDefaultId: string | null,
): DeviceCalendar[] {
  return calendars
    .filter(({ isVisible, isSynced }) => isVisible !== false && isSynced !== false)
    .map(({ id, title, color, source, allowsModifications, isPrimary }) => ({
      id,
      title: title?.trim() ?? '',
      color: color?.match(/^#[\da-f]{6}/i)?.[0] ?? FALLBACK_COLOR,
      writable: allowsModifications === true,
      source: source?.name?.trim() ?? '',
      isPrimary: isPrimary === true || id === systemDefaultId,
    }));
}
