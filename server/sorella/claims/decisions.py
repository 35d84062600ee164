"""A staff decision: refund the buyer, or reject the claim and pay the seller."""

from sorella.accounts.models import User
from sorella.audit.entries import record_audit_entry
from sorella.claims.access import get_claim_for_staff, lock_claim
from sorella.claims.guards import find_reject_blocker
from sorella.claims.models import Claim, ClaimStatus
from sorella.claims.notifications import notify_claim_rejected
from sorella.claims.refund import ClaimAlreadyDecidedError, ClaimRefund
from sorella.claims.schemas import ClaimDecisionRequest, DecisionBlocker
from sorella.context import Context
from sorella.core.errors import ApiError, ConflictError, InvalidFieldsError
from sorella.orders.access import check_conflict_of_interest
from sorella.orders.completion import complete_order
from sorella.orders.transitions import OrderEvent
from sorella.payments.guarded_call import execute_payment
from sorella.payments.models import AttemptStatus

BLOCKER_MESSAGES = {
    DecisionBlocker.REFUND_IN_PROGRESS: "A refund is being sent right now. Wait for its result.",
    DecisionBlocker.REFUND_UNCONFIRMED: (
        "A refund may have gone through, so this claim can’t be rejected yet."
    ),
    DecisionBlocker.DELIVERY_NOT_RECORDED: "Mark the order delivered before you reject the claim.",
}


class DecisionBlockedError(ConflictError):
    def __init__(self, blocker: DecisionBlocker) -> None:
        super().__init__(blocker.value, BLOCKER_MESSAGES[blocker])


def decide_claim(
    context: Context, staff: User, claim_id: str, request: ClaimDecisionRequest
) -> Claim:
    claim = get_claim_for_staff(context, claim_id)
    if request.decision == "refund":
        refund_claim(context, staff, claim)
    elif request.reason:
        reject_claim(context, staff, claim, request.reason)
    else:
        raise InvalidFieldsError({"reason": "Give a reason. Both members will see it."})
    return claim


def refund_claim(context: Context, staff: User, claim: Claim) -> None:
    """Refund the order's total at most once. Commits, and raises unless the refund is confirmed."""
    check_conflict_of_interest(context, staff, claim.order)
    outcome = execute_payment(context, ClaimRefund(claim, staff.id), staff.id)
    match outcome.status:
        case AttemptStatus.PENDING:
            raise DecisionBlockedError(DecisionBlocker.REFUND_IN_PROGRESS)
        case AttemptStatus.FAILED:
            raise ApiError(502, "refund_refused", f"The refund was refused. {outcome.reason}")
        case AttemptStatus.UNKNOWN:
            raise ApiError(
                504,
                "refund_unconfirmed",
                "The payment provider hasn’t confirmed the refund. Retrying is safe.",
            )


def reject_claim(context: Context, staff: User, claim: Claim, reason: str) -> None:
    """Complete the order and schedule its payout. Repeating a rejection changes nothing."""
    check_conflict_of_interest(context, staff, claim.order)
    lock_claim(context, claim)
    if claim.status is ClaimStatus.REJECTED:
        return
    if claim.status is ClaimStatus.REFUNDED:
        raise ClaimAlreadyDecidedError(claim)
    if blocker := find_reject_blocker(context, claim):
        raise DecisionBlockedError(blocker)

    claim.close(ClaimStatus.REJECTED, staff.id, context.get_time())
    claim.reject_reason = reason
    complete_order(context, claim.order, OrderEvent.REJECT_CLAIM)
    record_audit_entry(context, staff.id, "claim.reject", claim.id)
    notify_claim_rejected(context, claim.order, reason)
