"""One test for each response of POST /claims/:id/decide, then the effects of a decision."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.fakes.gateway import GatewayOutcome
from sorella.audit.entries import record_audit_entry
from sorella.listings.models import Listing
from sorella.orders.models import OrderState, PayoutStatus
from tests.support.claims import (
    REJECT_REASON,
    create_claim,
    file_claim,
    get_refusal,
    list_audit_entries,
    list_mail_bodies,
    request_refund,
    request_rejection,
)
from tests.support.factories import create_listing, create_staff
from tests.support.orders import (
    add_payout_account,
    list_applied_amounts,
    list_gateway_calls,
    order_listing,
)

UNDECIDED = ("open", "disputed")
REFUNDED = ("refunded", "refunded")
REJECTED = ("rejected", "completed")


def get_states(claim):
    return claim.status, claim.order.state


def test_refund_returns_the_total_keyed_by_the_claim_id(context, staff_client, claim):
    response = request_refund(staff_client, claim)

    assert (response.status_code, response.json["status"]) == (200, "refunded")
    assert get_states(claim) == REFUNDED
    [call] = list_gateway_calls(context, "refund")
    assert (call.idempotency_key, call.amount_minor, call.is_applied) == (claim.id, 5500, True)


def test_refused_refund_returns_502_with_the_providers_reason(staff_client, claim):
    response = request_refund(staff_client, claim, GatewayOutcome.DECLINE)

    assert get_refusal(response) == (502, "refund_refused")
    assert "The card issuer declined the refund." in response.json["message"]
    assert get_states(claim) == UNDECIDED


@pytest.mark.parametrize("outcome", [GatewayOutcome.HANG, GatewayOutcome.SUCCEED_THEN_HANG])
def test_timed_out_refund_returns_504(staff_client, claim, outcome):
    response = request_refund(staff_client, claim, outcome)

    assert get_refusal(response) == (504, "refund_unconfirmed")
    assert get_states(claim) == UNDECIDED


@pytest.mark.parametrize("request_decision", [request_refund, request_rejection])
def test_decision_returns_409_while_an_attempt_is_pending(
    context, staff_client, claim, pending_attempt, request_decision
):
    assert get_refusal(request_decision(staff_client, claim)) == (409, "refund_in_progress")
    assert get_states(claim) == UNDECIDED
    assert list_gateway_calls(context, "refund") == []


@pytest.mark.parametrize("refused_attempt_count", [0, 2])
def test_rejection_completes_the_order_and_schedules_the_payout(
    staff_client, claim, refused_attempt_count
):
    for _ in range(refused_attempt_count):
        request_refund(staff_client, claim, GatewayOutcome.DECLINE)

    assert request_rejection(staff_client, claim).status_code == 200
    assert get_states(claim) == REJECTED
    payout = claim.order.payout
    assert (payout.status, payout.amount_minor) == (PayoutStatus.SCHEDULED, 4500)


def test_rejection_returns_409_while_an_attempt_is_unknown(staff_client, claim):
    request_refund(staff_client, claim, GatewayOutcome.HANG)

    assert get_refusal(request_rejection(staff_client, claim)) == (409, "refund_unconfirmed")
    assert get_states(claim) == UNDECIDED


def test_rejection_returns_409_without_a_recorded_delivery(context, staff_client, buyer, seller):
    claim = create_claim(context, buyer, seller, OrderState.PICKED_UP)

    assert get_refusal(request_rejection(staff_client, claim)) == (409, "delivery_not_recorded")
    assert get_states(claim) == UNDECIDED


def test_repeated_refund_returns_200_without_a_gateway_call(context, staff_client, claim):
    request_refund(staff_client, claim)

    assert request_refund(staff_client, claim).status_code == 200
    assert len(list_gateway_calls(context, "refund")) == 1


def test_repeated_rejection_returns_200_and_keeps_the_first_reason(staff_client, claim):
    request_rejection(staff_client, claim)

    response = request_rejection(staff_client, claim, "Another reason.")

    assert (response.status_code, response.json["rejectReason"]) == (200, REJECT_REASON)


def test_rejection_after_a_refund_returns_409(staff_client, claim):
    request_refund(staff_client, claim)

    assert get_refusal(request_rejection(staff_client, claim)) == (409, "claim_already_decided")
    assert (get_states(claim), claim.order.payout) == (REFUNDED, None)


def test_refund_after_a_rejection_returns_409(context, staff_client, claim):
    request_rejection(staff_client, claim)

    assert get_refusal(request_refund(staff_client, claim)) == (409, "claim_already_decided")
    assert (get_states(claim), list_gateway_calls(context, "refund")) == (REJECTED, [])


@pytest.mark.parametrize("reason", [None, " \n"])
def test_rejection_requires_a_reason(staff_client, claim, reason):
    response = request_rejection(staff_client, claim, reason)

    assert (response.status_code, list(response.json["fields"])) == (422, ["reason"])


def test_rejection_succeeds_once_staff_mark_the_delivery(context, staff_client, buyer, seller):
    claim = create_claim(context, buyer, seller, OrderState.PICKED_UP)

    staff_client.post(f"/staff/orders/{claim.order_id}/mark-delivered")

    assert get_states(claim) == UNDECIDED
    assert request_rejection(staff_client, claim).status_code == 200


def test_refund_needs_no_recorded_delivery(context, staff_client, buyer, seller):
    claim = create_claim(context, buyer, seller, OrderState.PICKED_UP)

    assert request_refund(staff_client, claim).status_code == 200


def test_refund_covers_every_unit_and_shipping(context, staff_client, buyer, seller):
    listing = create_listing(context, seller, price_minor=1005, quantity=3)
    claim = file_claim(context, order_listing(context, buyer, listing, OrderState.DELIVERED, 3))

    request_refund(staff_client, claim)

    assert list_applied_amounts(context, "refund") == [3 * 1005 + 500]


def test_refund_does_not_restore_stock(context, staff_client, claim):
    request_refund(staff_client, claim)

    assert context.session.get_one(Listing, claim.order.listing_id).quantity == 0


@pytest.mark.parametrize(
    ("request_decision", "expected_amounts"), [(request_refund, []), (request_rejection, [4500])]
)
def test_seller_is_paid_only_after_a_rejection(
    context, staff_client, claim, advance_clock, request_decision, expected_amounts
):
    add_payout_account(context, claim.order.shop)
    request_decision(staff_client, claim)

    advance_clock(days=5)

    assert list_applied_amounts(context, "payout") == expected_amounts


@pytest.mark.parametrize("outcome", [GatewayOutcome.DECLINE, GatewayOutcome.HANG])
def test_retry_after_a_failure_refunds_once(context, staff_client, claim, outcome):
    request_refund(staff_client, claim, outcome)

    assert request_refund(staff_client, claim, GatewayOutcome.SUCCEED).status_code == 200
    assert (get_states(claim), list_applied_amounts(context, "refund")) == (REFUNDED, [5500])


def test_member_cannot_decide(connect, claim, buyer):
    assert request_refund(connect(buyer), claim).status_code == 404


@pytest.mark.parametrize("request_decision", [request_refund, request_rejection])
def test_staff_cannot_decide_their_own_purchase_or_sale(
    context, staff_client, staff, buyer, seller, request_decision
):
    for claim in (create_claim(context, staff, seller), create_claim(context, buyer, staff)):
        assert get_refusal(request_decision(staff_client, claim)) == (409, "conflict_of_interest")


@pytest.mark.parametrize("request_decision", [request_refund, request_rejection])
def test_staff_cannot_decide_on_a_listing_that_they_managed(
    context, staff_client, staff, claim, request_decision
):
    record_audit_entry(context, staff.id, "managed_shop.edit_listing", claim.order.listing_id)

    assert get_refusal(request_decision(staff_client, claim)) == (409, "conflict_of_interest")


def test_each_refund_request_and_its_success_are_audited(context, staff_client, staff, claim):
    request_refund(staff_client, claim, GatewayOutcome.DECLINE)
    request_refund(staff_client, claim, GatewayOutcome.SUCCEED)

    assert list_audit_entries(context, claim)[1:] == [
        ("claim.request_refund", staff.id),
        ("claim.request_refund", staff.id),
        ("claim.refund", staff.id),
    ]


def test_rejection_is_audited(context, staff_client, staff, claim):
    request_rejection(staff_client, claim)

    assert list_audit_entries(context, claim)[1:] == [("claim.reject", staff.id)]


def test_both_members_are_mailed_the_refund(context, staff_client, claim, buyer, seller):
    request_refund(staff_client, claim)

    [buyer_body] = list_mail_bodies(context, buyer, "Your claim was approved")
    assert "$55.00" in buyer_body
    assert len(list_mail_bodies(context, seller, "The buyer was refunded")) == 1


def test_both_members_are_mailed_the_reject_reason(context, staff_client, claim, buyer, seller):
    request_rejection(staff_client, claim)

    [buyer_body] = list_mail_bodies(context, buyer, "Your claim wasn’t approved")
    [seller_body] = list_mail_bodies(context, seller, "Decided in your favour")
    assert REJECT_REASON in buyer_body
    assert REJECT_REASON in seller_body


@pytest.mark.parametrize("outcome", [GatewayOutcome.DECLINE, GatewayOutcome.HANG])
def test_failed_attempt_changes_nothing_that_a_member_receives(
    connect, staff_client, claim, buyer, seller, outcome
):
    def fetch_member_responses():
        paths = (f"/claims/{claim.id}", f"/orders/{claim.order_id}")
        # Signed URLs change with the time.
        return [
            {**connect(member).get(path).json, "photoUrls": None}
            for member in (buyer, seller)
            for path in paths
        ]

    expected_responses = fetch_member_responses()

    request_refund(staff_client, claim, outcome)

    assert fetch_member_responses() == expected_responses


def send_concurrent_decisions(context, connect, claim, decisions):
    """Send each decision as a different member of staff, and return the status codes."""
    clients = [connect(create_staff(context)) for _ in decisions]
    path = f"/claims/{claim.id}/decide"
    barrier = threading.Barrier(len(decisions))

    def send_decision(client, decision):
        barrier.wait()
        body = {"decision": decision, "reason": REJECT_REASON}
        return client.send_concurrent_request("POST", path, body).status_code

    with ThreadPoolExecutor(len(decisions)) as executor:
        statuses = list(executor.map(send_decision, clients, decisions))
    context.session.expire_all()
    return statuses


def test_two_staff_refunding_at_once_make_one_gateway_call(context, connect, claim):
    statuses = send_concurrent_decisions(context, connect, claim, ["refund", "refund"])

    assert sorted(statuses) in ([200, 200], [200, 409])
    assert [call.amount_minor for call in list_gateway_calls(context, "refund")] == [5500]


def test_concurrent_refund_and_rejection_have_one_winner(context, connect, claim):
    statuses = send_concurrent_decisions(context, connect, claim, ["refund", "reject"])

    outcome = (statuses, list_applied_amounts(context, "refund"), claim.order.payout is not None)
    assert outcome in [([200, 409], [5500], False), ([409, 200], [], True)]
