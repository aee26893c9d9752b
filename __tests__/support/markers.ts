import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { SUPPORTED_DATES } from '@/constants/dates';
import type { Database } from '@/lib/database/database';
import { listMarks } from '@/lib/database/mark-repository';
import { selectRange } from '@/stores/selection-store';

import { openTab, pressButton } from './render-app';

export const BAVARIA = {
  id: 'bavaria',
  countryCode: 'DEU',
  region: 'BY',
  regionName: 'Bavaria',
  enabled: true,
};

export function listAllMarks(database: Database) {
  return listMarks(database, SUPPORTED_DATES);
}

export async function selectDays(start: string, end = start) {
  await act(async () => selectRange({ start, end }));
}

export async function pressControl(role: 'checkbox' | 'radio' | 'switch', name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function openMarkerDetail(name: string) {
  await openTab('Markers');
  await pressButton(name);
  await screen.findByText('Marked days');
}
