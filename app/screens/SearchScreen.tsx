import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SearchResults } from '@/components/search/SearchResults';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useSearchIndex } from '@/hooks/search/use-search-index';
import { useVisibleYear } from '@/hooks/use-visible-dates';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const year = useVisibleYear();
  const index = useSearchIndex(year);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen>
      <ScreenHeader kind="modal" title={t('search.title')} />
      <SearchField autoFocus label={t('search.field')} value={query} onChange={setQuery} />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
        {index ? (
          <SearchResults index={index} query={deferredQuery} year={year} />
        ) : (
          <LoadingState />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
