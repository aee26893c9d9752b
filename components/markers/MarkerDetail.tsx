import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LimitSection } from '@/components/planning/LimitSection';
import { Card } from '@/components/ui/Card';
import { CardItem } from '@/components/ui/CardItem';
import { ListRow } from '@/components/ui/ListRow';
import { screenStyles } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useMarkerSummaries } from '@/hooks/markers/use-marker-summaries';
import { useWorkCalendar } from '@/hooks/planning/use-work-calendar';
import type { MarkerType } from '@/types/markers';
import { getYearRange } from '@/utils/dates/date-range';
import { listMarkedRanges } from '@/utils/markers/statistics';

import { MarkedRangeRow } from './MarkedRangeRow';
import { StatisticsControls } from './StatisticsControls';
import { StatisticsPanel } from './StatisticsPanel';

interface MarkerDetailProps {
  readonly marker: MarkerType;
  readonly year: number;
}

export function MarkerDetail({ marker, year }: MarkerDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useMarkerSummaries(year)?.get(marker.id);
  const calendar = useWorkCalendar(getYearRange(year));
  const markedRanges = listMarkedRanges(summary?.marks ?? []);

  return (
    <FlatList
      data={markedRanges}
      keyExtractor={({ range }) => range.start}
      renderItem={({ item, index }) => (
        <CardItem index={index} itemCount={markedRanges.length}>
          {calendar && <MarkedRangeRow {...item} marker={marker} calendar={calendar} />}
        </CardItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <StatisticsControls />
          {summary && (
            <>
              <Card style={styles.statistics}>
                <StatisticsPanel marker={marker} summary={summary} year={year} />
              </Card>
              <LimitSection marker={marker} year={year} />
              <SectionTitle title={t('markers.detail.ranges')} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        summary && (
          <Card>
            <ListRow
              hasChevron
              title={t('markers.detail.noRanges', { year })}
              subtitle={t('markers.detail.noRangesHint')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Year' })}
            />
          </Card>
        )
      }
      contentContainerStyle={screenStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  statistics: { paddingTop: SPACING.md },
});
