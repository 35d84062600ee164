"""Records pickup and delivery."""

from datetime import timedelta

from sorella.accounts.models import User
from sorella.audit.entries import record_audit_entry
from sorella.context import Context
from sorella.core.errors import ConflictError
from sorella.orders.access import check_conflict_of_interest, load_order, lock_order
from sorella.orders.models import CourierEvent, Order, OrderAlertType, OrderState
from sorella.orders.notifications import notify_delivery
from sorella.orders.transitions import OrderEvent, apply_event, can_apply_event
from sorella.shipping.events import CourierEventType

NOT_DELIVERED_ALERT_DELAY = timedelta(days=14)


def record_pickup(context: Context, order: Order) -> None:
    if can_apply_event(order, OrderEvent.PICK_UP):
        apply_event(context, order, OrderEvent.PICK_UP)
        order.set_alert(OrderAlertType.NOT_DELIVERED, order.updated_at + NOT_DELIVERED_ALERT_DELAY)


def record_delivery(context: Context, order: Order) -> None:
    """Record the pickup too if it is missing. A disputed order stays disputed."""
    record_pickup(context, order)
    if can_apply_event(order, OrderEvent.DELIVER):
        apply_event(context, order, OrderEvent.DELIVER)
        order.delivered_at = order.updated_at
        notify_delivery(context, order)
    elif order.state is OrderState.DISPUTED and order.delivered_at is None:
        order.delivered_at = context.get_time()


def record_courier_event(context: Context, order_id: str, event_type: CourierEventType) -> None:
    order = load_order(context, order_id)
    lock_order(context, order)
    if context.session.get(CourierEvent, (order.id, event_type)) is None:
        context.session.add(
            CourierEvent(order_id=order.id, event_type=event_type, received_at=context.get_time())
        )
    if event_type is CourierEventType.PICKED_UP:
        record_pickup(context, order)
    else:
        record_delivery(context, order)


def mark_delivered(context: Context, staff: User, order_id: str) -> Order:
    """Record a delivery that the courier did not report."""
    order = load_order(context, order_id)
    lock_order(context, order)
    check_conflict_of_interest(context, staff, order)
    if order.delivered_at:
        return order
    record_delivery(context, order)
    if order.delivered_at is None:
        raise ConflictError("order_not_in_transit", "This order isn’t on its way to the buyer.")
    record_audit_entry(context, staff.id, "order.mark_delivered", order.id)
    return order
