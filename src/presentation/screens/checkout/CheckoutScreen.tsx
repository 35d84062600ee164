import { useListingQuery } from '../../../data/queries/listings';
import { RowGroup } from '../../components/Card';
import { AmountsPlaceholder } from '../../components/Placeholders';
import { QueryScreen } from '../../components/QueryScreen';
import { RowGroupPlaceholder, RowPlaceholder, Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { CheckoutForm } from './CheckoutForm';

function CheckoutSkeleton() {
  return (
    <Skeleton>
      <RowGroupPlaceholder detailCount={2} />
      <RowGroup>
        <RowPlaceholder leading="icon" detailCount={2} />
        <RowPlaceholder leading="icon" detailCount={0} />
      </RowGroup>
      <AmountsPlaceholder />
      <RowGroupPlaceholder leading="icon" detailCount={2} />
    </Skeleton>
  );
}

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  return (
    <QueryScreen
      query={useListingQuery(route.params.listingId)}
      title="Checkout"
      skeleton={<CheckoutSkeleton />}
    >
      {listing => <CheckoutForm listing={listing} navigation={navigation} />}
    </QueryScreen>
  );
}
