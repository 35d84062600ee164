import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import type { ListingCard } from '../../../data/queries/cardLists';
import type { Listing } from '../../../data/queries/listings';
import { Button } from '../../components/Button';
import { OfflineHint } from '../../components/Offline';
import { ScreenFooter } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { ListingActionsSkeleton } from './ListingSkeleton';

const BUY_LABELS = { active: 'Buy', sold_out: 'Sold', paused: 'Unavailable' };

interface Props {
  listing: Listing | ListingCard;
  /** The request for the full listing failed, so `listing` stays a card. */
  hasLoadFailed: boolean;
}

export function ListingActions({ listing, hasLoadFailed }: Props) {
  const navigation = useNavigation();
  const runIfVerified = useVerificationGate();
  const isOnline = useIsOnline();
  const params = { listingId: listing.id };
  // A card does not say whose listing it is.
  const isLoaded = 'canEdit' in listing;

  if (isLoaded && listing.canEdit) {
    return (
      <ScreenFooter>
        <OfflineHint />
        <Button
          label="Edit listing"
          icon="pencil"
          isDisabled={!isOnline}
          onPress={() => runIfVerified(() => navigation.navigate('ListingForm', params))}
        />
      </ScreenFooter>
    );
  }
  if (listing.state === 'removed' || listing.state === 'draft') {
    return null;
  }
  if (!isLoaded && isOnline && !hasLoadFailed) {
    return <ListingActionsSkeleton />;
  }
  return (
    <ScreenFooter>
      <OfflineHint />
      {isOnline && hasLoadFailed && (
        <Text variant="small" color="textMuted" align="center">
          Available once the details load.
        </Text>
      )}
      <Row gap="sm" isWrapping>
        <Button
          label="Message seller"
          icon="message-circle"
          variant="secondary"
          isDisabled={!isOnline || !isLoaded}
          onPress={() => runIfVerified(() => navigation.navigate('Thread', params))}
          style={styles.messageButton}
        />
        <Button
          label={BUY_LABELS[listing.state]}
          isDisabled={!isOnline || !isLoaded || listing.state !== 'active'}
          onPress={() => runIfVerified(() => navigation.navigate('Checkout', params))}
          style={styles.buyButton}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ messageButton: { flexGrow: 1 }, buyButton: { flexGrow: 8 } });
