import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useForYouListings, useListings } from '../../../data/queries/listings';
import { EmptyState } from '../../components/EmptyState';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { NoListingsYet } from '../../components/listings/NoListingsYet';
import { ScreenFrame } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CategoriesSection } from './CategoriesSection';
import { HomeHeader } from './HomeHeader';

const SECTION_LABELS = { forYou: 'For you', new: 'New', categories: 'Categories' };

/** For you omits her own listings, so it can be empty while New is not. */
function EmptyForYou({ onShowNew }: { onShowNew(): void }) {
  const { data, isLoading } = useListings('home').query;
  if (isLoading) {
    return null;
  }
  if (!data?.pages[0].items.length) {
    return <NoListingsYet />;
  }
  return (
    <EmptyState
      icon="sparkles"
      title="Only your items so far"
      message="When other members list something, you’ll see it here."
      action={{ label: 'See what’s new', onPress: onShowNew }}
    />
  );
}

function ForYouSection({ onShowNew }: { onShowNew(): void }) {
  return (
    <ListingGrid list={useForYouListings()} emptyState={<EmptyForYou onShowNew={onShowNew} />} />
  );
}

function NewSection() {
  return <ListingGrid list={useListings('home')} emptyState={<NoListingsYet />} />;
}

export function HomeScreen({ route }: TabScreenProps<'Home'>) {
  // Pressing a tab clears its params, so they give only the first section.
  const [section, setSection] = useState(route.params?.section ?? 'forYou');
  return (
    <ScreenFrame
      header={
        <Column gap="md" style={styles.header}>
          <HomeHeader />
          <SegmentedControl options={SECTION_LABELS} value={section} onChange={setSection} />
        </Column>
      }
    >
      {section === 'forYou' && <ForYouSection onShowNew={() => setSection('new')} />}
      {section === 'new' && <NewSection />}
      {section === 'categories' && <CategoriesSection />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
