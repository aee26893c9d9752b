import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { FONTS } from '@/constants/theme';
import type { Theme } from '@/types/theme';
import type { GridGeometry } from '@/types/year';
import type { LabelColumn, LabelTone } from '@/utils/year/grid-labels';

interface GridLabelsProps {
  readonly columns: readonly LabelColumn[];
  readonly geometry: GridGeometry;
  readonly colors: Theme['colors'];
}

export function GridLabels({ columns, geometry, colors }: GridLabelsProps): ReactElement[] {
  const { columnWidth, lineHeight } = geometry;
  const toneStyles: Record<Exclude<LabelTone, 'plain'>, TextStyle> = {
    today: { color: colors.text, fontFamily: FONTS.bold },
    holiday: { color: colors.danger, fontFamily: FONTS.bold },
    holidayOnHeat: { color: colors.holidayOnHeat, fontFamily: FONTS.bold },
    onFill: { color: colors.onMarker, fontFamily: FONTS.semibold },
    holidayOnFill: { color: colors.holidayOnMarker, fontFamily: FONTS.bold },
  };

  return columns.map(({ key, centerX, fontSize, spans }) => (
    <Text
      key={key}
      allowFontScaling={false}
      style={[
        styles.column,
        {
          left: centerX - columnWidth / 2,
          width: columnWidth,
          fontSize,
          lineHeight,
          color: colors.gridText,
        },
      ]}
    >
      {spans.map(({ tone, text }, index) =>
        tone === 'plain' ? (
          text
        ) : (
          <Text key={index} style={toneStyles[tone]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  ));
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    fontFamily: FONTS.regular,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
});
