import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormatMoney } from '../../../data/queries/config';
import { useListings } from '../../../data/queries/listings';
import { listActiveFilters, type SearchFilters } from '../../../domain/search';
import { normalizeLine } from '../../../domain/text';
import { Chip, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { NoListingsYet } from '../../components/listings/NoListingsYet';
import { SearchField } from '../../components/listings/SearchField';
import { ScreenFrame } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { FilterSheet } from './FilterSheet';
import { SearchSuggestions } from './SearchSuggestions';
import { useRecentSearches } from './useRecentSearches';

function NothingFound({ hasFilters, onClear }: { hasFilters: boolean; onClear(): void }) {
  useAnnouncement('Nothing found');
  return (
    <EmptyState
      icon="search-x"
      title="Nothing found"
      message={
        hasFilters
          ? 'Try fewer filters or other words.'
          : 'Check the spelling, or clear this search to see everything.'
      }
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}

export function ListingSearchScreen({ navigation, route }: ScreenProps<'Search'>) {
  const { categories, shouldOpenFilters = false } = route.params ?? {};
  const { typedText, setTypedText, searchText, applyText } = useSearchText();
  const [filters, setFilters] = useState<SearchFilters>({ category: categories });
  const [isSheetOpen, setIsSheetOpen] = useState(shouldOpenFilters);
  const { recordSearch } = useRecentSearches();
  const activeFilters = listActiveFilters(filters, useFormatMoney());
  const hasFilters = activeFilters.length > 0;
  const isIdle = !searchText && !hasFilters;
  const searchQuery = { ...filters, q: searchText || undefined };
  const list = useListings('search', searchQuery);
  const recordCurrentSearch = useCallback(
    () => recordSearch(searchText),
    [recordSearch, searchText],
  );

  function submitText(text: string) {
    applyText(text);
    recordSearch(normalizeLine(text));
    Keyboard.dismiss();
  }

  // Filters go first, since her words may match without them.
  const clearFilters = () => (hasFilters ? setFilters({}) : submitText(''));

  const header = (
    <Column gap="sm" style={styles.header}>
      <Row style={styles.searchRow}>
        <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
        <View style={styles.field}>
          <SearchField
            value={typedText}
            autoFocus={!categories && !shouldOpenFilters}
            onChangeText={setTypedText}
            onSubmitEditing={() => submitText(typedText)}
          />
        </View>
        <IconButton
          icon="sliders-horizontal"
          label="Filters"
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {hasFilters && (
        <ChipScroller>
          {activeFilters.map(({ label, remainingFilters }, index) => (
            <Chip
              key={index}
              role="button"
              isSelected
              label={label}
              accessibilityLabel={`Remove filter: ${label}`}
              trailingIcon="x"
              onPress={() => setFilters(remainingFilters)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );

  return (
    <ScreenFrame header={header}>
      <ListingGrid
        // A new search starts at the top.
        key={JSON.stringify(searchQuery)}
        list={list}
        onOpen={recordCurrentSearch}
        header={
          isIdle ? (
            <SearchSuggestions
              onSelectText={submitText}
              onSelectCategory={category => setFilters({ category: [category] })}
            />
          ) : undefined
        }
        emptyState={
          isIdle ? (
            <NoListingsYet />
          ) : (
            <NothingFound hasFilters={hasFilters} onClear={clearFilters} />
          )
        }
      />
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filters={filters}
        onApply={nextFilters => {
          setFilters(nextFilters);
          setIsSheetOpen(false);
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  searchRow: { gap: spacing.xs, marginHorizontal: -spacing.sm },
  field: { flex: 1 },
});
