"""The order state machine."""

import enum
from datetime import timedelta

from sorella.context import Context
from sorella.listings.models import Category
from sorella.orders.models import FINAL_STATES, Order, OrderSection, OrderState, TimelineEntry

PAYMENT_WINDOW = timedelta(minutes=30)
ACCEPTANCE_WINDOW = timedelta(hours=48)
FOOD_ACCEPTANCE_WINDOW = timedelta(hours=24)
PROTECTION_WINDOW = timedelta(days=3)


class OrderEvent(enum.StrEnum):
    PAY = "pay"
    ACCEPT = "accept"
    DECLINE = "decline"
    PICK_UP = "pick_up"
    DELIVER = "deliver"
    CONFIRM = "confirm"
    # The deadline of the current state has passed.
    EXPIRE = "expire"
    CANCEL_DELIVERY = "cancel_delivery"
    OPEN_CLAIM = "open_claim"
    REFUND_CLAIM = "refund_claim"
    REJECT_CLAIM = "reject_claim"


TRANSITIONS: dict[tuple[OrderState, OrderEvent], OrderState] = {
    (OrderState.PENDING_PAYMENT, OrderEvent.PAY): OrderState.PAID,
    (OrderState.PENDING_PAYMENT, OrderEvent.EXPIRE): OrderState.CANCELLED,
    (OrderState.PAID, OrderEvent.ACCEPT): OrderState.ACCEPTED,
    (OrderState.PAID, OrderEvent.DECLINE): OrderState.CANCELLED,
    (OrderState.PAID, OrderEvent.EXPIRE): OrderState.CANCELLED,
    (OrderState.ACCEPTED, OrderEvent.PICK_UP): OrderState.PICKED_UP,
    (OrderState.ACCEPTED, OrderEvent.CANCEL_DELIVERY): OrderState.CANCELLED,
    (OrderState.PICKED_UP, OrderEvent.DELIVER): OrderState.DELIVERED,
    (OrderState.PICKED_UP, OrderEvent.CANCEL_DELIVERY): OrderState.CANCELLED,
    (OrderState.PICKED_UP, OrderEvent.OPEN_CLAIM): OrderState.DISPUTED,
    (OrderState.DELIVERED, OrderEvent.CONFIRM): OrderState.COMPLETED,
    (OrderState.DELIVERED, OrderEvent.EXPIRE): OrderState.COMPLETED,
    (OrderState.DELIVERED, OrderEvent.OPEN_CLAIM): OrderState.DISPUTED,
    (OrderState.DISPUTED, OrderEvent.REFUND_CLAIM): OrderState.REFUNDED,
    (OrderState.DISPUTED, OrderEvent.REJECT_CLAIM): OrderState.COMPLETED,
}


class InvalidTransitionError(Exception):
    """A programming error: callers check `can_apply_event` and refuse in the member's words."""

    def __init__(self, order: Order, event: OrderEvent) -> None:
        super().__init__(
            f"Invalid order transition: order_id={order.id}, "
            f"state={order.state.value!r}, event={event.value!r}"
        )


def can_apply_event(order: Order, event: OrderEvent) -> bool:
    return (order.state, event) in TRANSITIONS


def apply_event(context: Context, order: Order, event: OrderEvent) -> None:
    """Move the locked `order` to its next state."""
    if not can_apply_event(order, event):
        raise InvalidTransitionError(order, event)
    enter_state(context, order, TRANSITIONS[order.state, event])


def enter_state(context: Context, order: Order, state: OrderState) -> None:
    """Set `state` with its deadline and timeline entry, and end the previous state's alert."""
    now = context.get_time()
    order.state = state
    order.updated_at = now
    duration = get_state_duration(order)
    order.deadline_at = now + duration if duration else None
    order.clear_alert()
    update_sections(order)
    order.timeline.append(TimelineEntry(state=state, at=now))


def get_state_duration(order: Order) -> timedelta | None:
    is_food = order.category is Category.FOOD
    return {
        OrderState.PENDING_PAYMENT: PAYMENT_WINDOW,
        OrderState.PAID: FOOD_ACCEPTANCE_WINDOW if is_food else ACCEPTANCE_WINDOW,
        OrderState.DELIVERED: PROTECTION_WINDOW,
    }.get(order.state)


def update_sections(order: Order) -> None:
    default_section = (
        OrderSection.FINISHED if order.state in FINAL_STATES else OrderSection.IN_PROGRESS
    )
    needs_buyer = order.state in (OrderState.PENDING_PAYMENT, OrderState.DELIVERED)
    needs_seller = order.state is OrderState.PAID or (
        order.state is OrderState.DISPUTED and not order.has_seller_replied
    )
    order.buyer_section = OrderSection.NEEDS_YOU if needs_buyer else default_section
    if order.paid_at:
        order.seller_section = OrderSection.NEEDS_YOU if needs_seller else default_section
