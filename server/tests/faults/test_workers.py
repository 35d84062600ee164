"""Workers that are killed, that run side by side, and that return after a week."""

import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import delete

from dev.fakes.courier import BookingOutcome
from sorella.orders.completion import confirm_order
from sorella.orders.models import OrderState, Payout
from sorella.payments.models import PaymentAttempt
from sorella.scheduler import run_all_jobs
from tests.support.blocking_adapters import IS_BLOCKING_KEY
from tests.support.claims import create_claim
from tests.support.factories import create_listing
from tests.support.gateway import GatewayFaults
from tests.support.orders import (
    add_payout_account,
    create_order,
    get_listing,
    list_applied_amounts,
    list_gateway_calls,
    order_listing,
)
from tests.support.production_process import WORKER_ARGUMENTS, wait_until

WORKER_COUNT = 2


@pytest.fixture
def kill_worker_when(context, start_production):
    """Return a function that sends SIGKILL to a real worker while an adapter call blocks it."""

    def start_and_kill_worker(has_called_adapter):
        context.session.commit()
        context.services.state[IS_BLOCKING_KEY] = True
        worker = start_production(WORKER_ARGUMENTS)
        wait_until(has_called_adapter)
        worker.kill_process_group()
        context.session.expire_all()

    return start_and_kill_worker


def create_unbooked_order(context, buyer, seller):
    context.services.courier.set_outcome(BookingOutcome.FAIL)
    order = create_order(context, buyer, seller, OrderState.ACCEPTED)
    context.services.courier.set_outcome(BookingOutcome.SUCCEED)
    return order


def test_refund_of_a_killed_worker_is_recorded_without_a_second_call(
    context, kill_worker_when, advance_clock, buyer, seller
):
    order = create_order(context, buyer, seller, OrderState.CANCELLED)
    kill_worker_when(lambda: list_gateway_calls(context, "refund"))
    assert order.refunded_at is None

    advance_clock(minutes=5)

    assert order.refunded_at is not None
    assert len(list_gateway_calls(context, "refund")) == 1


def test_payout_of_a_killed_worker_is_recorded_without_a_second_call(
    context, kill_worker_when, advance_clock, buyer, seller
):
    order = create_order(context, buyer, seller, OrderState.COMPLETED)
    add_payout_account(context, order.shop)
    order.payout.next_attempt_at = context.get_time()
    kill_worker_when(lambda: list_gateway_calls(context, "payout"))
    assert order.payout.status == "scheduled"

    advance_clock(minutes=5)

    assert order.payout.status == "sent"
    assert len(list_gateway_calls(context, "payout")) == 1


def test_booking_of_a_killed_worker_is_recorded(
    context, services, kill_worker_when, advance_clock, buyer, seller
):
    order = create_unbooked_order(context, buyer, seller)
    order.courier_call_due_at = context.get_time()
    kill_worker_when(lambda: services.courier.get_booking(order.id))
    expected_tracking_no = services.courier.get_booking(order.id).tracking_no
    assert order.tracking_no is None

    advance_clock(minutes=5)

    assert order.tracking_no == expected_tracking_no


def test_two_workers_do_each_job_once(context, create_test_app, services, buyer, seller):
    listing = create_listing(context, seller, quantity=20)
    add_payout_account(context, listing.shop)
    states = [OrderState.PAID, OrderState.DELIVERED, OrderState.COMPLETED] * 4
    for state in states:
        order_listing(context, buyer, listing, state)
    for _ in range(4):
        create_unbooked_order(context, buyer, seller)
    runtimes = [
        create_test_app(provider_timeout_seconds=10).extensions["sorella"]
        for _ in range(WORKER_COUNT)
    ]
    barrier = threading.Barrier(WORKER_COUNT)

    def run_worker(runtime):
        barrier.wait()
        run_all_jobs(runtime)

    with (
        patch.object(services.courier, "book", wraps=services.courier.book) as book,
        ThreadPoolExecutor(WORKER_COUNT) as executor,
    ):
        for _ in range(2):
            services.clock.advance(timedelta(days=4))
            list(executor.map(run_worker, runtimes))

    context.session.expire_all()
    call_counts = Counter(call.operation_type for call in services.payment_gateway.list_calls())
    assert (call_counts["refund"], call_counts["payout"], book.call_count) == (4, 8, 4)
    assert (listing.quantity, listing.shop.sale_count) == (12, 8)
    sent_mail = services.mail_sender.list_mail()
    assert len(set(sent_mail)) == len(sent_mail) > 0


def test_one_sweep_after_a_week_applies_every_missed_deadline(
    context, advance_clock, buyer, seller
):
    states = [OrderState.PENDING_PAYMENT, OrderState.PAID, OrderState.DELIVERED]
    orders = [create_order(context, buyer, seller, state) for state in states]
    orders.append(create_claim(context, buyer, seller).order)

    advance_clock(weeks=1)

    assert [order.state for order in orders] == ["cancelled", "cancelled", "completed", "disputed"]
    assert list_applied_amounts(context, "refund") == [5500]


def test_catching_up_takes_the_oldest_deadline_first(context, advance_clock, buyer, seller):
    orders = [
        create_order(context, buyer, seller, price_minor=price_minor)
        for price_minor in (1000, 2000, 3000, 4000)
    ]
    orders[3].deadline_at -= timedelta(days=1)

    advance_clock(weeks=1)

    assert list_applied_amounts(context, "refund") == [4500, 1500, 2500, 3500]


def test_late_completion_still_holds_the_payout_for_a_day(context, advance_clock, buyer, seller):
    add_payout_account(context, create_order(context, buyer, seller, OrderState.DELIVERED).shop)

    advance_clock(weeks=1)
    assert list_applied_amounts(context, "payout") == []

    advance_clock(days=1)
    assert list_applied_amounts(context, "payout") == [4500]


def test_charge_confirmed_a_week_late_is_refunded(
    context, connect, monkeypatch, advance_clock, buyer, seller
):
    order = create_order(context, buyer, seller, OrderState.PENDING_PAYMENT)
    faults = GatewayFaults(context.services.payment_gateway, monkeypatch)
    faults.lose_responses()
    connect(buyer).post(f"/orders/{order.id}/pay")
    faults.restore()

    advance_clock(weeks=1)

    assert (order.state, get_listing(context, order).quantity) == ("cancelled", 1)
    assert list_applied_amounts(context, "refund") == list_applied_amounts(context, "charge")


def test_order_that_completes_again_after_a_restore_is_paid_out_once(
    context, advance_clock, buyer, seller
):
    order = create_order(context, buyer, seller, OrderState.COMPLETED)
    add_payout_account(context, order.shop)
    advance_clock(days=1)
    # The state of a backup taken before the buyer confirmed.
    context.session.execute(delete(Payout))
    context.session.execute(delete(PaymentAttempt))
    order.state = OrderState.DELIVERED
    context.session.commit()

    confirm_order(context, buyer, order.id)
    advance_clock(days=1)

    assert order.payout.status == "sent"
    assert list_applied_amounts(context, "payout") == [4500]
