import { createContext } from 'react';

import type { IsoDate } from '@/types/dates';

import { useRequiredContext } from './use-required-context';

export const TodayContext = createContext<IsoDate | null>(null);

export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
