import re

import pytest
from sqlalchemy import select

from sorella.mail.models import QueuedMail
from sorella.messaging.threads import open_order_thread
from sorella.orders.models import OrderAlertType, OrderState
from sorella.shops.models import ManagedStatus
from tests.support.claims import create_claim
from tests.support.factories import create_listing, create_user
from tests.support.identity import create_verification_request
from tests.support.orders import create_order
from tests.support.safety import create_messages, create_report, list_audit_actions
from tests.support.selling import create_managed_shop

REASON = "This item appears to be counterfeit."


@pytest.fixture
def listing(context, seller):
    return create_listing(context, seller)


def take_down_listing(client, listing_id):
    return client.post(f"/staff/listings/{listing_id}/take-down", {"reason": REASON})


def test_every_staff_route_is_404_for_a_member(app, context, connect, buyer, listing):
    report = create_report(context, buyer, listing_id=listing.id)
    client = connect(buyer)

    statuses = {
        client.send_request(method, re.sub("<.+?>", report.id, rule.rule), {}).status_code
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/staff/")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert statuses == {404}


def test_queue_counts_cover_every_queue(context, connect, staff, buyer, seller, listing):
    create_verification_request(context)
    create_claim(context, buyer, seller)
    create_managed_shop(context, create_user(context), ManagedStatus.REQUESTED)
    create_report(context, buyer, listing_id=listing.id)
    order = create_order(context, buyer, seller, OrderState.ACCEPTED)
    order.set_alert(OrderAlertType.NOT_COLLECTED, context.get_time())

    assert connect(staff).get("/staff/queues").json == {
        "verifications": 1,
        "claims": 1,
        "managedShops": 1,
        "reports": 1,
        "orderAlerts": 1,
    }


def test_staff_search_finds_a_listing_that_a_block_hides(connect, staff, listing):
    client = connect(staff)
    client.post("/blocks", {"listingId": listing.id})

    items = client.get("/staff/listings?q=sundress").json["items"]

    assert [item["id"] for item in items] == [listing.id]


def test_takedown_hides_the_listing_from_members(connect, staff, buyer, listing):
    take_down_listing(connect(staff), listing.id)

    assert connect(buyer).get(f"/listings/{listing.id}").status_code == 404
    assert connect(buyer).get("/listings?q=sundress").json["items"] == []


def test_the_seller_sees_and_is_mailed_the_reason(context, connect, staff, seller, listing):
    take_down_listing(connect(staff), listing.id)

    assert connect(seller).get(f"/listings/{listing.id}").json["takedownReason"] == REASON
    assert REASON in context.session.scalar(select(QueuedMail.body).filter_by(user_id=seller.id))


def test_a_repeated_takedown_is_refused_and_audited_once(context, connect, staff, listing):
    client = connect(staff)
    take_down_listing(client, listing.id)

    assert take_down_listing(client, listing.id).json["code"] == "listing_removed"
    assert list_audit_actions(context, staff, listing) == ["listing.take_down"]


def test_a_paid_order_carries_on_after_takedown(context, connect, staff, buyer, seller):
    order = create_order(context, buyer, seller, OrderState.PAID)
    take_down_listing(connect(staff), order.listing_id)

    assert connect(seller).post(f"/orders/{order.id}/accept").json["state"] == "accepted"


def test_an_unpaid_order_cannot_be_paid_after_takedown(context, connect, staff, buyer, seller):
    order = create_order(context, buyer, seller, OrderState.PENDING_PAYMENT)
    take_down_listing(connect(staff), order.listing_id)

    assert connect(buyer).post(f"/orders/{order.id}/pay").json["code"] == "listing_unavailable"


def test_staff_cannot_take_down_a_listing_that_they_bought(context, connect, staff, seller):
    order = create_order(context, staff, seller)

    assert (
        take_down_listing(connect(staff), order.listing_id).json["code"] == "conflict_of_interest"
    )


def test_claim_messages_are_the_audited_thread_of_its_order(context, connect, staff, buyer, seller):
    claim = create_claim(context, buyer, seller)
    thread = open_order_thread(context, buyer, claim.order_id)
    create_messages(context, thread, buyer, "It arrived torn")
    create_messages(context, thread, seller, "It was fine when it left")

    body = connect(staff).get(f"/staff/claims/{claim.id}/messages").json

    assert [(item["side"], item["body"]) for item in body["items"]] == [
        ("seller", "It was fine when it left"),
        ("buyer", "It arrived torn"),
    ]
    assert list_audit_actions(context, staff, thread) == ["thread.read"]


def test_a_claim_without_a_thread_has_no_messages(context, connect, staff, buyer, seller):
    claim = create_claim(context, buyer, seller)

    assert connect(staff).get(f"/staff/claims/{claim.id}/messages").json["messageCount"] == 0


def test_involved_staff_cannot_read_claim_messages(context, connect, staff, seller):
    claim = create_claim(context, staff, seller)

    assert connect(staff).get(f"/staff/claims/{claim.id}/messages").status_code == 409
