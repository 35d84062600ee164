"""Books and withdraws courier pickups.

Each function expects a locked order, commits before it calls the courier, and returns with the
order locked again.
"""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

import structlog

from sorella.accounts.models import User
from sorella.context import Context
from sorella.listings.models import Category
from sorella.orders.access import lock_order
from sorella.orders.models import AddressSnapshot, Order, OrderAlertType, OrderState
from sorella.shipping.courier import CourierOrder, ShippingAddress

BOOKING_RETRY_WINDOW = timedelta(hours=2)
COURIER_RETRY_DELAY = timedelta(minutes=5)
NOT_COLLECTED_ALERT_DELAY = timedelta(days=3)

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class CourierCallError(Exception):
    pass


def call_courier(context: Context, order: Order, function: Callable[[], ResultT]) -> ResultT:
    bulkhead = context.services.courier_bulkhead
    context.session.commit()
    try:
        with bulkhead.admit_caller():
            return bulkhead.call_with_timeout(function, context.settings.provider_timeout_seconds)
    except Exception as error:
        # An adapter's error text can contain an address, so only its type is logged.
        logger.warning("courier_call_failed", order_id=order.id, error_type=type(error).__name__)
        raise CourierCallError(f"Courier call failed: order_id={order.id}") from None
    finally:
        lock_order(context, order)


def build_shipping_address(user: User, address: AddressSnapshot | None) -> ShippingAddress:
    if address is None:
        raise ValueError(f"Address snapshot is erased: user_id={user.id}")
    return ShippingAddress(
        name=user.display_name or user.public_name,
        line1=address["line1"],
        city=address["city"],
        postcode=address["postcode"],
        phone=address["phone"],
    )


def book_pickup(context: Context, order: Order) -> bool:
    """Try once to book the pickup of an accepted order, and return whether it succeeded."""
    now = context.get_time()
    # Scheduled before the call, so that a crash is retried too.
    is_in_retry_window = now < order.updated_at + BOOKING_RETRY_WINDOW
    order.courier_call_due_at = now + COURIER_RETRY_DELAY if is_in_retry_window else None
    courier_order = CourierOrder(
        id=order.id,
        reference_code=order.reference_code,
        is_perishable=order.category is Category.FOOD,
        pickup_address=build_shipping_address(order.seller, order.pickup_address),
        delivery_address=build_shipping_address(order.buyer, order.delivery_address),
    )
    try:
        booking = call_courier(context, order, lambda: context.services.courier.book(courier_order))
    except CourierCallError:
        return False

    if order.state is OrderState.CANCELLED:
        # The order was cancelled during the call, so the worker withdraws this booking.
        order.courier_call_due_at = context.get_time()
        return True
    order.courier_call_due_at = None
    order.tracking_no = booking.tracking_no
    order.pickup_starts_at = booking.pickup_starts_at
    order.pickup_ends_at = booking.pickup_ends_at
    if order.state is OrderState.ACCEPTED:
        opens_at = booking.pickup_ends_at + NOT_COLLECTED_ALERT_DELAY
        order.set_alert(OrderAlertType.NOT_COLLECTED, opens_at)
    return True


def withdraw_booking(context: Context, order: Order) -> bool:
    """Try once to withdraw the booking, and return whether it succeeded."""
    try:
        call_courier(context, order, lambda: context.services.courier.cancel_booking(order.id))
    except CourierCallError:
        return False
    return True


def rebook_pickup(context: Context, order: Order) -> bool:
    """Replace the booking of an accepted order, if it has one, and return whether it succeeded."""
    if order.tracking_no:
        if not withdraw_booking(context, order):
            return False
        if order.state is not OrderState.ACCEPTED:
            return True
        order.tracking_no = order.pickup_starts_at = order.pickup_ends_at = None
        order.set_alert(OrderAlertType.BOOKING_FAILED, context.get_time())
    return book_pickup(context, order)


def make_due_courier_call(context: Context, order: Order) -> None:
    if order.state in (OrderState.ACCEPTED, OrderState.PICKED_UP):
        # After a pickup, this fetches a booking whose response was lost.
        book_pickup(context, order)
        return
    if order.state is not OrderState.CANCELLED:
        order.courier_call_due_at = None
        return
    retry_at = context.get_time() + COURIER_RETRY_DELAY
    order.courier_call_due_at = retry_at
    # A booking that arrives during the call sets a new time, which must be kept.
    if withdraw_booking(context, order) and order.courier_call_due_at == retry_at:
        order.courier_call_due_at = None
