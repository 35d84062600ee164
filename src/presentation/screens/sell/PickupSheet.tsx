import { useWatch } from 'react-hook-form';

import type { Schemas } from '../../../types/api';
import { AddressSheet } from '../../components/addresses/AddressSheet';
import { Notice } from '../../components/Notice';
import { OptionCard } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import type { FieldsProps } from './useListingForm';

const TITLE = 'Pickup address';

/** The seller's addresses, the default first. Undefined until they have loaded. */
export type PickupAddresses = Schemas['PickupAddressOption'][] | undefined;

/** Returns the selected address, or the default one if none is selected or it was deleted. */
export function findPickupAddress(addresses: PickupAddresses, selectedId: string) {
  return addresses?.find(address => address.id === selectedId) ?? addresses?.[0];
}

interface Props extends FieldsProps {
  addresses: PickupAddresses;
  /** Staff choose among the seller's addresses and cannot add one. */
  isManaging: boolean;
  isOpen: boolean;
  onClose(): void;
}

export function PickupSheet({ form, addresses, isManaging, isOpen, onClose }: Props) {
  const formValue = useWatch({ control: form.control, name: 'pickupAddressId' });
  const selectedId = findPickupAddress(addresses, formValue)?.id;
  const sheetProps = { isOpen, onClose, title: TITLE };

  function selectAddress({ id }: { id: string }) {
    form.setValue('pickupAddressId', id, { shouldValidate: true });
  }

  if (!isManaging) {
    return <AddressSheet {...sheetProps} selectedId={selectedId} onSelect={selectAddress} />;
  }
  return (
    <Sheet {...sheetProps}>
      {addresses?.length === 0 && (
        <Notice
          tone="warning"
          icon="map-pin"
          title="She has no address yet"
          message="The seller adds one under Profile, Addresses. Your draft is saved until then."
        />
      )}
      <Column role="radiogroup" gap="sm">
        {addresses?.map(address => (
          <OptionCard
            key={address.id}
            icon="map-pin"
            label={address.label}
            description={address.city}
            isSelected={address.id === selectedId}
            onPress={() => {
              selectAddress(address);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
