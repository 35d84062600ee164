import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorCode } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import type { ListingCard } from '../../../data/queries/cardLists';
import { type Listing, useCachedCard, useListingQuery } from '../../../data/queries/listings';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/Offline';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { Column } from '../../components/Stack';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import { createStylesHook, spacing } from '../../theme';
import { ListingActions } from './ListingActions';
import { ListingDetails } from './ListingDetails';
import { ListingDetailsSkeleton, ListingSkeleton } from './ListingSkeleton';
import { ListingSummary } from './ListingSummary';
import { ListingTopBar } from './ListingTopBar';
import { PhotoCarousel, SUMMARY_OVERLAP } from './PhotoCarousel';

interface PageProps {
  /** The cached card, until the full listing arrives. */
  listing: Listing | ListingCard;
  query: UseQueryResult<Listing>;
}

function ListingPage({ listing, query }: PageProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // The photo runs under the status bar, unless the offline banner needs that space.
  const bannerInset = useIsOnline() ? 0 : top;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  return (
    <View style={[styles.screen, { paddingTop: bannerInset }]}>
      <OfflineBanner />
      <Column flex={1}>
        <Animated.ScrollView
          onScroll={handleScroll}
          scrollEventThrottle={16}
          refreshControl={useRefreshControl(query.refetch)}
          contentContainerStyle={{ paddingBottom: useBottomClearance() }}
        >
          <PhotoCarousel
            thumbnailUrl={listing.thumbnailUrl}
            photoUrls={query.data?.photoUrls ?? []}
          />
          <Column gap="md" style={styles.content}>
            <ListingSummary listing={listing} />
            {query.data ? (
              <ListingDetails listing={query.data} />
            ) : (
              <SectionPlaceholder query={query} subject="the details">
                <ListingDetailsSkeleton />
              </SectionPlaceholder>
            )}
          </Column>
        </Animated.ScrollView>
        <ListingTopBar listing={listing} scrollOffset={scrollOffset} topInset={top - bannerInset} />
      </Column>
      <ListingActions listing={listing} hasLoadFailed={!query.data && query.isError} />
    </View>
  );
}

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { listingId } = route.params;
  const query = useListingQuery(listingId);
  const card = useCachedCard(listingId);
  useRefetchOnFocus(query);
  const listing = query.data ?? card;
  if (listing && getErrorCode(query.error) !== 'not_found') {
    return <ListingPage listing={listing} query={query} />;
  }
  if (query.isLoading) {
    return <ListingSkeleton />;
  }
  return (
    <Screen header={<Header title="Listing" />} background="grouped">
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.groupedBackground },
  content: { marginTop: -SUMMARY_OVERLAP, paddingHorizontal: spacing.gutter },
}));
