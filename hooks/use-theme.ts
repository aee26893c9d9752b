import { createContext } from 'react';

import type { Theme } from '@/types/theme';

import { useRequiredContext } from './use-required-context';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
