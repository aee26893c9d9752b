import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { BirthdayReminder } from '@/types/birthdays';
import type { PublicHoliday } from '@/types/holidays';
import type { MarkerLimit, MarkerStyle } from '@/types/markers';

export const markerTypes = sqliteTable('marker_types', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  color: text('color').notNull(),
  style: text('style').$type<MarkerStyle>().notNull(),
  sortOrder: integer('sort_order').notNull(),
  limit: text('day_limit', { mode: 'json' }).$type<MarkerLimit>(),
  createdAt: text('created_at').notNull(),
});

export const dayMarks = sqliteTable(
  'day_marks',
  {
    id: text('id').primaryKey(),
    markerTypeId: text('marker_type_id')
      .notNull()
      .references(() => markerTypes.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    isHalfDay: integer('is_half_day', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('day_marks_marker_type_id_date').on(table.markerTypeId, table.date),
    index('day_marks_date').on(table.date),
  ],
);

export const carryOvers = sqliteTable(
  'carry_overs',
  {
    markerTypeId: text('marker_type_id')
      .notNull()
      .references(() => markerTypes.id, { onDelete: 'cascade' }),
    year: integer('year').notNull(),
    dayCount: real('day_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.markerTypeId, table.year] })],
);

export const dayNotes = sqliteTable('day_notes', {
  date: text('date').primaryKey(),
  text: text('text').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const holidayCountries = sqliteTable('holiday_countries', {
  id: text('id').primaryKey(),
  countryCode: text('country_code').notNull(),
  region: text('region'),
  regionName: text('region_name'),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
});

export const holidayCache = sqliteTable(
  'holiday_cache',
  {
    holidayCountryId: text('holiday_country_id')
      .notNull()
      .references(() => holidayCountries.id, { onDelete: 'cascade' }),
    year: integer('year').notNull(),
    language: text('language').notNull(),
    holidays: text('holidays', { mode: 'json' }).$type<readonly PublicHoliday[]>().notNull(),
    fetchedAt: text('fetched_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.holidayCountryId, table.year] })],
);

/** Kept apart from `holidayCache`, so that a refetch does not bring a hidden holiday back. */
export const hiddenHolidays = sqliteTable(
  'hidden_holidays',
  {
    countryCode: text('country_code').notNull(),
    holidayKey: text('holiday_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.countryCode, table.holidayKey] })],
);

export const customHolidays = sqliteTable('custom_holidays', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  date: text('date').notNull(),
  repeatsYearly: integer('repeats_yearly', { mode: 'boolean' }).notNull(),
});

export const birthdays = sqliteTable('birthdays', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  month: integer('month').notNull(),
  day: integer('day').notNull(),
  birthYear: integer('birth_year'),
  reminder: text('reminder').$type<BirthdayReminder>().notNull(),
  notificationId: text('notification_id'),
});

/** One row per changed setting; a setting without a row has its default. */
export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});
