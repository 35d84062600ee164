import pytest

from sorella.accounts.models import VerificationStatus
from sorella.audit.entries import record_audit_entry
from sorella.core import limits
from sorella.listings.models import ListingState
from sorella.moderation.erasure import erase_member_content
from sorella.orders.models import OrderState
from tests.support.factories import create_listing, create_user
from tests.support.identity import post_concurrently
from tests.support.orders import create_order, order_listing
from tests.support.safety import (
    create_messages,
    create_report,
    create_thread,
    list_audit_actions,
    list_bodies,
)
from tests.support.selling import list_queued_subjects

REASON = "You asked for payment outside Sorella."


@pytest.fixture
def listing(context, seller):
    return create_listing(context, seller)


@pytest.fixture
def report(context, buyer, listing):
    return create_report(context, buyer, listing_id=listing.id, details="She wants a transfer")


@pytest.fixture
def conversation_report(context, buyer, seller):
    """The seller's report of the buyer."""
    thread = create_thread(context, buyer, seller)
    create_messages(context, thread, buyer, "Send it first")
    return create_report(context, seller, thread_id=thread.id)


def decide_report(client, report, decision, reason=REASON):
    body = {"decision": decision, "reason": reason}
    return client.post(f"/staff/reports/{report.id}/decide", body)


def list_queue_ids(client):
    return [item["id"] for item in client.get("/staff/reports").json["items"]]


def test_a_pending_member_can_report_a_listing(context, connect, listing, staff):
    member = create_user(context, verification=VerificationStatus.PENDING)

    response = connect(member).post("/reports", {"listingId": listing.id, "reason": "counterfeit"})

    assert list_queue_ids(connect(staff)) == [response.json["id"]]


def test_a_repeated_report_is_filed_once(connect, buyer, listing, staff):
    post_concurrently(connect(buyer), "/reports", [{"listingId": listing.id, "reason": "scam"}] * 3)

    assert len(list_queue_ids(connect(staff))) == 1


def test_the_reason_other_requires_details(connect, buyer, listing):
    body = {"listingId": listing.id, "reason": "other", "details": " "}

    assert "details" in connect(buyer).post("/reports", body).json["fields"]


def test_only_a_participant_reports_a_conversation(context, connect, conversation_report):
    body = {"threadId": conversation_report.thread_id, "reason": "scam"}

    assert connect(create_user(context)).post("/reports", body).status_code == 404


def test_a_blocked_member_can_still_report(connect, buyer, seller, conversation_report):
    subject = {"threadId": conversation_report.thread_id}
    connect(seller).post("/blocks", subject)

    assert connect(buyer).post("/reports", {**subject, "reason": "scam"}).status_code == 201


def test_reports_are_rate_limited(context, connect, buyer, listing):
    for index in range(limits.MAX_REPORTS_PER_HOUR):
        create_report(context, buyer, listing_id=listing.id, details=str(index))

    response = connect(buyer).post("/reports", {"listingId": listing.id, "reason": "scam"})

    assert response.status_code == 429


def test_the_queue_is_oldest_first_in_two_statements(context, connect, buyer, staff, statements):
    listings = [create_listing(context, create_user(context)) for _ in range(4)]
    expected_ids = [create_report(context, buyer, listing_id=item.id).id for item in listings]
    client = connect(staff)
    statements.clear()

    assert list_queue_ids(client) == expected_ids
    assert len(statements) == 2


def test_dismissing_closes_the_report_and_changes_nothing_else(connect, staff, report, listing):
    client = connect(staff)

    decide_report(client, report, "dismiss", reason=None)

    assert list_queue_ids(client) == []
    assert listing.state is ListingState.ACTIVE


@pytest.mark.parametrize("decision", ["dismiss", "take_down", "revoke"])
def test_a_decision_is_audited(context, connect, staff, report, decision):
    decide_report(connect(staff), report, decision)

    assert list_audit_actions(context, staff, report) == [f"report.{decision}"]


@pytest.mark.parametrize("decision", ["take_down", "revoke"])
def test_a_sanction_requires_a_reason(connect, staff, report, decision):
    assert "reason" in decide_report(connect(staff), report, decision, reason=None).json["fields"]


def test_one_of_two_concurrent_decisions_wins(connect, staff, report):
    bodies = [{"decision": "dismiss"}, {"decision": "revoke", "reason": REASON}]

    assert post_concurrently(connect(staff), f"/staff/reports/{report.id}/decide", bodies) == [
        200,
        409,
    ]


def test_takedown_closes_every_report_of_the_listing(context, connect, staff, report, listing):
    create_report(context, create_user(context), listing_id=listing.id)
    client = connect(staff)

    decide_report(client, report, "take_down")

    assert listing.state is ListingState.REMOVED
    assert list_queue_ids(client) == []


