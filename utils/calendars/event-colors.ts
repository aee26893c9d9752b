import type { Theme } from '@/types/theme';

export interface EventColors {
  readonly fill: string;
  readonly edge: string;
}

/** Both colors are `#RRGGBB`; `weight` is the share of `foreground`, from 0 to 1. */
function mixColors(foreground: string, background: string, weight: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    const value = readChannel(foreground) * weight + readChannel(background) * (1 - weight);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** `fill` stays close to the background, so the theme's text is legible for any `calendarColor`. */
export function getEventColors(calendarColor: string, { colors, isDark }: Theme): EventColors {
  const edge = isDark ? mixColors(calendarColor, colors.text, 0.7) : calendarColor;
  return { edge, fill: mixColors(edge, colors.background, isDark ? 0.3 : 0.18) };
}
