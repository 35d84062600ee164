"""The claim's part of the guarded refund call."""

from collections.abc import Sequence

from sorella.audit.entries import record_audit_entry
from sorella.claims.access import lock_claim
from sorella.claims.models import Claim, ClaimStatus
from sorella.claims.notifications import notify_claim_refunded
from sorella.context import Context
from sorella.core.errors import ConflictError
from sorella.orders.disputes import DisputeRefund
from sorella.orders.models import OrderAlertType
from sorella.orders.operations import FAILURE_COUNT_FOR_ALERT
from sorella.payments.attempts import have_all_failed, list_attempts
from sorella.payments.gateway import Transfer
from sorella.payments.models import PaymentAttempt
from sorella.payments.requests import RefundRequest


class ClaimAlreadyDecidedError(ConflictError):
    def __init__(self, claim: Claim) -> None:
        super().__init__("claim_already_decided", f"This claim has already been {claim.status}.")


class ClaimRefund(DisputeRefund):
    """`staff_id` is None during reconciliation, which records a refund but never sends one."""

    def __init__(self, claim: Claim, staff_id: str | None = None) -> None:
        super().__init__(claim.order, idempotency_key=claim.id)
        self.claim = claim
        self.staff_id = staff_id

    def lock_subject(self, context: Context, *, skip_locked: bool = False) -> bool:
        return lock_claim(context, self.claim, skip_locked=skip_locked)

    def prepare_request(self, context: Context) -> RefundRequest:
        if not self.claim.is_open:
            raise ClaimAlreadyDecidedError(self.claim)
        record_audit_entry(context, self.staff_id, "claim.request_refund", self.claim.id)
        return super().prepare_request(context)

    def record_success(self, context: Context, transfer: Transfer) -> None:
        super().record_success(context, transfer)
        last_sender_id = list_attempts(context.session, self.idempotency_key)[-1].actor_id
        self.claim.close(ClaimStatus.REFUNDED, self.staff_id or last_sender_id, context.get_time())
        record_audit_entry(context, self.staff_id, "claim.refund", self.claim.id)
        notify_claim_refunded(context, self.order)

    def record_failure(self, context: Context, attempts: Sequence[PaymentAttempt]) -> None:
        super().record_failure(context, attempts)
        if len(attempts) >= FAILURE_COUNT_FOR_ALERT and have_all_failed(attempts):
            opens_at = attempts[FAILURE_COUNT_FOR_ALERT - 1].created_at
            self.order.set_alert(OrderAlertType.REFUND_FAILED, opens_at)
