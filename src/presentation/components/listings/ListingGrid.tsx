import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardList, ListingCard } from '../../../data/queries/cardLists';
import { useOpenListing } from '../../hooks/useOpenListing';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { PagedList } from '../PagedList';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../Skeleton';
import { Column, Row } from '../Stack';
import { ListingTile } from './ListingTile';

const CELL_PADDING = 5;

interface Props {
  list: CardList;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Called as a listing opens. Keep it stable, or every card re-renders. */
  onOpen?(): void;
}

function useColumnCount(): number {
  return useTheme().isLargeText ? 1 : 2;
}

export function TileSkeleton() {
  return (
    <Column gap="sm">
      <SkeletonBlock radius={radii.photo} style={styles.photoSkeleton} />
      <Column>
        <SkeletonLine variant="heading" width="40%" />
        <SkeletonLine variant="small" width="80%" />
        <SkeletonLine variant="small" width="55%" />
      </Column>
    </Column>
  );
}

/** `hasParentGutter` is for a parent that already has the screen's gutter. */
export function GridSkeleton({ hasParentGutter }: { hasParentGutter?: boolean }) {
  const columnCount = useColumnCount();
  return (
    <Skeleton>
      <Row isWrapping style={hasParentGutter && styles.outdentedGrid}>
        {Array.from({ length: columnCount * 3 }, (_, index) => (
          <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <TileSkeleton />
          </View>
        ))}
      </Row>
    </Skeleton>
  );
}

/** An endless grid of listings: two columns, or one at a large text size. */
export function ListingGrid({ list, emptyState, header, onOpen }: Props) {
  const columnCount = useColumnCount();
  const openListing = useOpenListing(onOpen);
  const renderItem: ListRenderItem<ListingCard> = useCallback(
    ({ item }) => (
      <View style={styles.cell}>
        <ListingTile card={item} onOpen={openListing} />
      </View>
    ),
    [openListing],
  );
  return (
    <PagedList
      query={list.query}
      numColumns={columnCount}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      emptyState={emptyState}
      skeleton={<GridSkeleton />}
      refreshControl={useRefreshControl(list.refresh)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter - CELL_PADDING },
  outdentedGrid: { marginHorizontal: -CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
  photoSkeleton: { aspectRatio: sizes.cardPhotoAspectRatio },
});
