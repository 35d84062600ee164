import { useSavedListings } from '../../../data/queries/savedListings';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { ScreenFrame } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function SavedScreen({ navigation }: ScreenProps<'Saved'>) {
  return (
    <ScreenFrame header={<Header title="Saved" />}>
      <ListingGrid
        list={useSavedListings()}
        emptyState={
          <EmptyState
            icon="heart"
            title="Nothing saved yet"
            message="Tap the heart on anything you like and it will wait for you here."
            action={{
              label: 'Start browsing',
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
