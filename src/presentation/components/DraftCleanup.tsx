import { useEffect, useEffectEvent } from 'react';

import { getErrorCode } from '../../data/api/ApiError';
import { useClaimQuery } from '../../data/queries/claims';
import { useListingQuery } from '../../data/queries/listings';
import { useOrderQuery } from '../../data/queries/orders';
import { CLAIM_DRAFT_PREFIX, REPLY_DRAFT_PREFIX } from '../../domain/claimForm';
import { LISTING_EDIT_DRAFT_PREFIX } from '../../domain/listingForm';
import { useDraftIds } from '../../store/drafts';
import { useDeleteDraft } from '../hooks/useDeleteDraft';

function useDraftExpiry(draftKey: string, hasExpired: boolean) {
  const deleteDraft = useEffectEvent(useDeleteDraft(draftKey));
  useEffect(() => {
    if (hasExpired) {
      deleteDraft();
    }
  }, [hasExpired]);
}

function ClaimDraftExpiry({ orderId }: { orderId: string }) {
  const { data: order, isFetchedAfterMount, isSuccess } = useOrderQuery(orderId);
  // An order restored from the phone's cache can date from before its pickup.
  const hasExpired =
    isFetchedAfterMount && isSuccess && !order.allowedActions.includes('open_claim');
  useDraftExpiry(CLAIM_DRAFT_PREFIX + orderId, hasExpired);
  return null;
}

function ReplyDraftExpiry({ claimId }: { claimId: string }) {
  const { data: claim } = useClaimQuery(claimId, { isPolling: false });
  useDraftExpiry(REPLY_DRAFT_PREFIX + claimId, claim?.allowedActions.includes('reply') === false);
  return null;
}

function ListingEditExpiry({ listingId }: { listingId: string }) {
  const { data: listing, error } = useListingQuery(listingId);
  const isRemoved = listing?.state === 'removed' || getErrorCode(error) === 'not_found';
  useDraftExpiry(LISTING_EDIT_DRAFT_PREFIX + listingId, isRemoved);
  return null;
}

/** Deletes each unsent claim, reply or listing edit, with its photos, once it cannot be sent. */
export function DraftCleanup() {
  const orderIds = useDraftIds(CLAIM_DRAFT_PREFIX);
  const claimIds = useDraftIds(REPLY_DRAFT_PREFIX);
  const listingIds = useDraftIds(LISTING_EDIT_DRAFT_PREFIX);
  return (
    <>
      {orderIds.map(orderId => (
        <ClaimDraftExpiry key={orderId} orderId={orderId} />
      ))}
      {claimIds.map(claimId => (
        <ReplyDraftExpiry key={claimId} claimId={claimId} />
      ))}
      {listingIds.map(listingId => (
        <ListingEditExpiry key={listingId} listingId={listingId} />
      ))}
    </>
  );
}
