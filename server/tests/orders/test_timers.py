from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from sorella.listings.models import Category
from sorella.orders.models import OrderState
from sorella.scheduler import run_all_jobs
from tests.support.orders import get_listing, list_applied_amounts, list_gateway_calls


@pytest.mark.parametrize(
    ("state", "category", "duration_minutes", "expected_state"),
    [
        (OrderState.PENDING_PAYMENT, Category.CLOTHES, 30, OrderState.CANCELLED),
        (OrderState.PAID, Category.CLOTHES, 48 * 60, OrderState.CANCELLED),
        (OrderState.PAID, Category.FOOD, 24 * 60, OrderState.CANCELLED),
        (OrderState.DELIVERED, Category.CLOTHES, 72 * 60, OrderState.COMPLETED),
    ],
)
def test_state_ends_at_its_deadline(
    create_order, advance_clock, state, category, duration_minutes, expected_state
):
    order = create_order(state, category=category)

    advance_clock(minutes=duration_minutes - 1)
    assert order.state is state
    advance_clock(minutes=1)
    assert order.state is expected_state


@pytest.mark.parametrize("state", [OrderState.ACCEPTED, OrderState.PICKED_UP, OrderState.DISPUTED])
def test_state_without_deadline_persists(create_order, advance_clock, state):
    order = create_order(state)

    advance_clock(days=60)

    assert order.state is state


def test_unaccepted_order_is_refunded_and_restocked(context, paid_order, advance_clock):
    advance_clock(hours=48)

    listing = get_listing(context, paid_order)
    assert list_applied_amounts(context, "refund") == [5500]
    assert (listing.state, listing.quantity) == ("active", 1)


def test_expired_unpaid_order_is_not_refunded(context, unpaid_order, advance_clock):
    advance_clock(minutes=30)

    assert list_gateway_calls(context, "refund") == []


def test_automatic_completion_schedules_payout(create_order, advance_clock):
    order = create_order(OrderState.DELIVERED)

    advance_clock(days=3)

    assert (order.payout.status, order.payout.amount_minor) == ("scheduled", 4500)


def test_concurrent_workers_refund_each_order_once(context, runtime, create_order):
    for _ in range(5):
        create_order(OrderState.PAID)
    runtime.services.clock.advance(timedelta(days=7))

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_all_jobs, [runtime] * 3))
    # A row that every worker skipped is taken by the next sweep.
    run_all_jobs(runtime)

    assert len(list_gateway_calls(context, "refund")) == 5
