"""The seller's answer to a paid order, given by her or by the staff who manage her shop."""

from sorella.accounts.models import User
from sorella.audit.entries import MANAGED_SHOP_ACTION_PREFIX, record_audit_entry
from sorella.context import Context
from sorella.core.errors import ConflictError
from sorella.orders.access import OrderRole, load_order_as, lock_order
from sorella.orders.booking import BOOKING_RETRY_WINDOW, book_pickup
from sorella.orders.cancellation import cancel_order
from sorella.orders.models import CancellationReason, Order, OrderAlertType, OrderState
from sorella.orders.transitions import OrderEvent, apply_event, can_apply_event
from sorella.shops.ownership import require_approved_owner, require_shop_access


def lock_sale(context: Context, user: User, order_id: str) -> Order:
    order = load_order_as(context, order_id, user, OrderRole.SELLER, OrderRole.MANAGER)
    lock_order(context, order)
    # The seller can have switched management off before the lock was taken.
    context.session.refresh(order.shop)
    require_shop_access(order.shop, user)
    return order


def audit_managed_action(context: Context, user: User, order: Order, verb: str) -> None:
    if user.id != order.seller_id:
        record_audit_entry(context, user.id, f"{MANAGED_SHOP_ACTION_PREFIX}{verb}", order.id)


def accept_order(context: Context, user: User, order_id: str) -> Order:
    """Accept the order and try to book its pickup. Accepting again changes nothing."""
    order = lock_sale(context, user, order_id)
    if order.state is OrderState.CANCELLED:
        raise ConflictError("order_closed", "This order has been cancelled.")
    if not can_apply_event(order, OrderEvent.ACCEPT):
        return order
    if order.is_past_deadline(context.get_time()):
        raise ConflictError("order_expired", "The time to accept this order has run out.")
    require_approved_owner(order.shop, user)
    apply_event(context, order, OrderEvent.ACCEPT)
    order.set_alert(OrderAlertType.BOOKING_FAILED, order.updated_at + BOOKING_RETRY_WINDOW)
    audit_managed_action(context, user, order, "accept_order")
    book_pickup(context, order)
    return order


def decline_order(context: Context, user: User, order_id: str) -> Order:
    """Cancel the order. Declining a cancelled order changes nothing."""
    order = lock_sale(context, user, order_id)
    if order.state is OrderState.CANCELLED:
        return order
    if not can_apply_event(order, OrderEvent.DECLINE):
        raise ConflictError("order_accepted", "This order has already been accepted.")
    cancel_order(context, order, CancellationReason.DECLINED)
    audit_managed_action(context, user, order, "decline_order")
    return order
