"""The staff queue and the review of one claim."""

import pytest

from dev.fakes.gateway import GatewayOutcome
from sorella.audit.entries import record_audit_entry
from sorella.claims.queue import count_open_claims
from sorella.listings.models import Listing
from sorella.orders.models import OrderState
from tests.support.claims import create_claim, request_refund, request_rejection
from tests.support.factories import create_staff, create_user
from tests.support.orders import create_order


def list_claim_ids(client, **query):
    return [item["id"] for item in client.get("/staff/claims", query_string=query).json["items"]]


def fetch_review(client, claim):
    return client.get(f"/staff/claims/{claim.id}").json


def get_options(review):
    return review["allowedActions"], review["refundBlocker"], review["rejectBlocker"]


def test_staff_routes_are_hidden_from_members(connect, claim, buyer):
    for path in ("/staff/claims", f"/staff/claims/{claim.id}"):
        assert connect(buyer).get(path).status_code == 404


def test_open_claims_are_paged_oldest_first(context, staff_client, buyer, seller):
    claims = [create_claim(context, buyer, seller) for _ in range(4)]
    request_refund(staff_client, claims[1])

    cursor = staff_client.get("/staff/claims?limit=2").json["nextCursor"]

    assert list_claim_ids(staff_client, limit=2) == [claims[0].id, claims[2].id]
    assert list_claim_ids(staff_client, cursor=cursor) == [claims[3].id]
    assert count_open_claims(context.session) == 3


def test_decided_claims_are_paged_by_latest_decision(context, staff_client, buyer, seller):
    first, second, _undecided = [create_claim(context, buyer, seller) for _ in range(3)]
    request_refund(staff_client, second)
    request_rejection(staff_client, first)

    cursor = staff_client.get("/staff/claims?status=decided&limit=1").json["nextCursor"]

    assert list_claim_ids(staff_client, status="decided") == [first.id, second.id]
    assert list_claim_ids(staff_client, status="decided", cursor=cursor) == [second.id]


def test_search_matches_a_reference_code_as_people_type_it(context, staff_client, buyer, seller):
    claim, other_claim = [create_claim(context, buyer, seller) for _ in range(2)]
    claim.order.reference_code, other_claim.order.reference_code = "4F7K-2M", "9XQ3-HH"

    for text in ("4F7K-2M", "4f7k2m", " 4f7k – 2m ", "Order #4F7K-2M", "4f", "４Ｆ７Ｋ", "4%"):
        assert list_claim_ids(staff_client, q=text) == [claim.id], text
    assert list_claim_ids(staff_client, q="4F7K-2N") == []


def test_queue_shows_the_amount_reply_and_refund_status(connect, staff_client, claim, seller):
    connect(seller).post(f"/claims/{claim.id}/reply", {"text": "It was fine."})
    request_refund(staff_client, claim, GatewayOutcome.DECLINE)

    [item] = staff_client.get("/staff/claims").json["items"]

    assert (item["totalMinor"], item["hasReply"], item["refundStatus"]) == (5500, True, "refused")


def test_queue_statement_count_is_independent_of_the_page_size(
    context, staff_client, seller, statements
):
    for _ in range(3):
        claim = create_claim(context, create_user(context), seller)
        request_refund(staff_client, claim, GatewayOutcome.DECLINE)

    def count_statements(limit):
        statements.clear()
        list_claim_ids(staff_client, limit=limit)
        return len(statements)

    assert count_statements(3) == count_statements(1)


def test_review_shows_the_listing_as_sold(context, staff_client, buyer, seller):
    claim = create_claim(context, buyer, seller, description="No marks.", size="M")
    listing = context.session.get_one(Listing, claim.order.listing_id)
    listing.description, listing.size = "Torn seam.", "S"

    sold_listing = fetch_review(staff_client, claim)["listing"]

    assert (sold_listing["description"], sold_listing["size"]) == ("No marks.", "M")


