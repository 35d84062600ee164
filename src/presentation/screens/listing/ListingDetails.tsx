import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useConfig, useFormatMoney } from '../../../data/queries/config';
import type { Listing } from '../../../data/queries/listings';
import { usePublicShopQuery } from '../../../data/queries/listings';
import { formatDate, formatDay } from '../../../domain/dates';
import { CATEGORY_LABELS } from '../../../domain/listings';
import { formatCount } from '../../../domain/text';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { Notice, type NoticeProps } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, useTheme } from '../../theme';

function getStateNotice({ state, canEdit, takedownReason }: Listing): NoticeProps | undefined {
  switch (state) {
    case 'sold_out':
      return {
        tone: 'neutral',
        icon: 'package-check',
        title: 'This item has sold',
        message: canEdit ? 'Raise the quantity to sell more.' : 'The shop may have more like it.',
      };
    case 'paused':
      return {
        tone: 'warning',
        icon: 'circle-pause',
        title: 'This listing is paused',
        message: canEdit
          ? 'Nobody can buy it until it’s resumed.'
          : 'It can’t be bought right now.',
      };
    case 'draft':
      return {
        tone: 'warning',
        icon: 'file-pen',
        title: 'Not published yet',
        message: 'It goes on sale once the shop’s owner confirms the price.',
      };
    case 'removed':
      return {
        tone: 'danger',
        icon: 'ban',
        title: 'This listing was removed',
        message: takedownReason ?? undefined,
      };
  }
}

function ShopLink({ listing: { shop, state } }: { listing: Listing }) {
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const listingCount = usePublicShopQuery(shop.id, { isEnabled: state !== 'removed' }).data
    ?.listingCount;
  // Revoking a member's verification pauses her listings, so these states imply that she has it.
  const isVerified = state === 'active' || state === 'sold_out';
  return (
    <Touchable
      aria-label={`Visit ${shop.name}`}
      accessibilityHint={isVerified ? 'Verified member' : undefined}
      onPress={() => navigation.navigate('Shop', { shopId: shop.id })}
    >
      <Card style={styles.shopCard}>
        {!isLargeText && <Avatar name={shop.name} />}
        <Column flex={1}>
          <Row gap="xs">
            <Text variant="bodyStrong" numberOfLines={2} style={styles.shopName}>
              {shop.name}
            </Text>
            {isVerified && <Icon name="badge-check" size={16} color="primary" />}
          </Row>
          <Text variant="small" color="textMuted">
            {listingCount ? `${formatCount(listingCount, 'listing')} · ` : null}
            {shop.saleCount > 0 ? formatCount(shop.saleCount, 'sale') : 'New shop'}
          </Text>
        </Column>
        <Icon name="chevron-right" size={18} color="textMuted" />
      </Card>
    </Touchable>
  );
}

/** The parts of a listing that its card does not hold. */
export function ListingDetails({ listing }: { listing: Listing }) {
  const formatMoney = useFormatMoney();
  const { shippingMinor } = useConfig();
  const stateNotice = getStateNotice(listing);
  return (
    <>
      {stateNotice && <Notice {...stateNotice} />}
      {listing.prepDate && (
        <Notice
          tone="primary"
          icon="chef-hat"
          title={`Preparation date: ${formatDate(listing.prepDate)}`}
          message="Made fresh that day, then ships within 24h."
        />
      )}
      <ShopLink listing={listing} />
      {listing.description ? (
        <Card>
          <Text variant="heading" role="heading">
            Description
          </Text>
          <Text selectable color="textMuted">
            {listing.description}
          </Text>
        </Card>
      ) : null}
      <Card>
        <Text variant="heading" role="heading">
          Details
        </Text>
        <DetailRow label="Category" value={CATEGORY_LABELS[listing.category]} />
        {listing.state === 'active' && (
          <DetailRow label="Available" value={listing.quantity.toLocaleString()} />
        )}
        <DetailRow label="Shipping" value={`${formatMoney(shippingMinor)}, to your door`} />
        <DetailRow label="Listed" value={formatDay(listing.createdAt)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  shopCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  shopName: { flexShrink: 1 },
});
