import { useListings, usePublicShopQuery } from '../../../data/queries/listings';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListingGrid, TileSkeleton, useColumnCount } from '../../components/listings/ListingGrid';
import { QueryScreen } from '../../components/QueryScreen';
import { ScreenFrame } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import { ShopSummary } from './ShopSummary';

function ShopSkeleton() {
  const columnCount = useColumnCount();
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock width={72} height={72} radius={radii.pill} />
        <SkeletonBlock width="50%" height={20} />
      </Row>
      <SkeletonBlock height={62} radius={radii.card} />
      <Row gap="md">
        {Array.from({ length: columnCount }, (_, index) => (
          <Column key={index} flex={1}>
            <TileSkeleton />
          </Column>
        ))}
      </Row>
    </Skeleton>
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
