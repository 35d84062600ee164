import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../../data/api/connection';
import { useFormatMoney } from '../../../data/queries/config';
import type { Thread } from '../../../domain/messages';
import { Button } from '../../components/Button';
import { Photo } from '../../components/Photo';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';

const AVAILABILITY_LABELS: Record<Thread['listing']['state'], string | null> = {
  active: null,
  sold_out: 'Sold',
  paused: 'Unavailable',
  draft: 'Unavailable',
  removed: 'No longer listed',
};

function ListingAction({ thread: { listing, canBuy, orderId } }: { thread: Thread }) {
  const navigation = useNavigation();
  const runIfVerified = useVerificationGate();
  const isOnline = useIsOnline();
  const styles = useStyles();
  if (canBuy) {
    return (
      <Button
        label="Buy"
        size="compact"
        isDisabled={!isOnline}
        onPress={() =>
          runIfVerified(() => navigation.navigate('Checkout', { listingId: listing.id }))
        }
        style={styles.buyButton}
      />
    );
  }
  return orderId ? (
    <Button
      label="Order"
      accessibilityLabel="View order"
      variant="secondary"
      size="compact"
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
    />
  ) : null;
}

export function PinnedListing({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const formatMoney = useFormatMoney();
  const { id, title, priceMinor, thumbnailUrl, state } = thread.listing;
  return (
    <Row gap="md" style={styles.bar}>
      <Touchable
        disabled={!thread.canViewListing}
        onPress={() => navigation.navigate('ListingDetail', { listingId: id })}
        style={styles.listing}
      >
        {!isLargeText && <Photo uri={thumbnailUrl} style={styles.photo} />}
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {[formatMoney(priceMinor), AVAILABILITY_LABELS[state]].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Touchable>
      <ListingAction thread={thread} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  listing: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 48, height: 48, borderRadius: radii.thumbnail },
  buyButton: { paddingHorizontal: spacing.xl },
}));
