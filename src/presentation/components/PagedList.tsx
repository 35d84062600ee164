import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { listPageItems, type PagedQuery } from '../../data/queries/pagination';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { sizes, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { QueryPlaceholder } from './QueryPlaceholder';
import { SectionPlaceholder } from './SectionPlaceholder';
import { RowsSkeleton } from './Skeleton';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** Names a list that is one part of a screen, for its `SectionPlaceholder`. */
  sectionSubject?: string;
}

function RowGap() {
  return <View style={styles.rowGap} />;
}

/** An endless list with pull to refresh and its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton = <RowsSkeleton />,
  sectionSubject,
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  const { colors } = useTheme();
  const { scrollEdge, onScroll } = useScrollEdge();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const items = useMemo(() => listPageItems(data), [data]);
  const canFetchNextPage = hasNextPage && !isFetching && !isError;
  const isLastPageEmpty = data?.pages.at(-1)?.items.length === 0;
  const listRef = useRef<FlashListRef<Item>>(null);
  useRefetchOnFocus(query);
  useScrollToTop(listRef);

  // A page can be empty and still have a cursor, when the server stopped at its scan limit.
  useEffect(() => {
    if (isLastPageEmpty && canFetchNextPage) {
      fetchNextPage();
    }
  }, [data, isLastPageEmpty, canFetchNextPage, fetchNextPage]);

  function renderPlaceholder() {
    if (data && !hasNextPage) {
      return emptyState;
    }
    return sectionSubject ? (
      <SectionPlaceholder query={query} subject={sectionSubject}>
        {skeleton}
      </SectionPlaceholder>
    ) : (
      <QueryPlaceholder query={query}>{skeleton}</QueryPlaceholder>
    );
  }

  function renderFooter() {
    if (items.length > 0 && query.isFetchingNextPage) {
      return (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.footer} />
      );
    }
    if (items.length > 0 && hasNextPage && isError) {
      return (
        <Button
          label="Couldn’t load more. Retry"
          variant="text"
          onPress={fetchNextPage}
          style={styles.footer}
        />
      );
    }
    return null;
  }

  return (
    <>
      {scrollEdge}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={RowGap}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        onEndReached={() => hasNextPage && !isError && fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1.5}
        // New items arrive at the top, where the member should see them.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={useRefreshControl(query.refetch)}
        contentContainerStyle={StyleSheet.flatten([
          styles.content,
          { paddingBottom: useBottomClearance() },
          contentContainerStyle,
        ])}
        onScroll={onScroll}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  rowGap: { height: sizes.listGap },
  footer: { marginVertical: spacing.lg },
});
