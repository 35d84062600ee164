"""The orders' part of deleting an account. The caller holds the lock on the user row."""

import enum
from dataclasses import dataclass

from sqlalchemy import exists, or_, select, update

from sorella.context import Context
from sorella.orders.models import (
    OPEN_STATES,
    UNSENT_PAYOUT_STATUSES,
    Order,
    OrderState,
    Payout,
)
from sorella.payments.models import PaymentAttempt


class OrderBlockerType(enum.StrEnum):
    OPEN_ORDER = "open_order"
    # Another member has an unpaid order, which the seller cannot open. It ends in 30 minutes.
    CHECKOUT_IN_PROGRESS = "checkout_in_progress"
    REFUND_PENDING = "refund_pending"
    PAYOUT_PENDING = "payout_pending"


@dataclass(frozen=True)
class OrderBlocker:
    type: OrderBlockerType
    order: Order


def get_blocker_type(order: Order, user_id: str) -> OrderBlockerType:
    if order.state is OrderState.CANCELLED:
        return OrderBlockerType.REFUND_PENDING
    if order.state is OrderState.COMPLETED:
        return OrderBlockerType.PAYOUT_PENDING
    if order.state is OrderState.PENDING_PAYMENT and order.seller_id == user_id:
        return OrderBlockerType.CHECKOUT_IN_PROGRESS
    return OrderBlockerType.OPEN_ORDER


def list_deletion_blockers(context: Context, user_id: str) -> list[OrderBlocker]:
    """List her open orders, and those with money not yet refunded or paid out to her."""
    has_unsettled_attempt = exists().where(
        PaymentAttempt.subject_id == Order.id, PaymentAttempt.reconcile_at.is_not(None)
    )
    may_be_owed_refund = (Order.state == OrderState.CANCELLED) & or_(
        Order.refund_due_at.is_not(None), has_unsettled_attempt
    )
    is_owed_payout = Order.payout.has(Payout.status.in_(UNSENT_PAYOUT_STATUSES))
    is_open = Order.state.in_(OPEN_STATES)
    orders = context.session.scalars(
        select(Order)
        .where(
            or_(
                (Order.buyer_id == user_id) & (is_open | may_be_owed_refund),
                (Order.seller_id == user_id) & (is_open | is_owed_payout),
            )
        )
        .order_by(Order.created_at)
    )
    return [OrderBlocker(get_blocker_type(order, user_id), order) for order in orders]


def erase_member_from_orders(context: Context, user_id: str) -> None:
    """Erase her address snapshots and card label. Names are read from her user and shop rows."""
    context.session.execute(
        update(Order)
        .where(Order.buyer_id == user_id)
        .values(delivery_address=None, payment_method_label=None)
    )
    context.session.execute(
        update(Order).where(Order.seller_id == user_id).values(pickup_address=None)
    )
