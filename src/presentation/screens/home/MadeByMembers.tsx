import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import type { CardList } from '../../../data/queries/cardLists';
import { listPageItems } from '../../../data/queries/pagination';
import { MEMBER_MADE_CATEGORIES } from '../../../domain/listings';
import { Button } from '../../components/Button';
import { TileSkeleton } from '../../components/listings/ListingGrid';
import { ListingTile } from '../../components/listings/ListingTile';
import { Notice } from '../../components/Notice';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { Skeleton } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOpenListing } from '../../hooks/useOpenListing';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { createStylesHook, sizes, spacing } from '../../theme';

function MemberMadeListings({ query }: Pick<CardList, 'query'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const runIfVerified = useVerificationGate();
  const openListing = useOpenListing();
  const cards = listPageItems(query.data);
  if (cards.length > 0) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {cards.map(card => (
          <View key={card.id} style={styles.tile}>
            <ListingTile card={card} onOpen={openListing} />
          </View>
        ))}
      </ScrollView>
    );
  }
  if (query.data) {
    return (
      <View style={styles.strip}>
        <Notice
          tone="primary"
          icon="scissors"
          title="Do you make or bake?"
          message="List it under Handmade or Food & desserts and it appears here."
        >
          <Button
            label="List an item"
            size="compact"
            onPress={() => runIfVerified(() => navigation.navigate('ListingForm'))}
            style={styles.sellButton}
          />
        </Notice>
      </View>
    );
  }
  return (
    <View style={[styles.strip, styles.clipped]}>
      <SectionPlaceholder query={query} subject="these items" isOutlined>
        <Skeleton>
          <Row style={styles.tiles}>
            {[0, 1, 2].map(index => (
              <View key={index} style={styles.tile}>
                <TileSkeleton />
              </View>
            ))}
          </Row>
        </Skeleton>
      </SectionPlaceholder>
    </View>
  );
}

export function MadeByMembers({ query }: Pick<CardList, 'query'>) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View>
      <Row style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          Made by members
        </Text>
        {listPageItems(query.data).length > 0 && (
          <Button
            label="See all"
            accessibilityLabel="See all made by members"
            variant="text"
            size="compact"
            onPress={() => navigation.navigate('Search', { categories: MEMBER_MADE_CATEGORIES })}
          />
        )}
      </Row>
      <MemberMadeListings query={query} />
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  sellButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
  header: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingLeft: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  strip: { gap: 10, paddingHorizontal: spacing.gutter },
  tiles: { gap: 10 },
  clipped: { overflow: 'hidden' },
  tile: { width: isLargeText ? 230 : 148 },
}));