def test_a_report_about_a_buyer_cannot_take_the_listing_down(connect, staff, conversation_report):
    response = decide_report(connect(staff), conversation_report, "take_down")

    assert response.json["code"] == "decision_unavailable"


def test_revoking_rejects_the_member_and_mails_her(context, connect, staff, seller, report):
    decide_report(connect(staff), report, "revoke")

    assert (seller.verification, seller.reject_reason) == (VerificationStatus.REJECTED, REASON)
    assert list_queued_subjects(context, seller) == ["Your Sorella verification was withdrawn"]


def test_revoking_pauses_only_her_listings(context, connect, staff, buyer, report, listing):
    other_listing = create_listing(context, buyer)

    decide_report(connect(staff), report, "revoke")

    assert (listing.state, other_listing.state) == (ListingState.PAUSED, ListingState.ACTIVE)


def test_declining_after_revocation_keeps_a_sold_out_listing_paused(
    context, connect, staff, buyer, seller, report
):
    sold_listing = create_listing(context, seller)
    order = order_listing(context, buyer, sold_listing, OrderState.PAID)
    decide_report(connect(staff), report, "revoke")

    connect(seller).post(f"/orders/{order.id}/decline")

    assert (sold_listing.state, sold_listing.quantity) == (ListingState.PAUSED, 1)


def test_a_revoked_buyer_can_confirm_her_order(
    context, connect, staff, buyer, seller, conversation_report
):
    order = create_order(context, buyer, seller, OrderState.DELIVERED)
    decide_report(connect(staff), conversation_report, "revoke")

    assert buyer.verification is VerificationStatus.REJECTED
    assert connect(buyer).post(f"/orders/{order.id}/confirm").json["state"] == "completed"


def test_a_member_who_is_not_approved_cannot_be_revoked(connect, staff, seller, report):
    seller.verification = VerificationStatus.PENDING

    assert decide_report(connect(staff), report, "revoke").json["code"] == "decision_unavailable"


def test_review_counts_other_reports_about_the_member(context, connect, staff, buyer, report):
    other_listing = create_listing(context, report.reported_user)
    client = connect(staff)
    decide_report(client, create_report(context, buyer, listing_id=other_listing.id), "take_down")

    body = client.get(f"/staff/reports/{report.id}").json

    assert (body["otherReportCount"], body["upheldReportCount"]) == (1, 1)


@pytest.mark.parametrize("involvement", ["seller", "buyer", "manager", "reporter"])
def test_involved_staff_cannot_decide(context, connect, staff, buyer, seller, involvement):
    listing = create_listing(context, staff if involvement == "seller" else seller, quantity=2)
    reporter = staff if involvement == "reporter" else buyer
    report = create_report(context, reporter, listing_id=listing.id)
    if involvement == "buyer":
        order_listing(context, staff, listing, OrderState.PAID)
    if involvement == "manager":
        record_audit_entry(context, staff.id, "managed_shop.edit_listing", listing.id)

    assert decide_report(connect(staff), report, "dismiss").json["code"] == "conflict_of_interest"


def test_reported_staff_do_not_learn_who_reported_them(context, connect, staff, buyer):
    listing = create_listing(context, staff)
    report = create_report(context, buyer, listing_id=listing.id, details="I bought one")

    body = connect(staff).get(f"/staff/reports/{report.id}").json

    assert (body["reporterName"], body["details"], body["allowedActions"]) == (None, "", [])


def test_reading_a_reported_conversation_is_audited(context, connect, staff, conversation_report):
    response = connect(staff).get(f"/staff/reports/{conversation_report.id}/messages")

    assert list_bodies(response) == ["Send it first"]
    assert list_audit_actions(context, staff, conversation_report.thread) == ["thread.read"]


def test_a_decision_ends_access_to_the_conversation(connect, staff, conversation_report):
    client = connect(staff)

    decide_report(client, conversation_report, "dismiss")

    assert client.get(f"/staff/reports/{conversation_report.id}/messages").status_code == 404


def test_involved_staff_cannot_read_the_conversation(context, connect, staff, conversation_report):
    order_listing(context, staff, conversation_report.listing, OrderState.PAID)

    response = connect(staff).get(f"/staff/reports/{conversation_report.id}/messages")

    assert response.json["code"] == "conflict_of_interest"


@pytest.mark.parametrize("member", ["reporter", "reported_user"])
def test_erasure_removes_the_text_of_a_report(context, report, member):
    erase_member_content(context, getattr(report, member).id)
    context.session.refresh(report)

    assert report.details == ""


def test_a_report_shows_the_condition_and_size_of_its_listing(
    context, connect, staff, buyer, listing
):
    report = create_report(context, buyer, listing_id=listing.id)

    body = connect(staff).get(f"/staff/reports/{report.id}").json["listing"]

    assert (body["condition"], body["size"]) == (listing.condition, listing.size)
