import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { CardItem } from '@/components/ui/CardItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { screenStyles } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useOpenResult } from '@/hooks/search/use-open-result';
import type { SearchEntry, SearchIndex, SearchKind } from '@/types/search';
import {
  findMatches,
  splitQuery,
  toSections,
  type ResultSection,
} from '@/utils/search/search-results';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  readonly index: SearchIndex;
  readonly query: string;
  readonly year: number;
}

export function SearchResults({ index, query, year }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const openResult = useOpenResult();
  const [expandedKinds, setExpandedKinds] = useState<readonly SearchKind[]>([]);
  const terms = useMemo(() => splitQuery(query), [query]);
  const groups = useMemo(() => findMatches(index, terms), [index, terms]);

  return (
    <SectionList<SearchEntry, ResultSection>
      sections={toSections(groups, expandedKinds)}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.content}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={t(`search.groups.${section.key}`, { total: section.matchCount })} />
      )}
      renderItem={({ item, index: itemIndex, section }) => (
        <CardItem index={itemIndex} itemCount={section.data.length}>
          <SearchResultRow entry={item} terms={terms} onOpen={openResult} />
        </CardItem>
      )}
      renderSectionFooter={({ section }) =>
        section.data.length < section.matchCount ? (
          <TextButton
            label={t('search.showAll', { total: section.matchCount })}
            onPress={() => setExpandedKinds([...expandedKinds, section.key])}
          />
        ) : (
          <View style={styles.spacer} />
        )
      }
      ListEmptyComponent={
        terms.length === 0 ? (
          <EmptyState
            illustration="magnify"
            title={t('search.noQuery.title')}
            message={t('search.noQuery.message', { year })}
          />
        ) : (
          <EmptyState
            illustration="magnify-close"
            title={t('search.noResults.title')}
            message={t('search.noResults.message', { year })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  spacer: { height: SPACING.md },
});
