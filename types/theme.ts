import type { LIGHT_COLORS } from '@/constants/theme';

export type ColorToken = keyof typeof LIGHT_COLORS;

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Readonly<Record<ColorToken, string>>;
}
