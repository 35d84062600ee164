from itertools import product

import pytest

from sorella.listings.models import Category
from sorella.orders.models import Order, OrderState
from sorella.orders.transitions import (
    InvalidTransitionError,
    OrderEvent,
    apply_event,
    can_apply_event,
)

EXPECTED_TRANSITIONS = [
    ("pending_payment", "pay", "paid"),
    ("pending_payment", "expire", "cancelled"),
    ("paid", "accept", "accepted"),
    ("paid", "decline", "cancelled"),
    ("paid", "expire", "cancelled"),
    ("accepted", "pick_up", "picked_up"),
    ("accepted", "cancel_delivery", "cancelled"),
    ("picked_up", "deliver", "delivered"),
    ("picked_up", "cancel_delivery", "cancelled"),
    ("picked_up", "open_claim", "disputed"),
    ("delivered", "confirm", "completed"),
    ("delivered", "expire", "completed"),
    ("delivered", "open_claim", "disputed"),
    ("disputed", "refund_claim", "refunded"),
    ("disputed", "reject_claim", "completed"),
]


def build_order(state):
    return Order(id="order-1", state=OrderState(state), category=Category.CLOTHES)


@pytest.mark.parametrize(("state", "event", "expected_state"), EXPECTED_TRANSITIONS)
def test_event_changes_state_and_extends_timeline(context, state, event, expected_state):
    order = build_order(state)

    apply_event(context, order, OrderEvent(event))

    assert order.state == expected_state
    assert [entry.state for entry in order.timeline] == [expected_state]


def test_no_other_transition_exists():
    allowed_pairs = {
        (state, event)
        for state, event in product(OrderState, OrderEvent)
        if can_apply_event(build_order(state), event)
    }

    assert allowed_pairs == {(state, event) for state, event, _ in EXPECTED_TRANSITIONS}


def test_invalid_transition_names_order_state_and_event(context):
    expected_message = "order_id=order-1, state='completed', event='open_claim'"

    with pytest.raises(InvalidTransitionError, match=expected_message):
        apply_event(context, build_order("completed"), OrderEvent.OPEN_CLAIM)
