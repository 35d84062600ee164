import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { useAddressesQuery } from '../../../data/queries/addresses';
import { useConfig } from '../../../data/queries/config';
import { formatAddress } from '../../../domain/addresses';
import type { Schemas } from '../../../types/api';
import { AddressSheet } from '../../components/addresses/AddressSheet';
import { Button } from '../../components/Button';
import { BuyerAmounts } from '../../components/BuyerAmounts';
import { Card, RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OfflineHint } from '../../components/Offline';
import { PaymentSheet } from '../../components/payment/PaymentSheet';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { spacing, useTheme } from '../../theme';
import { CheckoutItem } from './CheckoutItem';
import { useCheckout } from './useCheckout';

interface Props extends Pick<ScreenProps<'Checkout'>, 'navigation'> {
  listing: Schemas['ListingResponse'];
}

export function CheckoutForm({ listing, navigation }: Props) {
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();
  const { shippingMinor } = useConfig();
  const addressesQuery = useAddressesQuery();
  const { order, refusal, ...checkout } = useCheckout();
  const [chosenQuantity, setChosenQuantity] = useState(1);
  const [addressId, setAddressId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'address' | 'payment' | null>(null);

  const addresses = addressesQuery.data ?? [];
  const address = addresses.find(({ id }) => id === addressId) ?? addresses.at(0);
  const missingAddressLabel = addressesQuery.data ? 'Add a delivery address' : 'Delivery address';
  const quantity = Math.min(chosenQuantity, Math.max(listing.quantity, 1));
  const totalMinor = listing.priceMinor * quantity + shippingMinor;
  const amounts = order ?? { itemMinor: listing.priceMinor, quantity, shippingMinor, totalMinor };

  // An order cannot be edited, so it continues on its own screen once the sheet is done with it.
  const orderIdToOpen = order?.state !== 'pending_payment' || !openSheet ? order?.id : undefined;
  useEffect(() => {
    if (orderIdToOpen) {
      navigation.replace('OrderDetail', { orderId: orderIdToOpen });
    }
  }, [navigation, orderIdToOpen]);

  function openPaymentSheet() {
    checkout.clearRefusal();
    setOpenSheet(address ? 'payment' : 'address');
  }

  if (listing.state !== 'active' && !order && !checkout.isBusy) {
    return (
      <Screen header={<Header title="Checkout" />} background="grouped">
        <EmptyState
          icon="package-x"
          tone="neutral"
          title={listing.state === 'sold_out' ? 'This item has sold out' : 'No longer available'}
          message={refusal ? 'You haven’t been charged.' : 'It can’t be bought right now.'}
          action={{ label: 'Keep browsing', onPress: navigation.popToTop }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<Header title="Checkout" />}
      background="grouped"
      footer={
        <>
          <OfflineHint />
          <Button
            label={addressesQuery.data?.length === 0 ? 'Add an address' : 'Pay'}
            isBusy={addressesQuery.isLoading}
            isDisabled={!isOnline}
            onPress={openPaymentSheet}
          />
        </>
      }
    >
      <ErrorNotice
        error={refusal}
        title={
          getErrorCode(refusal) === 'price_changed' ? 'Check the new total' : 'Order not placed'
        }
      />
      <CheckoutItem listing={listing} quantity={quantity} onQuantityChange={setChosenQuantity} />
      <RowGroup>
        <ListRow
          icon="map-pin"
          label={address ? `Deliver to ${address.label}` : missingAddressLabel}
          description={address && formatAddress(address)}
          onPress={() => setOpenSheet('address')}
        />
        <Row gap="md" style={styles.privacyNote}>
          {!isLargeText && <Icon name="eye-off" color="textMuted" />}
          <Text variant="small" color="textMuted" style={styles.privacyText}>
            The seller never sees your address.
          </Text>
        </Row>
      </RowGroup>
      <Card>
        <BuyerAmounts {...amounts} />
      </Card>
      <RowGroup>
        <ListRow
          icon="shield-check"
          label="Buyer protection included"
          description="A full refund if it’s damaged, defective or not as described."
          onPress={() => navigation.navigate('BuyerProtection')}
        />
      </RowGroup>
      <AddressSheet
        isOpen={openSheet === 'address'}
        onClose={() => setOpenSheet(null)}
        title="Delivery address"
        selectedId={address?.id}
        onSelect={({ id }) => setAddressId(id)}
      />
      {address && (
        <PaymentSheet
          isOpen={openSheet === 'payment' && !refusal}
          onClose={() => setOpenSheet(null)}
          totalMinor={amounts.totalMinor}
          order={order}
          isBusy={checkout.isBusy}
          error={checkout.error}
          onPay={() =>
            checkout.placeOrder({
              listingId: listing.id,
              quantity,
              deliveryAddressId: address.id,
              expectedTotalMinor: totalMinor,
            })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { paddingVertical: spacing.md },
  privacyText: { flex: 1 },
});
