import { StyleSheet, View } from 'react-native';

import { useFormatMoney } from '../../../data/queries/config';
import { useStaffListingSearchQuery, useTakedownMutation } from '../../../data/queries/staff';
import type { Schemas } from '../../../types/api';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ItemRow } from '../../components/ItemRow';
import { SearchField } from '../../components/listings/SearchField';
import { PagedList } from '../../components/PagedList';
import { ScreenFrame } from '../../components/Screen';
import { useShowToast } from '../../components/Toast';
import { useSearchText } from '../../hooks/useSearchText';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { TakedownSheet } from './TakedownSheet';

type Listing = Schemas['ListingCard'];

interface ListingTakedownProps {
  listing: Listing;
  isOpen: boolean;
  onClose(): void;
}

function ListingTakedown({ listing, isOpen, onClose }: ListingTakedownProps) {
  const showToast = useShowToast();
  const mutation = useTakedownMutation(listing.id);
  return (
    <TakedownSheet
      isOpen={isOpen}
      onClose={onClose}
      listingTitle={listing.title}
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={reason =>
        mutation.mutate(reason, {
          onSuccess: () => {
            onClose();
            showToast('Listing taken down.');
          },
        })
      }
    />
  );
}

export function StaffListingSearchScreen({ navigation }: ScreenProps<'StaffListingSearch'>) {
  const formatMoney = useFormatMoney();
  const { typedText, setTypedText, searchText, applyText } = useSearchText();
  const takedownSheet = useSheetSubject<Listing>();
  const menu = useSheetSubject<Listing>();
  const query = useStaffListingSearchQuery(searchText);

  function openListing({ id }: Listing) {
    navigation.navigate('ListingDetail', { listingId: id });
  }

  function listActions(listing: Listing): SheetAction[] {
    return [
      { label: 'View listing', icon: 'eye', onPress: () => openListing(listing) },
      {
        label: 'Take down',
        icon: 'eye-off',
        isDestructive: true,
        onPress: () => takedownSheet.open(listing),
      },
    ];
  }

  return (
    <ScreenFrame header={<Header title="Find a listing" />} background="grouped">
      <View style={styles.field}>
        <SearchField
          isOnGroupedBackground
          placeholder="Search listings on sale"
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <PagedList
        key={searchText}
        query={query}
        renderItem={({ item: listing }) => (
          <RowGroup>
            <ItemRow
              photoUrl={listing.thumbnailUrl}
              title={listing.title}
              subtitle={`${formatMoney(listing.priceMinor)} · ${listing.shopName}`}
              onPress={() => openListing(listing)}
              action={
                <View style={styles.menuButton}>
                  <IconButton
                    icon="ellipsis"
                    label={`Options for ${listing.title}`}
                    onPress={() => menu.open(listing)}
                  />
                </View>
              }
            />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="search-x"
            title={typedText ? 'Nothing found' : 'No listings on sale'}
            message="Only listings that are on sale appear here."
            action={
              typedText
                ? { label: 'Show all listings', onPress: () => applyText('') }
                : { label: 'Back to Staff', onPress: navigation.goBack }
            }
          />
        }
      />
      {menu.subject && (
        <ActionSheet
          isOpen={menu.isOpen}
          onClose={menu.close}
          title={menu.subject.title}
          actions={listActions(menu.subject)}
        />
      )}
      {takedownSheet.subject && (
        <ListingTakedown
          key={takedownSheet.subject.id}
          listing={takedownSheet.subject}
          isOpen={takedownSheet.isOpen}
          onClose={takedownSheet.close}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.sm },
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
