import { type RefObject, useEffect, useRef, useState } from 'react';

import { useIsOnline } from '../../../data/api/connection';
import { useAddressesQuery, useSaveAddressMutation } from '../../../data/queries/addresses';
import { useConfig } from '../../../data/queries/config';
import { useMe } from '../../../data/queries/me';
import {
  type Address,
  type AddressValues,
  createBlankAddressValues,
  formatAddress,
} from '../../../domain/addresses';
import { hasFieldErrors, showFieldErrors } from '../../hooks/formErrors';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { OfflineHint } from '../Offline';
import { OptionCard } from '../OptionCard';
import { ButtonPlaceholder } from '../Placeholders';
import { SectionPlaceholder } from '../SectionPlaceholder';
import { Sheet } from '../Sheet';
import { SheetFooter } from '../SheetFooter';
import { RowGroupPlaceholder, Skeleton } from '../Skeleton';
import { Column } from '../Stack';
import { AddressFields } from './AddressFields';
import { useAddressForm } from './useAddressForm';

interface FormProps {
  /** The text typed so far, which outlives the sheet's content. */
  typedValuesRef: RefObject<AddressValues | null>;
  isFirstAddress: boolean;
  onCreated(address: Address): void;
  onCancel(): void;
}

function NewAddressForm({ typedValuesRef, isFirstAddress, onCreated, onCancel }: FormProps) {
  const isOnline = useIsOnline();
  const blankValues = createBlankAddressValues(useMe(), useConfig().phoneRegion, isFirstAddress);
  const [initialValues] = useState(() => typedValuesRef.current ?? blankValues);
  const form = useAddressForm(initialValues);
  const creation = useSaveAddressMutation();

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          typedValuesRef.current = values;
        },
      }),
    [form, typedValuesRef],
  );

  function saveAddress(values: AddressValues) {
    creation.mutateAsync(values).then(onCreated, error => showFieldErrors(form, error));
  }

  return (
    <>
      <AddressFields form={form} />
      {!isFirstAddress && <Button label="Use a saved address" variant="text" onPress={onCancel} />}
      <SheetFooter submitCount={form.formState.submitCount}>
        <ErrorNotice error={hasFieldErrors(creation.error) ? null : creation.error} />
        <OfflineHint />
        <Button
          label="Save address"
          isBusy={creation.isPending || creation.isSuccess}
          isDisabled={!isOnline}
          onPress={form.handleSubmit(saveAddress)}
        />
      </SheetFooter>
    </>
  );
}

interface Props {
  isOpen: boolean;
  onClose(): void;
  title: string;
  selectedId: string | null | undefined;
  onSelect(address: Address): void;
}

function AddressChooser({
  selectedId,
  onSelect,
  onClose,
  typedValuesRef,
}: Props & Pick<FormProps, 'typedValuesRef'>) {
  const query = useAddressesQuery();
  const { maxAddressCount } = useConfig().limits;
  const [isAdding, setIsAdding] = useState(false);
  const addresses = query.data;

  function selectAddress(address: Address) {
    onSelect(address);
    onClose();
  }

  if (!addresses) {
    return (
      <SectionPlaceholder query={query} subject="your addresses" isOutlined>
        <Skeleton>
          <RowGroupPlaceholder leading="icon" detailCount={2} isOutlined />
          <ButtonPlaceholder />
        </Skeleton>
      </SectionPlaceholder>
    );
  }
  if (isAdding || addresses.length === 0) {
    return (
      <NewAddressForm
        typedValuesRef={typedValuesRef}
        isFirstAddress={addresses.length === 0}
        onCancel={() => setIsAdding(false)}
        onCreated={address => {
          typedValuesRef.current = null;
          selectAddress(address);
        }}
      />
    );
  }
  return (
    <>
      <Column role="radiogroup" gap="sm">
        {addresses.map(address => (
          <OptionCard
            key={address.id}
            icon="map-pin"
            label={address.label}
            description={formatAddress(address)}
            isSelected={address.id === selectedId}
            onPress={() => selectAddress(address)}
          />
        ))}
      </Column>
      {addresses.length < maxAddressCount && (
        <SheetFooter>
          <Button
            label="Add an address"
            icon="plus"
            variant="secondary"
            onPress={() => setIsAdding(true)}
          />
        </SheetFooter>
      )}
    </>
  );
}

/** Chooses a saved address or adds one, then closes. Typed text survives closing the sheet. */
export function AddressSheet(props: Props) {
  const typedValuesRef = useRef<AddressValues | null>(null);
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <AddressChooser {...props} typedValuesRef={typedValuesRef} />
    </Sheet>
  );
}
