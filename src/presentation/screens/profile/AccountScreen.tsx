import { useState } from 'react';

import { useAddressesQuery } from '../../../data/queries/addresses';
import { useSignOut } from '../../../data/queries/auth';
import { useMe, useMeQuery } from '../../../data/queries/me';
import { useMyShopQuery } from '../../../data/queries/myShop';
import { useSavedCountQuery } from '../../../data/queries/savedListings';
import { formatCount } from '../../../domain/text';
import type { Schemas } from '../../../types/api';
import { BuyerProtectionRow } from '../../components/BuyerProtectionRow';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { Column, Row } from '../../components/Stack';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { TabScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { AccountHeader } from './AccountHeader';
import { ShortcutTile } from './ShortcutTile';
import { StaffAreaRow } from './StaffAreaRow';

function summarizeShop({ listingCounts, priceProposalCount }: Schemas['MyShopResponse']): string {
  if (priceProposalCount > 0) {
    return `${formatCount(priceProposalCount, 'price')} to confirm`;
  }
  return listingCounts.active > 0
    ? `${listingCounts.active.toLocaleString()} active`
    : 'Nothing on sale';
}

function summarizeSavedItems(savedCount: number): string {
  return savedCount > 0 ? formatCount(savedCount, 'item') : 'Nothing yet';
}

export function AccountScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { role } = useMe();
  const meQuery = useMeQuery();
  const shopQuery = useMyShopQuery();
  const savedCountQuery = useSavedCountQuery();
  const addressesQuery = useAddressesQuery();
  const signOut = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const queries = [meQuery, shopQuery, savedCountQuery, addressesQuery];
  const refetchQueries = () => Promise.all(queries.map(query => query.refetch()));
  const failedQuery = queries.find(
    query => query.data === undefined && (query.isError || query.isPaused),
  );
  const TileLayout = useTheme().isLargeText ? Column : Row;
  useRefetchOnFocus(meQuery);
  useRefetchOnFocus(shopQuery);
  useRefetchOnFocus(savedCountQuery);

  return (
    <Screen background="grouped" onRefresh={refetchQueries}>
      <AccountHeader />
      <TileLayout gap="md" align="stretch">
        <ShortcutTile
          icon="store"
          label="My shop"
          query={shopQuery}
          summarize={summarizeShop}
          description="Your listings"
          onPress={() => navigation.navigate('MyShop')}
        />
        <ShortcutTile
          icon="heart"
          label="Saved"
          query={savedCountQuery}
          summarize={summarizeSavedItems}
          description="Items you like"
          onPress={() => navigation.navigate('Saved')}
        />
      </TileLayout>
      {failedQuery && (
        <SectionPlaceholder
          query={{ ...failedQuery, refetch: refetchQueries }}
          subject="your totals"
        />
      )}
      {role === 'staff' && <StaffAreaRow />}
      <RowGroup>
        <ListRow
          icon="map-pin"
          label="Addresses"
          value={addressesQuery.data?.length ? String(addressesQuery.data.length) : undefined}
          onPress={() => navigation.navigate('Addresses')}
        />
        <ListRow
          icon="user-x"
          label="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <BuyerProtectionRow />
        <ListRow
          icon="life-buoy"
          label="Help and privacy"
          onPress={() => navigation.navigate('Help')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon="log-out" label="Sign out" onPress={() => setIsSigningOut(true)} />
        <ListRow
          icon="trash-2"
          label="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isSigningOut}
        onClose={() => setIsSigningOut(false)}
        icon="log-out"
        title="Sign out of Sorella?"
        message="Your drafts stay on this phone for when you sign in again."
        confirmLabel="Sign out"
        isAvailableOffline
        onConfirm={signOut}
      />
    </Screen>
  );
}
