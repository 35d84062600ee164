"""Charges the buyer."""

from collections.abc import Sequence

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.errors import ApiError, ConflictError
from sorella.orders.access import OrderRole, load_order_as
from sorella.orders.checkout import check_purchase
from sorella.orders.models import Order, OrderAlertType, OrderState
from sorella.orders.notifications import notify_sale
from sorella.orders.operations import OrderOperation
from sorella.orders.stock import lock_listing, release_reservation, reserve_stock
from sorella.orders.transitions import OrderEvent, apply_event, can_apply_event
from sorella.payments.attempts import have_all_failed
from sorella.payments.gateway import PaymentMethod, Transfer
from sorella.payments.guarded_call import execute_payment
from sorella.payments.models import AttemptStatus, OperationType, PaymentAttempt
from sorella.payments.requests import ChargeRequest


class Charge(OrderOperation):
    operation_type = OperationType.CHARGE

    def __init__(self, order: Order) -> None:
        super().__init__(order, order.id)

    def prepare_request(self, context: Context) -> ChargeRequest:
        order = self.order
        if not can_apply_event(order, OrderEvent.PAY) or order.is_past_deadline(context.get_time()):
            raise ConflictError(
                "order_expired", "The time to pay has run out. Open the listing to buy it again."
            )
        listing = lock_listing(context, order.listing_id)
        check_purchase(context, order.buyer, order.seller, listing)
        reserve_stock(context, order, listing)
        return ChargeRequest(order.id, order.buyer_id, order.total_minor, order.currency)

    def record_success(self, context: Context, transfer: Transfer) -> None:
        order = self.order
        order.payment_ref = transfer.reference
        order.payment_method_label = transfer.method_label
        if order.state is OrderState.CANCELLED:
            # The order expired while the charge was in progress.
            order.refund_due_at = context.get_time()
            order.clear_alert()
            return
        release_reservation(context, order, is_sold=True)
        order.paid_at = context.get_time()
        apply_event(context, order, OrderEvent.PAY)
        notify_sale(context, order)

    def record_failure(self, context: Context, attempts: Sequence[PaymentAttempt]) -> None:
        self.update_unconfirmed_alert(OrderAlertType.CHARGE_UNCONFIRMED, attempts)
        if have_all_failed(attempts):
            release_reservation(context, self.order)


def pay_order(context: Context, buyer: User, order_id: str) -> Order:
    order = load_order_as(context, order_id, buyer, OrderRole.BUYER)
    outcome = execute_payment(context, Charge(order), buyer.id)
    match outcome.status:
        case AttemptStatus.FAILED:
            raise ApiError(402, "payment_declined", outcome.reason or "Your payment was declined.")
        case AttemptStatus.PENDING:
            raise ConflictError(
                "payment_in_progress", "Your payment is going through. Check again in a moment."
            )
        case AttemptStatus.UNKNOWN:
            raise ApiError(
                504,
                "payment_unconfirmed",
                "We couldn’t confirm your payment. It’s safe to retry: you’ll only pay once.",
            )
    return order


def fetch_payment_method(context: Context, payer: User) -> PaymentMethod:
    # Frees the database connection for the duration of the call.
    context.session.commit()
    return context.services.gateway_bulkhead.call_provider(
        lambda: context.services.payment_gateway.get_payment_method(payer.id),
        context.settings.provider_timeout_seconds,
    )
