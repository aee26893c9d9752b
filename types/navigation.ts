import type { NavigatorScreenParams } from '@react-navigation/native';

import type { DeviceEvent } from './calendars';
import type { DateRange, IsoDate } from './dates';

export type MarkersStackParams = {
  MarkerList: undefined;
  MarkerDetail: { markerTypeId: string };
  MarkerOrder: undefined;
  LongBreaks: { markerTypeId: string };
};

export type MoreStackParams = {
  MoreMenu: undefined;
  Holidays: undefined;
  Birthdays: undefined;
  Settings: undefined;
  Backup: undefined;
  About: undefined;
};

export type TabParams = {
  Year: undefined;
  Week: undefined;
  Markers: NavigatorScreenParams<MarkersStackParams> | undefined;
  More: NavigatorScreenParams<MoreStackParams> | undefined;
};

export type RootStackParams = {
  PermissionGate: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DayNote: { date: IsoDate };
  /** Edits `markerTypeId`, or creates a marker and applies it to `rangeToMark`. */
  MarkerForm: { markerTypeId?: string; rangeToMark?: DateRange };
  RepeatForm: { range: DateRange };
  EventForm: { date: IsoDate; hour?: number };
  EventDetails: { event: DeviceEvent };
  /** Changes the region of `holidayCountryId`, or adds a country. */
  CountryPicker: { holidayCountryId?: string };
  CustomHolidayForm: { customHolidayId?: string };
  BirthdayForm: { birthdayId?: string };
  ContactImport: undefined;
  Search: undefined;
  Print: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams, MarkersStackParams, MoreStackParams {}
  }
}
