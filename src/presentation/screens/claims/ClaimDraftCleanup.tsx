import { useEffect, useEffectEvent } from 'react';

import { useClaimQuery } from '../../../data/queries/claims';
import { useOrderQuery } from '../../../data/queries/orders';
import { CLAIM_DRAFT_PREFIX, REPLY_DRAFT_PREFIX } from '../../../domain/claimForm';
import { useDraftIds } from '../../../store/drafts';
import { useDeleteDraft } from '../../hooks/useDeleteDraft';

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

/** Deletes each unsent claim or reply, with its photos, once the server no longer accepts it. */
export function ClaimDraftCleanup() {
  const orderIds = useDraftIds(CLAIM_DRAFT_PREFIX);
  const claimIds = useDraftIds(REPLY_DRAFT_PREFIX);
  return (
    <>
      {orderIds.map(orderId => (
        <ClaimDraftExpiry key={orderId} orderId={orderId} />
      ))}
      {claimIds.map(claimId => (
        <ReplyDraftExpiry key={claimId} claimId={claimId} />
      ))}
    </>
  );
}
