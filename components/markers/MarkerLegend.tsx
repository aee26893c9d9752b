import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useMarkerSummaries } from '@/hooks/markers/use-marker-summaries';
import { useMarkerTypes } from '@/hooks/markers/use-marker-types';
import { useLocale } from '@/hooks/use-locale';
import { highlightMarker, useViewStore } from '@/stores/view-store';
import type { MarkerSummary, MarkerType } from '@/types/markers';

import { ChipRow } from './ChipRow';
import { MarkerSwatch } from './MarkerSwatch';
import { NewMarkerChip } from './NewMarkerChip';

/** The selection bar's 44 pt row of chips while nothing is selected. */
export function MarkerLegend({ year }: { readonly year: number }): ReactElement {
  const markers = useMarkerTypes();
  const summaries = useMarkerSummaries(year);
  return (
    <ChipRow>
      {markers?.map((marker) => (
        <LegendChip key={marker.id} marker={marker} summary={summaries?.get(marker.id)} />
      ))}
      {markers?.length === 0 && <NewMarkerChip />}
    </ChipRow>
  );
}

interface LegendChipProps {
  readonly marker: MarkerType;
  readonly summary: MarkerSummary | undefined;
}

function LegendChip({ marker, summary }: LegendChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const isHighlighted = useViewStore((state) => state.highlightedMarkerId === marker.id);

  function describeCount({ statistics, yearlyUsage }: MarkerSummary): [string, string] {
    if (!yearlyUsage) {
      const count = statistics.dayCount;
      return [formatNumber(count), t('common.dayCount', { count })];
    }
    const used = yearlyUsage.taken + yearlyUsage.planned;
    return [
      `${formatNumber(used)}/${formatNumber(yearlyUsage.allowed)}`,
      t('planning.yearly.used', { used, count: yearlyUsage.allowed }),
    ];
  }

  const [countText, spokenCountText] = summary ? describeCount(summary) : [];
  const isOverLimit = (summary?.yearlyUsage?.remaining ?? 0) < 0;
  return (
    <Chip
      label={marker.name}
      accessibilityLabel={spokenCountText && `${marker.name}, ${spokenCountText}`}
      leading={<MarkerSwatch marker={marker} />}
      trailing={
        <AppText
          color={isOverLimit ? 'danger' : 'secondaryText'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.count}
        >
          {countText}
        </AppText>
      }
      isChecked={isHighlighted}
      onPress={() => highlightMarker(isHighlighted ? null : marker.id)}
    />
  );
}

const styles = StyleSheet.create({
  count: { fontSize: 14 },
});
