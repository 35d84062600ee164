import { useListingQuery } from '../../../data/queries/listings';
import { QueryScreen } from '../../components/QueryScreen';
import type { ScreenProps } from '../../navigation/routes';
import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  return (
    <QueryScreen query={useListingQuery(route.params.listingId)} title="Checkout">
      {listing => <CheckoutForm listing={listing} navigation={navigation} />}
    </QueryScreen>
  );
}
