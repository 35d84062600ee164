import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ListingCard } from '../../../data/queries/cardLists';
import type { Listing } from '../../../data/queries/listings';
import { CONDITION_LABELS, formatSize } from '../../../domain/listings';
import { formatMoney } from '../../../domain/money';
import { BrandGradient } from '../../components/BrandGradient';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, shadows, sizes, spacing } from '../../theme';

function Attribute({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap="xs" style={styles.attribute}>
      <Icon name={icon} size={15} color="textMuted" />
      <Text variant="small" color="textMuted" style={styles.attributeLabel}>
        {label}
      </Text>
    </Row>
  );
}

export function ListingSummary({ listing }: { listing: Listing | ListingCard }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Row isWrapping justify="space-between" style={styles.priceRow}>
        <BrandGradient style={styles.price}>
          <Text variant="heading" color="onBrand">
            {formatMoney(listing.priceMinor, listing.currency)}
          </Text>
        </BrandGradient>
        <Touchable onPress={() => navigation.navigate('BuyerProtection')} style={styles.badge}>
          <StatusPill tone="success" icon="shield-check" label="Buyer protection" />
        </Touchable>
      </Row>
      <Text variant="title" role="heading">
        {listing.title}
      </Text>
      <Row isWrapping style={styles.attributes}>
        <Attribute
          icon={listing.condition === 'new' ? 'tag' : 'repeat'}
          label={CONDITION_LABELS[listing.condition]}
        />
        {listing.size ? <Attribute icon="ruler" label={formatSize(listing.size)} /> : null}
        {'city' in listing && listing.city ? (
          <Attribute icon="map-pin" label={listing.city} />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: spacing.md, boxShadow: shadows.card },
  priceRow: { gap: spacing.sm },
  price: { paddingHorizontal: spacing.lg, paddingVertical: 6, borderRadius: radii.pill },
  badge: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  attributes: { columnGap: spacing.lg, rowGap: spacing.xs },
  attribute: { maxWidth: '100%' },
  attributeLabel: { flexShrink: 1 },
});
