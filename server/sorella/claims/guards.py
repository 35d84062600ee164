"""What staff may do with a claim. The decision enforces it, and the review screen shows it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sorella.accounts.models import User
from sorella.claims.models import Claim
from sorella.claims.schemas import ClaimAction, ClaimRefundStatus, DecisionBlocker
from sorella.context import Context
from sorella.orders.access import has_conflict_of_interest
from sorella.orders.operations import UNCONFIRMED_ALERT_DELAY
from sorella.payments.attempts import has_succeeded, have_all_failed, list_attempts
from sorella.payments.models import AttemptStatus, PaymentAttempt


@dataclass(frozen=True)
class StaffOptions:
    allowed_actions: list[ClaimAction]
    refund_blocker: DecisionBlocker | None = None
    reject_blocker: DecisionBlocker | None = None


def has_pending_attempt(attempts: Sequence[PaymentAttempt], now: datetime) -> bool:
    return any(attempt.get_status(now) is AttemptStatus.PENDING for attempt in attempts)


def find_reject_blocker(context: Context, claim: Claim) -> DecisionBlocker | None:
    """A rejection pays the seller, so it needs proof of delivery and that no refund moved."""
    attempts = list_attempts(context.session, claim.id)
    if has_pending_attempt(attempts, context.get_time()):
        return DecisionBlocker.REFUND_IN_PROGRESS
    # Every attempt counts: one that timed out can be applied after a later one was refused.
    if not have_all_failed(attempts):
        return DecisionBlocker.REFUND_UNCONFIRMED
    if claim.order.delivered_at is None:
        return DecisionBlocker.DELIVERY_NOT_RECORDED
    return None


def get_staff_options(context: Context, staff: User, claim: Claim) -> StaffOptions:
    if not claim.is_open:
        return StaffOptions([])
    if has_conflict_of_interest(context, staff, claim.order):
        blocker = DecisionBlocker.CONFLICT_OF_INTEREST
        return StaffOptions([], refund_blocker=blocker, reject_blocker=blocker)
    reject_blocker = find_reject_blocker(context, claim)
    refund_blocker = (
        reject_blocker if reject_blocker is DecisionBlocker.REFUND_IN_PROGRESS else None
    )
    conditions = {
        ClaimAction.REFUND: refund_blocker is None,
        ClaimAction.REJECT: reject_blocker is None,
        ClaimAction.MARK_DELIVERED: claim.order.delivered_at is None,
    }
    allowed_actions = [action for action, is_allowed in conditions.items() if is_allowed]
    return StaffOptions(allowed_actions, refund_blocker, reject_blocker)


def summarize_attempts(attempts: Sequence[PaymentAttempt], now: datetime) -> ClaimRefundStatus:
    """`attempts` are those of one claim, oldest first."""
    if not attempts:
        return ClaimRefundStatus.NONE
    if has_succeeded(attempts):
        return ClaimRefundStatus.SUCCEEDED
    if has_pending_attempt(attempts, now):
        return ClaimRefundStatus.IN_PROGRESS
    if oldest_unknown := next((attempt for attempt in attempts if not attempt.is_settled), None):
        is_overdue = now - oldest_unknown.created_at >= UNCONFIRMED_ALERT_DELAY
        return ClaimRefundStatus.OVERDUE if is_overdue else ClaimRefundStatus.UNCONFIRMED
    is_refused = attempts[-1].reason is not None
    return ClaimRefundStatus.REFUSED if is_refused else ClaimRefundStatus.NOT_APPLIED
