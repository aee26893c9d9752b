import { MARKER_STYLES } from '@/constants/markers';
import { MARKER_COLORS } from '@/constants/theme';
import { addDays } from '@/utils/dates/iso-date';

import { createDemoRecords } from './demo-records';
import { createSampleId, type SampleRecords } from './records';

const MARKER_COUNT = 30;
const MARK_COUNT = 20_000;
const NOTE_COUNT = 3650;
const BIRTHDAY_COUNT = 500;
const DAYS_PER_RUN = 4;

const TOPICS = ['Vacation', 'Travel', 'Early shift', 'Late shift', 'Training', 'Kids with me'];
const NAMES = ['Ana', 'Björn', 'Chloé', 'Dev', 'Émile', 'Fatima', 'Goran', 'Hana', 'Iñigo', 'Jun'];
const SENTENCES = [
  'Call the plumber about the boiler.',
  'Café with the team at ten.',
  'Renew the passport and book new photos.',
  'Pick up the parcel before six.',
  'Water the neighbours’ plants.',
];
const REMINDERS = ['none', '0d', '1d', '7d'] as const;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/**
 * Ten years of records that end two years after `year`. `scale` multiplies the marks, notes and
 * birthdays, and extends the marks and notes further into the past.
 */
export function createLargeRecords(year: number, scale = 1): SampleRecords {
  const lastDate = `${year + 2}-12-31`;
  const timestamp = `${year}-01-01T09:00:00.000Z`;
  const marksPerDay = MARK_COUNT / NOTE_COUNT;

  return {
    ...createDemoRecords(year),
    markerTypes: createList(MARKER_COUNT, (index) => ({
      id: createSampleId(1, index),
      name:
        index === 1
          ? 'A marker with a very long name'
          : `${getCyclicItem(TOPICS, index)} ${index + 1}`,
      color: getCyclicItem(MARKER_COLORS, index * 3).fill,
      style: getCyclicItem(MARKER_STYLES, index),
      limit: index === 0 ? { kind: 'yearly', dayCount: 90, counting: 'workingDays' } : null,
      sortOrder: index,
      createdAt: timestamp,
    })),
    dayMarks: createList(MARK_COUNT * scale, (index) => {
      const dayIndex = Math.floor(index / marksPerDay);
      const indexInDay = index - Math.ceil(dayIndex * marksPerDay);
      const runIndex = Math.floor(dayIndex / DAYS_PER_RUN);
      return {
        id: createSampleId(2, index),
        markerTypeId: createSampleId(1, (runIndex * 11 + indexInDay * 4) % MARKER_COUNT),
        date: addDays(lastDate, -dayIndex),
        isHalfDay: index % 53 === 0,
      };
    }),
    dayNotes: createList(NOTE_COUNT * scale, (index) => ({
      date: addDays(lastDate, -index),
      text: createList(1 + (index % 7), (offset) => getCyclicItem(SENTENCES, index + offset)).join(
        ' ',
      ),
      updatedAt: timestamp,
    })),
    birthdays: createList(BIRTHDAY_COUNT * scale, (index) => ({
      id: createSampleId(5, index),
      name: `${getCyclicItem(NAMES, index)} ${index + 1}`,
      month: 1 + (index % 12),
      day: 1 + (Math.floor(index / 12) % 28),
      birthYear: index % 4 === 0 ? null : 1940 + (index % 80),
      reminder: getCyclicItem(REMINDERS, Math.floor(index / 3)),
      notificationId: null,
    })),
  };
}
