import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-theme';
import type { ThemePreference } from '@/types/settings';
import type { Theme } from '@/types/theme';

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

interface ThemeProviderProps {
  readonly preference: ThemePreference;
  readonly children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}
