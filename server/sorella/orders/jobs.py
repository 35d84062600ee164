"""The worker's sweeps over orders."""

from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute

from sorella.context import Context
from sorella.core.jobs import Job, process_due_rows
from sorella.orders.access import load_order, lock_order
from sorella.orders.booking import make_due_courier_call
from sorella.orders.cancellation import CancellationRefund, cancel_order
from sorella.orders.charges import Charge
from sorella.orders.completion import complete_order
from sorella.orders.models import CancellationReason, Order, OrderState, Payout
from sorella.orders.notifications import notify_missing_payout_account
from sorella.orders.payouts import PayoutOperation
from sorella.orders.transitions import OrderEvent
from sorella.payments.guarded_call import execute_payment
from sorella.payments.models import OperationType
from sorella.payments.reconciliation import OperationLoader, reconcile_attempts

OPERATION_LOADERS: dict[OperationType, OperationLoader] = {
    OperationType.CHARGE: lambda context, order_id: Charge(load_order(context, order_id)),
    OperationType.CANCELLATION_REFUND: lambda context, order_id: CancellationRefund(
        load_order(context, order_id)
    ),
    OperationType.PAYOUT: lambda context, order_id: PayoutOperation(
        context, load_order(context, order_id)
    ),
}


def select_due_ids(
    context: Context,
    id_column: InstrumentedAttribute[str],
    due_column: InstrumentedAttribute[datetime | None],
) -> Select[str]:
    return select(id_column).where(due_column <= context.get_time()).order_by(due_column)


def is_due(context: Context, due_at: datetime | None) -> bool:
    return due_at is not None and due_at <= context.get_time()


def expire_order(context: Context, order_id: str) -> None:
    order = load_order(context, order_id)
    if not lock_order(context, order, skip_locked=True) or not is_due(context, order.deadline_at):
        return
    if order.state is OrderState.DELIVERED:
        complete_order(context, order, OrderEvent.EXPIRE)
    elif order.state is OrderState.PAID:
        cancel_order(context, order, CancellationReason.ACCEPTANCE_EXPIRED)
    else:
        cancel_order(context, order, CancellationReason.PAYMENT_EXPIRED)


def send_refund(context: Context, order_id: str) -> None:
    order = load_order(context, order_id)
    if lock_order(context, order, skip_locked=True) and is_due(context, order.refund_due_at):
        execute_payment(context, CancellationRefund(order))


def send_payout(context: Context, order_id: str) -> None:
    operation = PayoutOperation(context, load_order(context, order_id))
    payout = operation.payout
    is_locked = operation.lock_subject(context, skip_locked=True)
    if not is_locked or not is_due(context, payout.next_attempt_at):
        return
    if operation.fetch_account_ref(context):
        execute_payment(context, operation)
    else:
        payout.next_attempt_at = None
        notify_missing_payout_account(context, operation.order)


def contact_courier(context: Context, order_id: str) -> None:
    order = load_order(context, order_id)
    if lock_order(context, order, skip_locked=True) and is_due(context, order.courier_call_due_at):
        make_due_courier_call(context, order)


def expire_due_orders(context: Context) -> None:
    process_due_rows(context, select_due_ids(context, Order.id, Order.deadline_at), expire_order)


def reconcile_order_payments(context: Context) -> None:
    for operation_type, load_operation in OPERATION_LOADERS.items():
        reconcile_attempts(context, operation_type, load_operation)


def send_due_refunds(context: Context) -> None:
    process_due_rows(context, select_due_ids(context, Order.id, Order.refund_due_at), send_refund)


def send_due_payouts(context: Context) -> None:
    due_ids = select_due_ids(context, Payout.order_id, Payout.next_attempt_at)
    process_due_rows(context, due_ids, send_payout)


def make_due_courier_calls(context: Context) -> None:
    due_ids = select_due_ids(context, Order.id, Order.courier_call_due_at)
    process_due_rows(context, due_ids, contact_courier)


TIMER_JOBS: list[Job] = [expire_due_orders]
PAYMENT_JOBS: list[Job] = [reconcile_order_payments, send_due_refunds, send_due_payouts]
COURIER_JOBS: list[Job] = [make_due_courier_calls]
