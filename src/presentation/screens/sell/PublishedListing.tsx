import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFormatMoney } from '../../../data/queries/config';
import type { Schemas } from '../../../types/api';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/Photo';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { StatusHero } from '../../components/StatusHero';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, radii, shadows, sizes, spacing } from '../../theme';

interface Props {
  listing: Schemas['ListingResponse'];
  onListAnother(): void;
}

export function PublishedListing({ listing, onListAnother }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const price = useFormatMoney()(listing.priceMinor);
  const { isOwner } = listing;
  const title = isOwner ? 'Your listing is live' : 'Sent to the seller';
  const message = isOwner
    ? `${listing.title} is on sale for ${price}. When it sells, a courier collects it from you.`
    : `${listing.title} goes on sale as soon as she confirms ${price}.`;
  useAnnouncement(title);

  const footer = (
    <>
      <Button label="List another" icon="plus" onPress={onListAnother} />
      <Row gap="sm" isWrapping>
        <Button
          label="View listing"
          variant="secondary"
          onPress={() =>
            navigation.dispatch(StackActions.replace('ListingDetail', { listingId: listing.id }))
          }
          style={styles.button}
        />
        <Button
          label="Done"
          variant="secondary"
          onPress={navigation.goBack}
          style={styles.button}
        />
      </Row>
    </>
  );
  return (
    <Screen header={<Header title="Sell an item" leading="close" />} footer={footer}>
      <Column flex={1} gap="lg" justify="center">
        <View style={styles.cover}>
          <Photo uri={listing.thumbnailUrl} style={styles.photo} />
          <View style={styles.badge}>
            <IconCircle icon={isOwner ? 'check' : 'send'} tone="success" size={48} />
          </View>
        </View>
        <StatusHero title={title} message={message} />
        {isOwner && (
          <RowGroup isOutlined>
            <ListRow
              icon="store"
              label="My shop"
              value={listing.shop.name}
              onPress={() => navigation.dispatch(StackActions.popTo('MyShop'))}
            />
          </RowGroup>
        )}
      </Column>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  cover: { alignSelf: 'center', marginBottom: spacing.sm },
  photo: {
    width: 180,
    aspectRatio: sizes.cardPhotoAspectRatio,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  badge: {
    position: 'absolute',
    right: -spacing.lg,
    bottom: -spacing.lg,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  button: { flexGrow: 1, flexBasis: isLargeText ? 'auto' : 132 },
}));
