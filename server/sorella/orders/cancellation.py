"""Cancels an order and refunds it."""

from collections.abc import Sequence

from sorella.context import Context
from sorella.orders.models import CancellationReason, Order, OrderAlertType, OrderState
from sorella.orders.notifications import notify_cancellation, notify_refund
from sorella.orders.operations import FAILURE_COUNT_FOR_ALERT, RefundOperation
from sorella.orders.stock import lock_listing, release_reservation, restore_stock
from sorella.orders.transitions import OrderEvent, apply_event
from sorella.payments.gateway import Transfer
from sorella.payments.models import OperationType, PaymentAttempt
from sorella.payments.requests import RefundRequest

CANCELLATION_EVENTS = {
    CancellationReason.PAYMENT_EXPIRED: OrderEvent.EXPIRE,
    CancellationReason.ACCEPTANCE_EXPIRED: OrderEvent.EXPIRE,
    CancellationReason.DECLINED: OrderEvent.DECLINE,
    CancellationReason.DELIVERY_FAILED: OrderEvent.CANCEL_DELIVERY,
}


def cancel_order(context: Context, order: Order, reason: CancellationReason) -> None:
    """Cancel the locked `order`. The worker sends the refund and withdraws the booking."""
    # Writing the state takes a shared foreign-key lock on the listing. Two cancellations that
    # both held it would deadlock when they restore stock.
    lock_listing(context, order.listing_id)
    previous_state = order.state
    apply_event(context, order, CANCELLATION_EVENTS[reason])
    order.cancellation_reason = reason
    if previous_state is OrderState.PENDING_PAYMENT:
        release_reservation(context, order)
        return
    # After pickup the seller no longer has the item.
    restore_stock(context, order, should_pause=previous_state is OrderState.PICKED_UP)
    order.refund_due_at = context.get_time()
    if previous_state is not OrderState.PAID:
        order.courier_call_due_at = context.get_time()
    notify_cancellation(context, order, reason)


class CancellationRefund(RefundOperation):
    operation_type = OperationType.CANCELLATION_REFUND

    def __init__(self, order: Order) -> None:
        super().__init__(order, f"cancel-{order.id}")

    def prepare_request(self, context: Context) -> RefundRequest:
        order = self.order
        if order.state is not OrderState.CANCELLED:
            raise RuntimeError(f"Order is not cancelled: order_id={order.id}, state={order.state}")
        # Scheduled before the call, so that a crash is retried too.
        order.refund_due_at = context.get_time() + self.calculate_retry_delay(context)
        return super().prepare_request(context)

    def record_success(self, context: Context, transfer: Transfer) -> None:
        super().record_success(context, transfer)
        self.order.refund_due_at = None
        notify_refund(context, self.order)

    def record_failure(self, context: Context, attempts: Sequence[PaymentAttempt]) -> None:
        if len(attempts) < FAILURE_COUNT_FOR_ALERT:
            super().record_failure(context, attempts)
            return
        is_refused = attempts[-1].reason is not None
        self.order.set_alert(
            OrderAlertType.REFUND_FAILED if is_refused else OrderAlertType.REFUND_UNCONFIRMED,
            attempts[FAILURE_COUNT_FOR_ALERT - 1].created_at,
        )
