import { StyleSheet } from 'react-native';

import { formatConditionAndSize } from '../../../domain/orders';
import type { Schemas } from '../../../types/api';
import { RowGroup } from '../../components/Card';
import { ItemRow } from '../../components/ItemRow';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface Props {
  listing: Schemas['ListingResponse'];
  quantity: number;
  onQuantityChange(quantity: number): void;
}

export function CheckoutItem({ listing, quantity, onQuantityChange }: Props) {
  return (
    <RowGroup>
      <ItemRow
        photoUrl={listing.thumbnailUrl}
        title={listing.title}
        subtitle={`${formatConditionAndSize(listing)}\n${listing.shop.name}`}
      />
      {listing.quantity > 1 && (
        <Row justify="space-between" gap="sm" isWrapping style={styles.quantity}>
          <Column>
            <Text variant="bodyStrong">Quantity</Text>
            <Text variant="small" color="textMuted">
              {listing.quantity} available
            </Text>
          </Column>
          <QuantityStepper value={quantity} max={listing.quantity} onChange={onQuantityChange} />
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ quantity: { paddingVertical: spacing.md } });
