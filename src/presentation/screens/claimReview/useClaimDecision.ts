import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorCode, getErrorMessage } from '../../../data/api/ApiError';
import { useDecideClaimMutation } from '../../../data/queries/claims';
import { useFormatMoney } from '../../../data/queries/config';
import { useMe } from '../../../data/queries/me';
import type { ClaimReview } from '../../../domain/claims';
import type { Schemas } from '../../../types/api';
import { useShowToast } from '../../components/Toast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ScreenProps } from '../../navigation/routes';

type DecisionRequest = Schemas['ClaimDecisionRequest'];
type Decision = DecisionRequest['decision'];

/** Refusals that the refetched review explains, so the sheet closes to uncover it. */
const REVIEW_STATE_ERROR_CODES: unknown[] = [
  'claim_already_decided',
  'conflict_of_interest',
  'delivery_not_recorded',
  'refund_in_progress',
  'refund_refused',
  'refund_unconfirmed',
];

export function useClaimDecision(review: ClaimReview) {
  const navigation = useNavigation<ScreenProps<'ClaimReview'>['navigation']>();
  const staffId = useMe().id;
  const formatMoney = useFormatMoney();
  const showToast = useShowToast();
  const mutation = useDecideClaimMutation(review.id);
  const [chosenDecision, setChosenDecision] = useState<Decision | null>(null);

  // A colleague's action, seen by polling, closes the sheet for good.
  if (chosenDecision && !mutation.isPending && !review.allowedActions.includes(chosenDecision)) {
    setChosenDecision(null);
  }

  function chooseDecision(decision: Decision) {
    mutation.reset();
    setChosenDecision(decision);
  }

  function openNextClaim({ nextClaimId }: ClaimReview) {
    if (nextClaimId) {
      navigation.replace('ClaimReview', { claimId: nextClaimId });
    } else {
      navigation.popTo('ClaimQueue');
    }
  }

  function handleDecided(decidedReview: ClaimReview) {
    const { decidedBy, status, order, nextClaimId } = decidedReview;
    if (decidedBy !== staffId) {
      showToast('A colleague has already decided this claim.');
      return;
    }
    const outcome =
      status === 'refunded' ? `${formatMoney(order.totalMinor)} refunded.` : 'Claim rejected.';
    showToast(nextClaimId ? `${outcome} Here is the next claim.` : outcome);
    openNextClaim(decidedReview);
  }

  function handleError(error: unknown) {
    if (REVIEW_STATE_ERROR_CODES.includes(getErrorCode(error))) {
      setChosenDecision(null);
      showToast(getErrorMessage(error));
    }
  }

  const submitDecision = useExclusiveAction((request: DecisionRequest) =>
    // The sheet shows a failure from `mutation.error`.
    mutation
      .mutateAsync(request, { onSuccess: handleDecided, onError: handleError })
      .catch(() => {}),
  );

  function getSheetProps(decision: Decision) {
    return {
      isOpen: chosenDecision === decision,
      // A sheet reports its closing late, when the other one may already be open.
      onClose: () => setChosenDecision(current => (current === decision ? null : current)),
      isBusy: mutation.isPending,
      error: mutation.error,
    };
  }

  return {
    chooseDecision,
    openNextClaim: () => openNextClaim(review),
    submitDecision,
    getSheetProps,
  };
}
