import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useInventoryQuery } from '../../../data/queries/myShop';
import { listPageItems } from '../../../data/queries/pagination';
import { useInvalidateResources } from '../../../data/queries/queryClient';
import {
  countByState,
  INVENTORY_STATE_LABELS,
  type InventoryState,
} from '../../../domain/inventory';
import { getNewListingDraftKey, type ListingDraft } from '../../../domain/listingForm';
import { useDraftValue } from '../../../store/drafts';
import type { Schemas } from '../../../types/api';
import { Button } from '../../components/Button';
import { Chip, ChipGroup, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { ScreenFooter } from '../../components/Screen';
import { RowGroupSkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { spacing, useTheme } from '../../theme';
import { InventoryRow, LocalDraftRow } from './InventoryRow';
import { useInventoryMenu } from './useInventoryMenu';

const EMPTY_STATES = {
  active: {
    icon: 'store',
    title: 'Nothing on sale yet',
    message: 'Listing is free and takes under a minute.',
  },
  paused: {
    icon: 'pause',
    title: 'Nothing is paused',
    message: 'A paused listing is hidden from buyers until it’s resumed.',
  },
  sold_out: {
    icon: 'package-check',
    title: 'Nothing has sold out',
    message: 'Listings move here when the last one sells, ready to restock.',
  },
  draft: {
    icon: 'file-pen-line',
    title: 'No drafts',
    message: 'A listing you start is kept here until it’s published.',
  },
  removed: { icon: 'shield-check', title: 'Nothing was taken down' },
} as const;

interface Props extends PropsWithChildren {
  shopId: string | null;
  listingCounts: Schemas['ListingCounts'];
  isOwner: boolean;
  /** `children` hold an action that is more urgent than a new listing. */
  hasUrgentAction?: boolean;
}

/** A shop's listings by state, under `children`, for its owner or managing staff. */
export function InventoryList({
  shopId,
  listingCounts,
  isOwner,
  hasUrgentAction,
  children,
}: Props) {
  const navigation = useNavigation();
  const invalidateResources = useInvalidateResources();
  const runIfVerified = useVerificationGate();
  const [state, setState] = useState<InventoryState>('active');
  const query = useInventoryQuery(shopId, state, isOwner);
  const items = listPageItems(query.data);
  const menu = useInventoryMenu(items, isOwner);
  const managedShopId = isOwner ? undefined : shopId!;
  const localDraft = useDraftValue<ListingDraft>(getNewListingDraftKey(managedShopId));
  const shownDraft = state === 'draft' ? localDraft : undefined;
  const counts = countByState(listingCounts, localDraft !== undefined);
  const { isLargeText } = useTheme();
  const states = (Object.keys(INVENTORY_STATE_LABELS) as InventoryState[]).filter(
    option => option !== 'removed' || counts.removed > 0,
  );

  function openListingForm() {
    runIfVerified(() => navigation.navigate('ListingForm', { shopId: managedShopId }));
  }

  function refetchShop() {
    invalidateResources('shops', 'listings', 'orders');
    return query.refetch({ cancelRefetch: false });
  }

  const chips = states.map(option => (
    <Chip
      key={option}
      label={`${INVENTORY_STATE_LABELS[option]} ${counts[option].toLocaleString()}`}
      isSelected={option === state}
      onPress={() => setState(option)}
    />
  ));
  const header = (
    <Column gap="md" style={styles.header}>
      {children}
      {isLargeText ? (
        <ChipGroup>{chips}</ChipGroup>
      ) : (
        <ChipScroller selectedIndex={states.indexOf(state)}>{chips}</ChipScroller>
      )}
      {shownDraft && <LocalDraftRow draft={shownDraft} onPress={openListingForm} />}
    </Column>
  );
  return (
    <>
      <PagedList
        query={query}
        ListHeaderComponent={header}
        ItemSeparatorComponent={undefined}
        sectionSubject="the listings"
        skeleton={<RowGroupSkeleton rowCount={3} />}
        emptyState={shownDraft ? <></> : <EmptyState {...EMPTY_STATES[state]} iconSize={64} />}
        refreshControl={useRefreshControl(refetchShop)}
        renderItem={({ item, index }) => (
          <InventoryRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onOpenMenu={menu.openMenu}
          />
        )}
      />
      <ScreenFooter>
        <Button
          label={localDraft ? 'Continue your draft' : 'List an item'}
          variant={hasUrgentAction ? 'secondary' : 'primary'}
          icon={localDraft ? 'pencil' : 'plus'}
          onPress={openListingForm}
        />
      </ScreenFooter>
      {menu.sheets}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
