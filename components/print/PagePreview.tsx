import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-svg';

import { LoadingState } from '@/components/ui/LoadingState';
import { GridPaths } from '@/components/year/GridPaths';
import { FONTS, LIGHT_COLORS, RADII } from '@/constants/theme';
import type { PaperSize, PlannerPage } from '@/types/print';
import { simplifyForPreview } from '@/utils/print/preview-drawing';

interface PagePreviewProps {
  readonly page: PlannerPage | undefined;
  readonly paperSize: PaperSize;
}

export function PagePreview({ page, paperSize }: PagePreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('print.preview')}
      style={[styles.paper, { aspectRatio: paperSize.width / paperSize.height }]}
    >
      {page ? <PageDrawing page={page} /> : <LoadingState />}
    </View>
  );
}

function PageDrawing({ page }: { readonly page: PlannerPage }): ReactElement {
  const { layers, texts } = useMemo(() => simplifyForPreview(page), [page]);
  return (
    <GridPaths layers={layers} viewBox={page.viewBox}>
      {texts.map(({ text, x, y, fontSize, color, anchor }) => (
        <Text
          key={text}
          x={x}
          y={y}
          fill={color}
          fontFamily={FONTS.bold}
          fontSize={fontSize}
          textAnchor={anchor}
        >
          {text}
        </Text>
      ))}
    </GridPaths>
  );
}

const styles = StyleSheet.create({
  // Paper is white in both themes.
  paper: {
    width: '100%',
    borderRadius: RADII.marker,
    backgroundColor: LIGHT_COLORS.background,
    boxShadow: `0 2px 10px ${LIGHT_COLORS.shadow}`,
  },
});
