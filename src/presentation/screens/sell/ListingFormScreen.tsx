import { useListingQuery } from '../../../data/queries/listings';
import { useManagedShopQuery } from '../../../data/queries/managedShops';
import type { Schemas } from '../../../types/api';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { EditListing } from './EditListing';
import { ListingFormSkeleton } from './ListingFormSkeleton';
import { NewListing } from './NewListing';

const LOADING_PROPS = {
  leading: 'close',
  background: 'plain',
  skeleton: <ListingFormSkeleton />,
} as const;

function ManagedListingForm({
  shopId,
  listing,
}: {
  shopId: string;
  listing?: Schemas['ListingResponse'];
}) {
  const title = listing ? 'Edit listing' : 'Sell an item';
  return (
    <QueryScreen query={useManagedShopQuery(shopId)} title={title} {...LOADING_PROPS}>
      {shop =>
        listing ? (
          <EditListing listing={listing} managedShop={shop} />
        ) : (
          <NewListing managedShop={shop} />
        )
      }
    </QueryScreen>
  );
}

function ExistingListingForm({ listingId }: { listingId: string }) {
  return (
    <QueryScreen query={useListingQuery(listingId)} title="Edit listing" {...LOADING_PROPS}>
      {listing => {
        if (!listing.canEdit) {
          return (
            <Screen header={<Header title="Edit listing" leading="close" />}>
              <EmptyState
                icon="pencil-off"
                tone="neutral"
                title="This listing can’t be edited"
                message={listing.takedownReason ?? undefined}
              />
            </Screen>
          );
        }
        return listing.isOwner ? (
          <EditListing listing={listing} />
        ) : (
          <ManagedListingForm shopId={listing.shopId} listing={listing} />
        );
      }}
    </QueryScreen>
  );
}

export function ListingFormScreen({ route }: ScreenProps<'ListingForm'>) {
  const { listingId, shopId } = route.params ?? {};
  if (listingId) {
    return <ExistingListingForm listingId={listingId} />;
  }
  return shopId ? <ManagedListingForm shopId={shopId} /> : <NewListing />;
}
