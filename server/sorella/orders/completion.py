"""Completes an order and schedules its payout."""

import uuid
from datetime import timedelta

from sqlalchemy import update

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.errors import ConflictError
from sorella.orders.access import OrderRole, load_order_as, lock_order
from sorella.orders.models import Order, OrderState, Payout, PayoutStatus
from sorella.orders.transitions import OrderEvent, apply_event, can_apply_event
from sorella.shops.models import Shop

PAYOUT_DELAY = timedelta(days=1)


def complete_order(context: Context, order: Order, event: OrderEvent) -> None:
    """Complete the locked `order` through `event`: CONFIRM, EXPIRE or REJECT_CLAIM."""
    apply_event(context, order, event)
    due_at = context.get_time() + PAYOUT_DELAY
    context.session.add(
        Payout(
            # The id is the idempotency key. Deriving it keeps an order that completes again,
            # after the database is restored from a backup, from being paid out twice.
            id=str(uuid.uuid5(uuid.UUID(order.id), "payout")),
            order_id=order.id,
            seller_id=order.seller_id,
            amount_minor=order.net_minor,
            status=PayoutStatus.SCHEDULED,
            due_at=due_at,
            next_attempt_at=due_at,
        )
    )
    context.session.execute(
        update(Shop).where(Shop.id == order.shop_id).values(sale_count=Shop.sale_count + 1)
    )


def confirm_order(context: Context, buyer: User, order_id: str) -> Order:
    order = load_order_as(context, order_id, buyer, OrderRole.BUYER)
    lock_order(context, order)
    if can_apply_event(order, OrderEvent.CONFIRM):
        complete_order(context, order, OrderEvent.CONFIRM)
    elif order.state is OrderState.DISPUTED:
        raise ConflictError("order_disputed", "You’ve reported a problem, and we’re reviewing it.")
    elif order.state in (OrderState.CANCELLED, OrderState.REFUNDED):
        raise ConflictError("order_closed", f"This order was {order.state}.")
    elif order.state is not OrderState.COMPLETED:
        raise ConflictError("order_not_delivered", "You can confirm once it has been delivered.")
    return order
