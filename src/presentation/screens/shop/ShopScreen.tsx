import { useListings, usePublicShopQuery } from '../../../data/queries/listings';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { GridSkeleton, ListingGrid } from '../../components/listings/ListingGrid';
import { QueryScreen } from '../../components/QueryScreen';
import { ScreenFrame } from '../../components/Screen';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import type { ScreenProps } from '../../navigation/routes';
import { radii, spacing, useTheme } from '../../theme';
import { ShopSummary } from './ShopSummary';

function ShopSkeleton() {
  return (
    <>
      <Skeleton gap={spacing.lg}>
        <Row gap="lg">
          <SkeletonBlock width={72} height={72} radius={radii.pill} />
          <Column flex={1} gap="xs">
            <SkeletonLine variant="title" width="65%" />
            <SkeletonBlock width={136} height={24} radius={radii.pill} />
          </Column>
        </Row>
        <SkeletonBlock height={useTheme().isLargeText ? 190 : 62} radius={radii.card} />
      </Skeleton>
      <GridSkeleton hasParentGutter />
    </>
  );
}

export function ShopScreen({ navigation, route }: ScreenProps<'Shop'>) {
  const { shopId } = route.params;
  const shopQuery = usePublicShopQuery(shopId);
  const { query, refresh } = useListings('shop', { shopId });
  return (
    <QueryScreen query={shopQuery} title="Shop" background="plain" skeleton={<ShopSkeleton />}>
      {shop => (
        <ScreenFrame header={<Header title="Shop" />}>
          <ListingGrid
            list={{ query, refresh: () => Promise.all([refresh(), shopQuery.refetch()]) }}
            header={<ShopSummary shop={shop} />}
            emptyState={
              <EmptyState
                icon="store"
                title="Nothing for sale right now"
                message="New items from this shop will appear here."
                action={{
                  label: 'Keep browsing',
                  onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
                }}
              />
            }
          />
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}
