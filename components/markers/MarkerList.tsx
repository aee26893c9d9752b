import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { screenStyles } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useMarkerSummaries } from '@/hooks/markers/use-marker-summaries';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import type { MarkerType } from '@/types/markers';

import { MarkerCard } from './MarkerCard';
import { StatisticsControls } from './StatisticsControls';

const CARDS_PER_SCREEN = 5;

export function MarkerList({ markers }: { readonly markers: readonly MarkerType[] }): ReactElement {
  const year = useVisibleYear();
  const summaries = useMarkerSummaries(year);
  const cards = markers.flatMap((marker) => {
    const summary = summaries?.get(marker.id);
    return summary ? [{ marker, summary }] : [];
  });
  return (
    <FlatList
      data={cards}
      keyExtractor={({ marker }) => marker.id}
      renderItem={({ item }) => <MarkerCard {...item} year={year} />}
      ListHeaderComponent={StatisticsControls}
      initialNumToRender={CARDS_PER_SCREEN}
      windowSize={5}
      contentContainerStyle={[screenStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