def test_review_counts_each_members_orders_and_other_claims(
    context, staff_client, claim, buyer, seller
):
    request_refund(staff_client, create_claim(context, buyer, create_user(context)))
    request_rejection(staff_client, create_claim(context, create_user(context), seller))
    create_order(context, buyer, create_user(context), OrderState.COMPLETED)
    create_order(context, buyer, seller, OrderState.CANCELLED)

    review = fetch_review(staff_client, claim)

    assert [review["buyerHistory"], review["sellerHistory"]] == [
        {"name": "Amira", "orderCount": 3, "otherClaimCount": 1, "refundedClaimCount": 1},
        {"name": "Noor", "orderCount": 2, "otherClaimCount": 1, "refundedClaimCount": 0},
    ]


def test_review_lists_every_attempt_with_its_sender(context, connect, staff_client, claim):
    request_refund(staff_client, claim, GatewayOutcome.HANG)
    colleague = create_staff(context, display_name="Ines Duarte")
    request_refund(connect(colleague), claim, GatewayOutcome.DECLINE)

    review = fetch_review(staff_client, claim)

    attempts = [(item["staffName"], item["status"]) for item in review["refundAttempts"]]
    assert attempts == [("Maya", "unknown"), ("Ines", "failed")]
    assert review["refundStatus"] == "unconfirmed"
    assert get_options(review) == (["refund"], None, "refund_unconfirmed")


def test_new_claim_allows_both_decisions(staff_client, claim):
    assert get_options(fetch_review(staff_client, claim)) == (["refund", "reject"], None, None)


def test_pending_attempt_blocks_both_decisions(staff_client, claim, pending_attempt):
    review = fetch_review(staff_client, claim)

    assert review["refundStatus"] == "in_progress"
    assert get_options(review) == ([], "refund_in_progress", "refund_in_progress")


def test_unrecorded_delivery_offers_mark_delivered(context, staff_client, buyer, seller):
    claim = create_claim(context, buyer, seller, OrderState.PICKED_UP)

    options = get_options(fetch_review(staff_client, claim))

    assert options == (["refund", "mark_delivered"], None, "delivery_not_recorded")


def test_timeline_includes_a_delivery_recorded_during_the_dispute(
    context, staff_client, buyer, seller
):
    claim = create_claim(context, buyer, seller, OrderState.PICKED_UP)
    staff_client.post(f"/staff/orders/{claim.order_id}/mark-delivered")

    timeline = request_rejection(staff_client, claim).json["orderTimeline"]

    expected_states = ["paid", "accepted", "picked_up", "disputed", "delivered", "completed"]
    assert [entry["state"] for entry in timeline] == expected_states


def test_decided_claim_names_its_decider_and_allows_nothing(staff_client, staff, claim):
    review = request_refund(staff_client, claim).json

    assert (review["decidedBy"], review["decidedByName"]) == (staff.id, "Maya")
    assert get_options(review) == ([], None, None)


@pytest.mark.parametrize("is_buyer", [True, False])
def test_staff_who_are_a_party_receive_no_attempt_or_history(
    context, connect, staff_client, staff, is_buyer
):
    member = create_user(context)
    claim = create_claim(context, *((staff, member) if is_buyer else (member, staff)))
    request_refund(connect(create_staff(context)), claim, GatewayOutcome.DECLINE)

    review = fetch_review(staff_client, claim)

    assert get_options(review) == ([], "conflict_of_interest", "conflict_of_interest")
    assert (review["refundStatus"], review["refundAttempts"]) == ("none", [])
    assert (review["buyerHistory"], review["sellerHistory"]) == (None, None)
    assert staff_client.get("/staff/claims").json["items"][0]["refundStatus"] == "none"


def test_next_claim_is_the_oldest_without_a_conflict_of_interest(
    context, staff_client, staff, claim, buyer, seller
):
    create_claim(context, staff, seller)
    managed_claim, expected_claim, _newest = [
        create_claim(context, buyer, seller) for _ in range(3)
    ]
    record_audit_entry(context, staff.id, "managed_shop.accept_order", managed_claim.order_id)

    assert request_rejection(staff_client, claim).json["nextClaimId"] == expected_claim.id
