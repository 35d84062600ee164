import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';

import { useIsOnline } from '../../../data/api/connection';
import {
  useAddressesQuery,
  useDeleteAddressMutation,
  useSaveAddressMutation,
} from '../../../data/queries/addresses';
import { useConfig } from '../../../data/queries/config';
import { useMe } from '../../../data/queries/me';
import { type Address, createBlankAddressValues } from '../../../domain/addresses';
import { formatPhone } from '../../../domain/phones';
import { AddressFields } from '../../components/addresses/AddressFields';
import { useAddressForm } from '../../components/addresses/useAddressForm';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { OfflineHint } from '../../components/Offline';
import { FieldPlaceholder, ParagraphPlaceholder } from '../../components/Placeholders';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { Toggle } from '../../components/Toggle';
import { hasFieldErrors, showFieldErrors } from '../../hooks/formErrors';
import type { ScreenProps } from '../../navigation/routes';
import { radii, spacing, useTheme } from '../../theme';

function describeDeletion(replacement: Address | undefined): string {
  const orderNote = 'Orders already placed keep this address.';
  return replacement
    ? `Any listings collected from here move to ${replacement.label}. ${orderNote}`
    : orderNote;
}

function AddressForm({ addresses, addressId }: { addresses: Address[]; addressId?: string }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { phoneRegion } = useConfig();
  const blankValues = createBlankAddressValues(useMe(), phoneRegion, addresses.length === 0);
  // The list changes when this form saves or deletes, while the screen is still closing.
  const [address] = useState(() => addresses.find(({ id }) => id === addressId));
  const [isDefaultFixed] = useState(address?.isDefault ?? addresses.length === 0);
  const form = useAddressForm(
    address ? { ...address, phone: formatPhone(address.phone, phoneRegion) } : blankValues,
  );
  const saving = useSaveAddressMutation(address?.id);
  const deletion = useDeleteAddressMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isFinished = saving.isSuccess || deletion.isSuccess;

  // An effect, so that the discard guard is disabled before the screen is left.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const saveAddress = form.handleSubmit(values =>
    saving.mutate(values, { onError: error => showFieldErrors(form, error) }),
  );

  return (
    <Screen
      header={<Header title={address ? 'Edit address' : 'New address'} />}
      submitCount={form.formState.submitCount}
      footer={
        <>
          <ErrorNotice error={hasFieldErrors(saving.error) ? null : saving.error} />
          <OfflineHint />
          <Button
            label="Save address"
            isBusy={saving.isPending || saving.isSuccess}
            isDisabled={!isOnline}
            onPress={saveAddress}
          />
        </>
      }
    >
      <AddressFields form={form} />
      <Controller
        control={form.control}
        name="isDefault"
        render={({ field }) => (
          <ListRow
            label="Default address"
            description={
              isDefaultFixed
                ? 'To change this, make another address your default.'
                : 'Chosen first when you buy or sell.'
            }
            trailing={
              <Toggle
                label="Default address"
                isOn={field.value}
                isDisabled={isDefaultFixed}
                onChange={field.onChange}
              />
            }
          />
        )}
      />
      {address && (
        <>
          <Button
            label="Delete address"
            icon="trash-2"
            variant="dangerText"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmSheet
            isOpen={isConfirmingDeletion && !isFinished}
            onClose={() => setIsConfirmingDeletion(false)}
            icon="trash-2"
            tone="danger"
            title={`Delete ${address.label}?`}
            message={describeDeletion(addresses.find(({ id }) => id !== address.id))}
            confirmLabel="Delete"
            isBusy={deletion.isPending}
            error={deletion.error}
            onConfirm={() => deletion.mutate(address.id)}
          />
        </>
      )}
      <DiscardGuard
        isEnabled={form.formState.isDirty && !isFinished}
        title="Discard your changes?"
        message="This address hasn’t been saved."
      />
    </Screen>
  );
}

function AddressFormSkeleton() {
  const { isLargeText } = useTheme();
  return (
    <Skeleton gap={spacing.lg}>
      <FieldPlaceholder />
      <FieldPlaceholder />
      <Row gap="md">
        <FieldPlaceholder flex={3} />
        {!isLargeText && <FieldPlaceholder flex={2} />}
      </Row>
      <FieldPlaceholder />
      <ParagraphPlaceholder variant="small" lineCount={2} />
      <Row justify="space-between">
        <SkeletonLine width="45%" />
        <SkeletonBlock width={51} height={31} radius={radii.pill} />
      </Row>
    </Skeleton>
  );
}

export function AddressFormScreen({ route }: ScreenProps<'AddressForm'>) {
  return (
    <QueryScreen
      query={useAddressesQuery()}
      title={route.params?.addressId ? 'Edit address' : 'New address'}
      background="plain"
      skeleton={<AddressFormSkeleton />}
    >
      {addresses => <AddressForm addresses={addresses} addressId={route.params?.addressId} />}
    </QueryScreen>
  );
}
