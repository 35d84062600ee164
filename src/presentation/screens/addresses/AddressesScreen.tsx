import { useAddressesQuery } from '../../../data/queries/addresses';
import { useConfig } from '../../../data/queries/config';
import { formatAddress } from '../../../domain/addresses';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { RowGroupSkeleton } from '../../components/Skeleton';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const query = useAddressesQuery();
  const { maxAddressCount } = useConfig().limits;
  const isFull = (query.data?.length ?? 0) >= maxAddressCount;
  const footer = (
    <>
      {isFull && (
        <Text variant="small" color="textMuted" align="center">
          You can keep up to {maxAddressCount} addresses. Delete one to add another.
        </Text>
      )}
      <Button
        label="Add an address"
        icon="plus"
        isDisabled={isFull}
        onPress={() => navigation.navigate('AddressForm')}
      />
    </>
  );
  return (
    <QueryScreen
      query={query}
      title="Addresses"
      skeleton={<RowGroupSkeleton rowCount={2} leading="icon" detailCount={2} />}
    >
      {addresses => (
        <Screen
          header={<Header title="Addresses" />}
          background="grouped"
          onRefresh={query.refetch}
          footer={footer}
        >
          {addresses.length === 0 ? (
            <EmptyState
              icon="map-pin"
              title="No addresses yet"
              message="Add where the courier delivers what you buy and collects what you sell."
            />
          ) : (
            <>
              <RowGroup>
                {addresses.map(address => (
                  <ListRow
                    key={address.id}
                    icon="map-pin"
                    label={address.label}
                    description={formatAddress(address)}
                    trailing={address.isDefault && <StatusPill tone="primary" label="Default" />}
                    onPress={() => navigation.navigate('AddressForm', { addressId: address.id })}
                  />
                ))}
              </RowGroup>
              <Notice
                tone="primary"
                icon="lock"
                message="Other members see only your city. The full address goes to the courier."
              />
            </>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
