import backup from './backup.json';
import birthdays from './birthdays.json';
import calendars from './calendars.json';
import common from './common.json';
import holidays from './holidays.json';
import markers from './markers.json';
import more from './more.json';
import notes from './notes.json';
import planning from './planning.json';
import print from './print.json';
import quickLook from './quick-look.json';
import search from './search.json';
import settings from './settings.json';
import startup from './startup.json';
import week from './week.json';
import year from './year.json';

export const es = {
  backup,
  birthdays,
  calendars,
  common,
  holidays,
  markers,
  more,
  notes,
  planning,
  print,
  quickLook,
  search,
  settings,
  startup,
  week,
  year,
};
