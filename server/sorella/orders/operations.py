"""What the charge, the refunds and the payout of an order have in common."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from sorella.context import Context
from sorella.orders.access import lock_order
from sorella.orders.models import Order, OrderAlertType, Payout
from sorella.payments.attempts import list_attempts
from sorella.payments.gateway import Transfer
from sorella.payments.guarded_call import PaymentOperation
from sorella.payments.models import PaymentAttempt
from sorella.payments.requests import RefundRequest

UNCONFIRMED_ALERT_DELAY = timedelta(hours=24)
FAILURE_COUNT_FOR_ALERT = 3
FIRST_RETRY_DELAY = timedelta(minutes=2)
MAX_RETRY_DOUBLING_COUNT = 8  # About 8.5 hours between attempts.


def find_payout(context: Context, order_id: str) -> Payout | None:
    return context.session.scalar(
        select(Payout).where(Payout.order_id == order_id).execution_options(populate_existing=True)
    )


class OrderOperation(PaymentOperation):
    """A money movement that is guarded by the lock of `order`."""

    def __init__(self, order: Order, idempotency_key: str) -> None:
        self.order = order
        self.subject_id = order.id
        self.idempotency_key = idempotency_key

    def lock_subject(self, context: Context, *, skip_locked: bool = False) -> bool:
        return lock_order(context, self.order, skip_locked=skip_locked)

    def calculate_retry_delay(self, context: Context) -> timedelta:
        attempt_count = len(list_attempts(context.session, self.idempotency_key))
        return FIRST_RETRY_DELAY * (1 << min(attempt_count, MAX_RETRY_DOUBLING_COUNT))

    def update_unconfirmed_alert(
        self, alert_type: OrderAlertType, attempts: Sequence[PaymentAttempt]
    ) -> None:
        """Open `alert_type` 24 hours after the oldest unsettled attempt, if there is one."""
        unsettled_times = [attempt.created_at for attempt in attempts if not attempt.is_settled]
        if unsettled_times:
            self.order.set_alert(alert_type, min(unsettled_times) + UNCONFIRMED_ALERT_DELAY)
        else:
            self.order.clear_alert()


class RefundOperation(OrderOperation):
    """A refund of the order's total. Subclasses extend the precondition and the effects."""

    def prepare_request(self, context: Context) -> RefundRequest:
        order = self.order
        if order.payment_ref is None or find_payout(context, order.id):
            raise RuntimeError(f"Refund requires a charge and no payout: order_id={order.id}")
        return RefundRequest(order.payment_ref, order.total_minor)

    def record_success(self, context: Context, transfer: Transfer) -> None:
        self.order.refunded_at = context.get_time()
        self.order.clear_alert()

    def record_failure(self, context: Context, attempts: Sequence[PaymentAttempt]) -> None:
        self.update_unconfirmed_alert(OrderAlertType.REFUND_UNCONFIRMED, attempts)
