import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CardItem } from '@/components/ui/CardItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { screenStyles } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/Section';
import type { LocationOptionsQuery } from '@/hooks/holidays/use-location-options';
import { searchLocations, type LocationOption } from '@/utils/holidays/location-search';

import { LocationListError } from './LocationListError';

/** A shorter list fits on the screen and has no search field. */
const MIN_SEARCHABLE_COUNT = 8;

interface LocationListProps {
  readonly optionsQuery: LocationOptionsQuery;
  readonly title: string;
  readonly searchLabel: string;
  /** Shown above the list, except during a search. */
  readonly defaultChoice: ReactNode;
  readonly addedCodes: ReadonlySet<string | null>;
  readonly renderLeading?: (option: LocationOption) => ReactNode;
  readonly onChoose: (option: LocationOption) => void;
}

/** The searchable body of both steps of the country picker. */
export function LocationList({
  optionsQuery,
  title,
  searchLabel,
  defaultChoice,
  addedCodes,
  renderLeading,
  onChoose,
}: LocationListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { data: options, isError, refetch } = optionsQuery;
  if (!options) {
    return isError ? <LocationListError onRetry={() => void refetch()} /> : <LoadingState />;
  }

  const query = searchText.trim();
  const matches = searchLocations(options, query);
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      )}
      <FlatList
        // A new query starts at the top of its results.
        key={query}
        data={matches}
        keyExtractor={({ code }) => code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          query === '' ? (
            <View style={screenStyles.sections}>
              {defaultChoice}
              {options.length > 0 && <SectionTitle title={title} />}
            </View>
          ) : null
        }
        ListEmptyComponent={
          query === '' ? null : (
            <EmptyState
              illustration="magnify"
              title={t('holidays.picker.noMatchesTitle')}
              message={t('holidays.picker.noMatchesMessage', { query })}
            />
          )
        }
        renderItem={({ item, index }) => (
          <CardItem index={index} itemCount={matches.length}>
            <ListRow
              title={item.name}
              leading={renderLeading?.(item)}
              value={addedCodes.has(item.code) ? t('holidays.picker.added') : undefined}
              onPress={() => {
                Keyboard.dismiss();
                onChoose(item);
              }}
            />
          </CardItem>
        )}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
