import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ListingCard } from '../../../data/queries/cardLists';
import type { Listing } from '../../../data/queries/listings';
import { IconButton } from '../../components/IconButton';
import { SaveButton } from '../../components/listings/SaveButton';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VerticalFade } from '../../components/VerticalFade';
import { createStylesHook, spacing, useTheme } from '../../theme';

const SOLID_BAR_SCROLL_OFFSET = 180;
// Keeps the status bar legible on a photo of any color.
const SCRIM_STOPS = [
  { offset: 0, opacity: 0.75 },
  { offset: 1, opacity: 0 },
];

interface Props {
  listing: Listing | ListingCard;
  scrollOffset: SharedValue<number>;
  topInset: number;
}

/** Buttons that float on the photo, and gain a solid bar as the photo scrolls away. */
export function ListingTopBar({ listing, scrollOffset, topInset }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(scrollOffset.get() > SOLID_BAR_SCROLL_OFFSET ? 1 : 0, { duration: 160 }),
  }));
  const isLoaded = 'shop' in listing;
  const isOwner = isLoaded && listing.isOwner;
  return (
    <Row gap="sm" style={[styles.bar, { paddingTop: Math.max(topInset + spacing.xs, spacing.md) }]}>
      {topInset > 0 && (
        <VerticalFade
          color={colors.background}
          stops={SCRIM_STOPS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <IconButton icon="chevron-left" label="Back" variant="floating" onPress={navigation.goBack} />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <Text variant="headerTitle" numberOfLines={1}>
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
  background: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  title: { flex: 1, paddingLeft: spacing.xs, pointerEvents: 'none' },
}));
