import { useState } from 'react';

import { useCreateListingMutation, useUpdateListingMutation } from '../../../data/queries/selling';
import { useResolvePhotoUrls } from '../../../data/queries/uploads';
import {
  BLANK_LISTING_VALUES,
  buildCreateRequest,
  buildNewListingDraft,
  buildUpdateRequest,
  getDefaultCondition,
  getNewListingDraftKey,
  type ListingDraft,
  type ListingValues,
  pickUnpublishedValues,
} from '../../../domain/listingForm';
import { useDraft } from '../../../store/drafts';
import type { Schemas } from '../../../types/api';
import { ListingForm } from './ListingForm';
import { PublishedListing } from './PublishedListing';

export function NewListing({ managedShop }: { managedShop?: Schemas['ManagedShopResponse'] }) {
  const draftKey = getNewListingDraftKey(managedShop?.id);
  const { getDraft } = useDraft<ListingDraft>(draftKey);
  const resolvePhotoUrls = useResolvePhotoUrls();
  const { mutateAsync: createListing } = useCreateListingMutation();
  const { mutateAsync: updateListing } = useUpdateListingMutation();
  const [baseValues, setBaseValues] = useState(BLANK_LISTING_VALUES);
  const [published, setPublished] = useState<Schemas['ListingResponse'] | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function publishListing(values: ListingValues) {
    const idempotencyKey = getDraft()?.idempotencyKey;
    const photoUrls = await resolvePhotoUrls(values.photos);
    const body = { ...buildCreateRequest(values, photoUrls), shopId: managedShop?.id };
    const listing = await createListing({ body, idempotencyKey });
    const edits = pickUnpublishedValues(values, photoUrls, listing);
    return Object.keys(edits).length > 0
      ? updateListing({ listingId: listing.id, body: buildUpdateRequest(edits, photoUrls) })
      : listing;
  }

  function startNextListing({ category, pickupAddressId }: Schemas['ListingResponse']) {
    setBaseValues({
      ...BLANK_LISTING_VALUES,
      category,
      condition: getDefaultCondition(category),
      pickupAddressId: pickupAddressId ?? '',
    });
    setPublished(null);
  }

  if (published) {
    return (
      <PublishedListing listing={published} onListAnother={() => startNextListing(published)} />
    );
  }
  return (
    <ListingForm
      mode="create"
      managedShop={managedShop}
      baseValues={baseValues}
      draftKey={draftKey}
      buildDraft={values => buildNewListingDraft(values, getDraft())}
      onSubmit={publishListing}
      onSaved={setPublished}
      error={error}
      onErrorChange={setError}
    />
  );
}
