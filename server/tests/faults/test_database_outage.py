"""The database goes away or stalls, and comes back."""

from datetime import timedelta
from itertools import count

import pytest
from sqlalchemy import event

from sorella.orders.models import OrderState
from sorella.scheduler import run_all_jobs
from tests.support.claims import build_claim_body, create_claim, get_refusal, request_refund
from tests.support.client import ApiClient
from tests.support.gateway import GatewayFaults
from tests.support.orders import create_order, list_applied_amounts
from tests.support.production_process import wait_until
from tests.support.storage import dump_tables

UNAVAILABLE = (503, "temporarily_unavailable")


@pytest.fixture
def relayed_app(create_test_app, relayed_database_url):
    return create_test_app(database_url=relayed_database_url)


@pytest.fixture
def engine(relayed_app):
    return relayed_app.extensions["sorella"].engine


@pytest.fixture
def send_with_outage(engine, database_relay):
    """Return a function that cuts the database before one statement or commit of a request."""

    def send_request(send, cut_index):
        round_trip_indexes = count()

        def cut_at_index(*_):
            if next(round_trip_indexes) == cut_index:
                database_relay.cut_connections()

        for event_name in ("before_cursor_execute", "commit"):
            event.listen(engine, event_name, cut_at_index)
        response = send()
        for event_name in ("before_cursor_execute", "commit"):
            event.remove(engine, event_name, cut_at_index)
        database_relay.restore_connections()
        return response

    return send_request


@pytest.fixture
def cut_during_gateway_call(services, monkeypatch, database_relay):
    faults = GatewayFaults(services.payment_gateway, monkeypatch)
    return lambda: faults.run_during_call(database_relay.cut_connections)


def test_outage_at_any_statement_of_filing_a_claim_writes_nothing(
    context, relayed_app, send_with_outage, buyer, seller
):
    body = build_claim_body(context, create_order(context, buyer, seller, OrderState.DELIVERED))
    client = ApiClient(relayed_app, context, buyer)
    expected_tables = dump_tables(context)

    for cut_index in count():
        response = send_with_outage(lambda: client.post("/claims", body), cut_index)
        if response.status_code == 201:
            break
        assert get_refusal(response) == UNAVAILABLE
        assert dump_tables(context) == expected_tables

    assert cut_index > 10


def test_outage_at_any_statement_of_a_refund_refunds_once(
    context, relayed_app, send_with_outage, advance_clock, buyer, seller, staff
):
    client = ApiClient(relayed_app, context, staff)

    for cut_index in count():
        claim = create_claim(context, buyer, seller)
        response = send_with_outage(lambda claim=claim: request_refund(client, claim), cut_index)
        if response.status_code == 200:
            break
        assert get_refusal(response) == UNAVAILABLE
        advance_clock(seconds=61)
        assert request_refund(client, claim).status_code == 200
        assert [entry.state for entry in claim.order.timeline].count("refunded") == 1

    assert cut_index > 10
    assert list_applied_amounts(context, "refund") == [5500] * (cut_index + 1)


def test_charge_that_could_not_be_committed_is_recorded_by_the_worker(
    context, relayed_app, cut_during_gateway_call, advance_clock, buyer, seller
):
    order = create_order(context, buyer, seller, OrderState.PENDING_PAYMENT)
    cut_during_gateway_call()
    response = ApiClient(relayed_app, context, buyer).post(f"/orders/{order.id}/pay")
    assert (get_refusal(response), order.state) == (UNAVAILABLE, "pending_payment")

    advance_clock(seconds=61)

    assert order.state == "paid"
    assert list_applied_amounts(context, "charge") == [5500]


def test_worker_resumes_a_refund_that_it_could_not_commit(
    context, relayed_app, database_relay, cut_during_gateway_call, buyer, seller
):
    order = create_order(context, buyer, seller, OrderState.CANCELLED)
    cut_during_gateway_call()
    run_all_jobs(relayed_app.extensions["sorella"])
    database_relay.restore_connections()
    context.services.clock.advance(timedelta(seconds=61))

    run_all_jobs(relayed_app.extensions["sorella"])

    context.session.refresh(order)
    assert order.refunded_at is not None
    assert list_applied_amounts(context, "refund") == [5500]


def test_outage_during_the_rollback_keeps_the_refusal(
    context, relayed_app, engine, database_relay, buyer
):
    client = ApiClient(relayed_app, context, buyer)
    event.listen(engine, "rollback", lambda _connection: database_relay.cut_connections())

    assert client.post("/orders/unknown/confirm").status_code == 404


def test_health_follows_the_database(relayed_app, database_relay):
    client = relayed_app.test_client()
    statuses = [client.get("/health").status_code]

    database_relay.cut_connections()
    statuses += [client.get("/health").status_code for _ in range(2)]
    database_relay.restore_connections()
    statuses.append(client.get("/health").status_code)

    assert statuses == [200, 503, 503, 200]


@pytest.mark.parametrize("has_pooled_connection", [True, False])
def test_stalled_database_times_out_and_recovers(
    context, create_test_app, relayed_database_url, database_relay, buyer, has_pooled_connection
):
    app = create_test_app(database_url=relayed_database_url, database_timeout_seconds=2)
    client = ApiClient(app, context, buyer)
    if has_pooled_connection:
        client.get("/listings")

    database_relay.stall_connections()
    assert get_refusal(client.get("/listings")) == UNAVAILABLE

    database_relay.restore_connections()
    # A busy machine can exceed the shortened timeout with no fault.
    assert wait_until(lambda: client.get("/listings").status_code == 200)
