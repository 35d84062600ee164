import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListingCard } from '../../../data/queries/cardLists';
import { CONDITION_LABELS, formatSize } from '../../../domain/listings';
import { formatMoney } from '../../../domain/money';
import { createStylesHook, radii, sizes, spacing, useTheme } from '../../theme';
import { Photo } from '../Photo';
import { Row } from '../Stack';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SaveButton } from './SaveButton';

interface Props {
  card: ListingCard;
  onOpen(listingId: string): void;
}

function getUnavailableLabel({ state }: ListingCard): string | undefined {
  if (state === 'active') {
    return undefined;
  }
  return state === 'sold_out' ? 'Sold' : 'Unavailable';
}

/** A listing's photo, price, title and shop, with its heart. */
export const ListingTile = memo(function ListingTileView({ card, onOpen }: Props) {
  const styles = useStyles();
  const lineCount = useTheme().isLargeText ? 2 : 1;
  const price = formatMoney(card.priceMinor, card.currency);
  const condition = CONDITION_LABELS[card.condition];
  const unavailableLabel = getUnavailableLabel(card);
  const size = card.size && `size ${card.size}`;
  const description = [card.title, unavailableLabel, price, condition, size, card.shopName];
  return (
    <View>
      <Touchable
        aria-label={description.filter(Boolean).join(', ')}
        onPress={() => onOpen(card.id)}
      >
        <View style={styles.photoFrame}>
          <Photo uri={card.thumbnailUrl} style={StyleSheet.absoluteFill} />
          {unavailableLabel ? (
            <View style={[StyleSheet.absoluteFill, styles.scrim]}>
              <StatusPill tone="overlay" label={unavailableLabel} />
            </View>
          ) : (
            <View style={styles.condition}>
              <StatusPill tone="overlay" label={condition} />
            </View>
          )}
        </View>
        <Row gap="sm" align="baseline">
          <Text variant="button" color={unavailableLabel ? 'textMuted' : 'text'}>
            {price}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1} style={styles.size}>
            {card.size && formatSize(card.size)}
          </Text>
        </Row>
        <Text variant="small" numberOfLines={lineCount}>
          {card.title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {card.shopName}
        </Text>
      </Touchable>
      <SaveButton listing={card} diameter={34} style={styles.saveButton} />
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  photoFrame: {
    aspectRatio: sizes.cardPhotoAspectRatio,
    marginBottom: 6,
    borderRadius: radii.photo,
    overflow: 'hidden',
  },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  condition: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  size: { flexShrink: 1 },
  saveButton: { position: 'absolute', top: 3, right: 3 },
}));
