import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useUpdateListingMutation } from '../../../data/queries/selling';
import { useResolvePhotoUrls } from '../../../data/queries/uploads';
import {
  buildUpdateRequest,
  LISTING_EDIT_DRAFT_PREFIX,
  type ListingDraft,
  type ListingValues,
  pickChangedValues,
  toListingValues,
} from '../../../domain/listingForm';
import type { Schemas } from '../../../types/api';
import { useShowToast } from '../../components/Toast';
import { ListingForm } from './ListingForm';

interface Props {
  listing: Schemas['ListingResponse'];
  managedShop?: Schemas['ManagedShopResponse'];
}

export function EditListing({ listing, managedShop }: Props) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const resolvePhotoUrls = useResolvePhotoUrls();
  const { mutateAsync: updateListing } = useUpdateListingMutation();
  const [error, setError] = useState<unknown>(null);
  const savedValues = toListingValues(listing);

  function buildDraft(values: ListingValues): ListingDraft | undefined {
    const changes = pickChangedValues(values, savedValues);
    return Object.keys(changes).length > 0 ? changes : undefined;
  }

  async function saveChanges(values: ListingValues) {
    const changes = buildDraft(values);
    if (!changes) {
      return listing;
    }
    const body = buildUpdateRequest(changes, await resolvePhotoUrls(values.photos));
    return updateListing({ listingId: listing.id, body });
  }

  function closeForm({ proposedPriceMinor }: Schemas['ListingResponse']) {
    const isAwaitingOwner = managedShop && proposedPriceMinor !== null;
    showToast(isAwaitingOwner ? 'Saved. The seller confirms the price.' : 'Changes saved.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ListingForm
      // The draft holds only her changes, so remounting lays them over the newer listing.
      key={listing.updatedAt}
      mode="edit"
      managedShop={managedShop}
      baseValues={savedValues}
      draftKey={LISTING_EDIT_DRAFT_PREFIX + listing.id}
      buildDraft={buildDraft}
      onSubmit={saveChanges}
      onSaved={closeForm}
      error={error}
      onErrorChange={setError}
    />
  );
}
