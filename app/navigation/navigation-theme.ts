import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from '@/types/theme';

export function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}
