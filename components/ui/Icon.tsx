import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/types/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'accent' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
