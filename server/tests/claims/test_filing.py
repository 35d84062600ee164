import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from sorella.accounts.models import VerificationStatus
from sorella.claims.queue import count_open_claims
from sorella.media.urls import build_photo_url
from sorella.orders import jobs as order_jobs
from sorella.orders.access import lock_order
from sorella.orders.models import OrderState
from sorella.scheduler import run_jobs
from tests.support.claims import (
    CLAIM_TEXT,
    build_claim_body,
    get_refusal,
    list_audit_entries,
    list_mail_bodies,
)
from tests.support.factories import create_photo_url, create_user
from tests.support.orders import create_order


@pytest.fixture
def order(context, buyer, seller):
    return create_order(context, buyer, seller, OrderState.DELIVERED)


@pytest.mark.parametrize("state", [OrderState.PICKED_UP, OrderState.DELIVERED])
def test_filing_disputes_a_collected_order(context, connect, buyer, seller, state):
    order = create_order(context, buyer, seller, state)

    response = connect(buyer).post("/claims", build_claim_body(context, order))

    assert response.status_code == 201
    assert (response.json["status"], response.json["text"]) == ("open", CLAIM_TEXT)
    assert (order.state, order.claim_id) == (OrderState.DISPUTED, response.json["id"])


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [
        (OrderState.PENDING_PAYMENT, "order_not_collected"),
        (OrderState.PAID, "order_not_collected"),
        (OrderState.ACCEPTED, "order_not_collected"),
        (OrderState.CANCELLED, "order_closed"),
        (OrderState.COMPLETED, "order_completed"),
    ],
)
def test_filing_is_refused_in_other_states(context, connect, buyer, seller, state, expected_code):
    order = create_order(context, buyer, seller, state)

    response = connect(buyer).post("/claims", build_claim_body(context, order))

    assert get_refusal(response) == (409, expected_code)
    assert order.state is state


def test_filing_stops_automatic_completion(claim, advance_clock):
    advance_clock(days=30)

    assert (claim.order.state, claim.order.payout) == (OrderState.DISPUTED, None)


def test_only_the_buyer_can_file(context, connect, order, seller, staff):
    for user in (seller, staff, create_user(context)):
        body = build_claim_body(context, order, photoUrls=[create_photo_url(context, user)])
        assert connect(user).post("/claims", body).status_code == 404


def test_buyer_with_revoked_verification_can_file(context, connect, order, buyer):
    buyer.verification = VerificationStatus.REJECTED

    assert connect(buyer).post("/claims", build_claim_body(context, order)).status_code == 201


def test_concurrent_requests_with_one_idempotency_key_return_one_claim(
    context, connect, order, buyer
):
    client, body = connect(buyer), build_claim_body(context, order)

    def send_claim(_index):
        return client.send_concurrent_request("POST", "/claims", body, {"Idempotency-Key": "key"})

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(send_claim, range(6)))

    assert {response.status_code for response in responses} == {201}
    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "another-key"}])
def test_second_claim_on_an_order_is_refused(context, connect, claim, buyer, headers):
    body = build_claim_body(context, claim.order)

    response = connect(buyer).post("/claims", body, headers=headers)

    assert get_refusal(response) == (409, "claim_exists")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("reason", "changed_mind"),
        ("text", "x" * 19),
        ("text", "x" * 19 + " \n "),
        ("text", "x" * 1001),
        ("photoUrls", []),
        ("photoUrls", ["not a photo"]),
    ],
)
def test_invalid_field_is_named(context, connect, order, buyer, field_name, value):
    body = build_claim_body(context, order, **{field_name: value})

    response = connect(buyer).post("/claims", body)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])
    assert order.state is OrderState.DELIVERED


@pytest.mark.parametrize(("photo_count", "expected_status"), [(1, 201), (6, 201), (7, 422)])
def test_photo_count_limit(context, connect, order, buyer, photo_count, expected_status):
    photo_urls = [create_photo_url(context, buyer) for _ in range(photo_count)]

    response = connect(buyer).post(
        "/claims", build_claim_body(context, order, photoUrls=photo_urls)
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "text",
    [
        "x" * 20,
        "👗" * 1000,
        "الفستان ممزق من الجانب\nعشرة سنتيمترات",
        "'; DROP TABLE claims; -- <b>",
    ],
)
def test_text_is_stored_unchanged(context, connect, order, buyer, text):
    client = connect(buyer)

    claim_id = client.post("/claims", build_claim_body(context, order, text=text)).json["id"]

    assert client.get(f"/claims/{claim_id}").json["text"] == text


