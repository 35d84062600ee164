import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ListingCard } from '../../../data/queries/cardLists';
import type { Listing } from '../../../data/queries/listings';
import { IconButton } from '../../components/IconButton';
import { SaveButton } from '../../components/listings/SaveButton';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, spacing } from '../../theme';

/** The scroll offsets between which the bar turns from clear to solid. */
const FADE_OFFSETS = [160, 260];

interface Props {
  listing: Listing | ListingCard;
  scrollOffset: SharedValue<number>;
  topInset: number;
}

/** Buttons that float on the photo, and gain a solid bar as the photo scrolls away. */
export function ListingTopBar({ listing, scrollOffset, topInset }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  const isLoaded = 'shop' in listing;
  const isOwner = isLoaded && listing.isOwner;
  return (
    <Row gap="sm" style={[styles.bar, { paddingTop: topInset + spacing.xs }]}>
      <View style={[styles.statusBarScrim, { height: topInset }]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <IconButton icon="chevron-left" label="Back" variant="floating" onPress={navigation.goBack} />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <Text variant="heading" numberOfLines={1}>
          {listing.title}
        </Text>
      </Animated.View>
      {listing.state !== 'removed' && <SaveButton listing={listing} />}
      {!isOwner && listing.state !== 'removed' && (
        <IconButton
          icon="ellipsis"
          label="More options"
          variant="floating"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <SafetyMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        subject={{ listingId: listing.id }}
        name={isLoaded ? listing.shop.name : listing.shopName}
        onBlocked={navigation.goBack}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Keeps the status bar legible on a photo of any color.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.45,
    backgroundColor: colors.background,
  },
  background: { backgroundColor: colors.card, pointerEvents: 'none' },
  title: { flex: 1, paddingLeft: spacing.xs, pointerEvents: 'none' },
}));
