import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONTS, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/types/theme';

interface AppTextProps extends TextProps {
  readonly variant?: keyof typeof TEXT_STYLES;
  readonly color?: ColorToken;
  readonly weight?: keyof typeof FONTS;
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
    />
  );
}
