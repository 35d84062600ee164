import { useState } from 'react';

import { getErrorCode } from '../../../data/api/ApiError';
import { useAddressesQuery } from '../../../data/queries/addresses';
import type { ListingValues } from '../../../domain/listingForm';
import type { Schemas } from '../../../types/api';
import { DiscardDraftButton } from '../../components/DiscardDraftButton';
import { Header } from '../../components/Header';
import { ManagingBar } from '../../components/ManagingBar';
import { Screen } from '../../components/Screen';
import { showFieldErrors } from '../../hooks/formErrors';
import { useDeleteDraft } from '../../hooks/useDeleteDraft';
import { DetailFields } from './DetailFields';
import { ItemFields } from './ItemFields';
import { ListingFormFooter } from './ListingFormFooter';
import { findPickupAddress, PickupSheet } from './PickupSheet';
import { PriceFields } from './PriceFields';
import { type DraftOptions, useListingForm } from './useListingForm';

const FIELD_ALIASES = { priceMinor: 'price', photoUrls: 'photos' } as const;

interface Props extends DraftOptions {
  mode: 'create' | 'edit';
  managedShop?: Schemas['ManagedShopResponse'];
  onSubmit(values: ListingValues): Promise<Schemas['ListingResponse']>;
  onSaved(listing: Schemas['ListingResponse']): void;
  /** A failure that belongs to no field. The caller holds it, so that it outlives a remount. */
  error: unknown;
  onErrorChange(error: unknown): void;
}

/** The one form that creates and edits a listing. */
export function ListingForm(props: Props) {
  const { mode, managedShop, baseValues, draftKey, onSubmit, onSaved, onErrorChange } = props;
  const form = useListingForm(props);
  const deleteDraft = useDeleteDraft(draftKey);
  const { submitCount, isSubmitting } = form.formState;
  const ownAddresses = useAddressesQuery().data;
  const addresses = managedShop?.pickupAddresses ?? ownAddresses;
  const [isPickupSheetOpen, setIsPickupSheetOpen] = useState(false);

  function showFailure(error: unknown) {
    if (getErrorCode(error) === 'quantity_changed') {
      form.setValue('expectedQuantity', baseValues.quantity);
      form.setValue('quantity', baseValues.quantity);
    }
    if (!showFieldErrors(form, error, FIELD_ALIASES)) {
      onErrorChange(error);
    }
  }

  async function submitValues(values: ListingValues) {
    const pickupAddressId =
      findPickupAddress(addresses, values.pickupAddressId)?.id ?? values.pickupAddressId;
    if (!pickupAddressId) {
      form.setError('pickupAddressId', { message: 'Add the address where the courier collects.' });
      setIsPickupSheetOpen(true);
      return;
    }
    onErrorChange(null);
    try {
      const listing = await onSubmit({ ...values, pickupAddressId });
      deleteDraft();
      onSaved(listing);
    } catch (error) {
      showFailure(error);
    }
  }

  function discardDraft() {
    deleteDraft();
    form.reset(baseValues);
    onErrorChange(null);
  }

  const header = (
    <>
      <Header
        title={mode === 'create' ? 'Sell an item' : 'Edit listing'}
        leading="close"
        trailing={
          !isSubmitting && (
            <DiscardDraftButton mode={mode} draftKey={draftKey} onDiscard={discardDraft} />
          )
        }
      />
      {managedShop && <ManagingBar shopName={managedShop.name} />}
    </>
  );
  const footer = (
    <ListingFormFooter
      form={form}
      mode={mode}
      draftKey={draftKey}
      isManaging={Boolean(managedShop)}
      error={props.error}
      isBusy={isSubmitting}
      onSubmit={form.handleSubmit(submitValues)}
    />
  );
  return (
    <Screen header={header} footer={footer} submitCount={submitCount}>
      <ItemFields form={form} />
      <PriceFields
        form={form}
        minQuantity={Math.min(baseValues.quantity, 1)}
        isManaging={Boolean(managedShop)}
      />
      <DetailFields
        form={form}
        addresses={addresses}
        onChoosePickup={() => setIsPickupSheetOpen(true)}
      />
      <PickupSheet
        form={form}
        addresses={addresses}
        isManaging={Boolean(managedShop)}
        isOpen={isPickupSheetOpen}
        onClose={() => setIsPickupSheetOpen(false)}
      />
    </Screen>
  );
}
