"""The payment gateway and the courier hang for every caller."""

import runpy
import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import ExitStack
from itertools import islice

import pytest
import requests

from dev.settings import SERVER_DIRECTORY
from sorella.core.bulkhead import MAX_CALLER_COUNT, MAX_RUNNING_CALL_COUNT, Bulkhead
from sorella.orders.models import OrderState
from tests.support.blocking_adapters import IS_BLOCKING_KEY
from tests.support.claims import create_claim, get_refusal, request_refund, request_rejection
from tests.support.client import ApiClient
from tests.support.factories import create_listing, create_user
from tests.support.orders import create_order, list_applied_amounts, order_listing
from tests.support.production_process import GUNICORN_ARGUMENTS, wait_until
from tests.support.server_process import TIMEOUT_SECONDS
from tests.support.storage import dump_tables

UNAVAILABLE = (503, "temporarily_unavailable")
APP_PATH = "tests.support.blocking_adapters:create_app_without_provider_timeout()"


@pytest.fixture
def saturated_app(create_test_app):
    """An application whose providers each have as many callers waiting as they admit."""
    bulkheads = {"gateway_bulkhead": Bulkhead(), "courier_bulkhead": Bulkhead()}
    with ExitStack() as stack:
        for bulkhead in [*bulkheads.values()] * MAX_CALLER_COUNT:
            stack.enter_context(bulkhead.admit_caller())
        yield create_test_app(bulkheads)


def test_browsing_carries_on_with_more_callers_than_gunicorn_has_threads(
    context, connect, start_production, buyer, seller
):
    caller_count = runpy.run_path(SERVER_DIRECTORY / "gunicorn.conf.py")["threads"] + 1
    url = start_production([*GUNICORN_ARGUMENTS, APP_PATH]).wait_for_url()
    listing = create_listing(context, seller, quantity=99)
    seller_headers, calls = connect(seller).headers, []
    for payer in [create_user(context) for _ in range(caller_count)]:
        paid_order = order_listing(context, payer, listing, OrderState.PAID)
        unpaid_order = order_listing(context, payer, listing)
        calls.append((f"/orders/{paid_order.id}/accept", seller_headers))
        calls.append((f"/orders/{unpaid_order.id}/pay", connect(payer).headers))
    context.services.state[IS_BLOCKING_KEY] = True

    with ThreadPoolExecutor(len(calls)) as executor:
        responses = [
            executor.submit(requests.post, url + path, headers=headers, timeout=TIMEOUT_SECONDS)
            for path, headers in calls
        ]
        list(islice(as_completed(responses), len(calls) - 2 * MAX_CALLER_COUNT))
        page = requests.get(
            f"{url}/listings", headers=connect(buyer).headers, timeout=TIMEOUT_SECONDS
        )
        waiting_count = sum(not response.done() for response in responses)
        context.services.state[IS_BLOCKING_KEY] = False

    assert [item["id"] for item in page.json()["items"]] == [listing.id]
    assert waiting_count == 2 * MAX_CALLER_COUNT
    assert Counter(response.result().json().get("state", "refused") for response in responses) == {
        "accepted": caller_count,
        "paid": MAX_CALLER_COUNT,
        "refused": caller_count - MAX_CALLER_COUNT,
    }


def test_refused_payment_writes_nothing_and_can_be_retried(
    context, connect, saturated_app, buyer, seller
):
    order = create_order(context, buyer, seller, OrderState.PENDING_PAYMENT)
    client = ApiClient(saturated_app, context, buyer)
    expected_tables = dump_tables(context)

    assert get_refusal(client.post(f"/orders/{order.id}/pay")) == UNAVAILABLE

    assert dump_tables(context) == expected_tables
    assert connect(buyer).post(f"/orders/{order.id}/pay").json["state"] == "paid"
    assert list_applied_amounts(context, "charge") == [5500]


def test_refused_refund_leaves_both_decisions_possible(
    context, saturated_app, buyer, seller, staff
):
    claim = create_claim(context, buyer, seller)
    client = ApiClient(saturated_app, context, staff)

    assert get_refusal(request_refund(client, claim)) == UNAVAILABLE
    assert request_rejection(client, claim).status_code == 200


def test_worker_books_the_pickup_of_an_order_accepted_during_the_outage(
    context, saturated_app, advance_clock, buyer, seller
):
    order = create_order(context, buyer, seller)
    ApiClient(saturated_app, context, seller).post(f"/orders/{order.id}/accept")
    assert (order.state, order.tracking_no) == ("accepted", None)

    advance_clock(minutes=5)

    assert order.tracking_no is not None


def test_abandoned_threads_are_bounded_and_calls_resume_when_they_end(
    context, create_test_app, monkeypatch, buyer
):
    gateway, bulkhead = context.services.payment_gateway, Bulkhead()
    app = create_test_app({"gateway_bulkhead": bulkhead}, provider_timeout_seconds=0.01)
    client = ApiClient(app, context, buyer)
    is_released, blocked_threads = threading.Event(), []

    def block_call(_payer_id):
        blocked_threads.append(threading.current_thread())
        is_released.wait(TIMEOUT_SECONDS)

    monkeypatch.setattr(gateway, "get_payment_method", block_call)
    refusals = {
        get_refusal(client.get("/payment-method")) for _ in range(MAX_RUNNING_CALL_COUNT + 10)
    }
    is_released.set()
    wait_until(lambda: bulkhead.running_call_count == 0)

    assert (refusals, len(blocked_threads)) == ({UNAVAILABLE}, MAX_RUNNING_CALL_COUNT)
    assert bulkhead.call_provider(lambda: "response", TIMEOUT_SECONDS) == "response"