def test_evidence_must_be_the_buyers_own_upload(context, connect, order, buyer, seller):
    body = build_claim_body(context, order, photoUrls=[create_photo_url(context, seller)])

    assert connect(buyer).post("/claims", body).status_code == 422


def test_evidence_is_served_only_at_its_signed_url(context, connect, claim, seller):
    signed_url = connect(seller).get(f"/claims/{claim.id}").json["photoUrls"][0]

    assert connect().get(signed_url, buffered=True).status_code == 200
    assert connect().get(build_photo_url(context.settings, claim.photo_ids[0])).status_code == 404


def test_evidence_is_kept_past_the_lifetime_of_an_unattached_upload(
    connect, claim, buyer, advance_clock
):
    advance_clock(days=8)

    signed_url = connect(buyer).get(f"/claims/{claim.id}").json["photoUrls"][0]
    assert connect().get(signed_url, buffered=True).status_code == 200


def test_claim_is_hidden_from_other_members(context, connect, claim):
    assert connect(create_user(context)).get(f"/claims/{claim.id}").status_code == 404


def test_seller_does_not_receive_the_payment_method(connect, claim, buyer, seller):
    orders = [connect(user).get(f"/claims/{claim.id}").json["order"] for user in (buyer, seller)]

    assert [order["paymentMethodLabel"] for order in orders] == ["Card ending 4242", None]


def test_filing_tells_the_seller_that_her_payout_is_on_hold(context, claim, seller):
    [body] = list_mail_bodies(context, seller, "A buyer reported a problem")

    assert "$45.00 is on hold" in body


def test_filing_is_audited(context, claim, buyer):
    assert list_audit_entries(context, claim) == [("claim.file", buyer.id)]


def test_filing_that_waits_for_automatic_completion_is_refused(
    context, connect, order, buyer, monkeypatch
):
    client, body = connect(buyer), build_claim_body(context, order)
    context.services.clock.advance(timedelta(days=3))
    is_filing_at_lock = threading.Event()

    def signal_and_lock_order(*arguments):
        is_filing_at_lock.set()
        return lock_order(*arguments)

    monkeypatch.setattr("sorella.claims.filing.lock_order", signal_and_lock_order)
    order_jobs.expire_order(context, order.id)
    with ThreadPoolExecutor(1) as executor:
        filing = executor.submit(client.send_concurrent_request, "POST", "/claims", body)
        assert is_filing_at_lock.wait(30)
        context.session.commit()

    assert get_refusal(filing.result()) == (409, "order_completed")


def test_automatic_completion_skips_an_order_disputed_after_its_selection(
    context, connect, order, buyer
):
    context.services.clock.advance(timedelta(days=3))
    connect(buyer).post("/claims", build_claim_body(context, order))

    order_jobs.expire_order(context, order.id)

    assert (order.state, order.payout) == (OrderState.DISPUTED, None)


def test_filing_against_automatic_completion_has_one_winner_per_order(
    context, runtime, connect, buyer, seller
):
    orders = [create_order(context, buyer, seller, OrderState.DELIVERED) for _ in range(8)]
    bodies = [build_claim_body(context, order) for order in orders]
    client = connect(buyer)
    context.services.clock.advance(timedelta(days=3))
    barrier = threading.Barrier(len(orders) + 1)

    def send_claim(body):
        barrier.wait()
        return client.send_concurrent_request("POST", "/claims", body).status_code

    with ThreadPoolExecutor(len(orders)) as executor:
        pending_statuses = executor.map(send_claim, bodies)
        barrier.wait()
        run_jobs(runtime, [order_jobs.expire_due_orders])
    statuses = list(pending_statuses)

    context.session.expire_all()
    outcomes = {
        (status, order.state, order.payout is not None)
        for status, order in zip(statuses, orders, strict=True)
    }
    assert outcomes <= {(201, OrderState.DISPUTED, False), (409, OrderState.COMPLETED, True)}
    assert count_open_claims(context.session) == statuses.count(201)
