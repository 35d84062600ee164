from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest
from sqlalchemy import select

from dev.fakes.gateway import GatewayOutcome
from sorella.accounts.models import VerificationStatus
from sorella.listings.models import SavedListing
from sorella.media.models import Photo
from sorella.messaging.messages import send_message
from sorella.messaging.threads import open_listing_thread
from sorella.orders.models import OPEN_STATES, OrderState
from tests.support.claims import CLAIM_TEXT, create_claim, file_claim, request_refund
from tests.support.factories import (
    commit_row,
    create_address,
    create_listing,
    create_photo_url,
    create_shop,
    create_user,
)
from tests.support.identity import create_verification_request
from tests.support.orders import add_payout_account, create_order, get_delivery_address
from tests.support.storage import dump_tables, list_stored_photo_ids

PERSONAL_VALUES = {
    "first_name": "Zuleika",
    "surname": "Quennell",
    "phone": "+13035550187",
    "email": "zq.private@example.com",
    "birth_date": repr(date(1987, 6, 23)),
    "street": "41 Marigold Terrace",
    "city": "Telluride",
    "postcode": "81435-2207",
    "address_phone": "+13035550188",
    "shop_name": "Marigold Attic",
    "payout_reference": "account_private_4471",
    "message": "Leave it behind the blue gate",
    "claim": CLAIM_TEXT,
    "reply": "It left my house without a mark on it.",
    "report": "She keeps asking where I live",
    "reject_reason": "The passport has expired",
}


def find_personal_values(context):
    """Return the names of the values that any table holds, in any letter case."""
    stored_text = " ".join(dump_tables(context).values()).lower()
    return {name for name, value in PERSONAL_VALUES.items() if value.lower() in stored_text}


def create_history(context, connect, member, counterpart, staff):
    """Make `member` use every feature that stores her data. Return her purchase and sale."""
    client = connect(member)
    purchase = create_order(context, member, counterpart, OrderState.DELIVERED)
    buyer_claim = file_claim(context, purchase)
    seller_claim = create_claim(context, counterpart, member)
    # The counterpart's own text is not erased, so it must differ from the member's.
    seller_claim.text = "The hem has come undone on one side."
    reply = {"text": PERSONAL_VALUES["reply"], "photoUrls": [create_photo_url(context, member)]}
    client.post(f"/claims/{seller_claim.id}/reply", reply)
    for claim in (buyer_claim, seller_claim):
        request_refund(connect(staff), claim)
    other_listing = create_listing(context, counterpart)
    thread = open_listing_thread(context, member, other_listing.id)
    send_message(context, member, thread.id, PERSONAL_VALUES["message"], None)
    report = {"threadId": thread.id, "reason": "harassment", "details": PERSONAL_VALUES["report"]}
    client.post("/reports", report)
    saved_at = context.get_time()
    commit_row(
        context, SavedListing(user_id=member.id, listing_id=other_listing.id, created_at=saved_at)
    )
    client.post("/badges/visits", {"tab": "orders"})
    create_listing(context, member)
    create_photo_url(context, member)
    connect().post("/auth/request-code", {"phone": member.auth_subject})
    return [purchase, seller_claim.order]


@pytest.fixture
def member(context):
    values = PERSONAL_VALUES
    member = create_user(
        context,
        auth_subject=values["phone"],
        email=values["email"],
        display_name=f"{values['first_name']} {values['surname']}",
        birth_date=date(1987, 6, 23),
        reject_reason=values["reject_reason"],
    )
    create_address(
        context,
        member,
        line1=values["street"],
        city=values["city"],
        postcode=values["postcode"],
        phone=values["address_phone"],
    )
    create_shop(
        context, member, name=values["shop_name"], payout_account_ref=values["payout_reference"]
    )
    return member


@pytest.fixture
def past_orders(context, connect, member, seller, staff):
    return create_history(context, connect, member, seller, staff)


def list_blockers(client):
    items = client.get("/me/deletion-blockers").json["items"]
    return [(item["type"], item["orderId"]) for item in items]


def test_no_table_holds_her_personal_data(context, connect, member, past_orders):
    assert find_personal_values(context) == set(PERSONAL_VALUES)

    assert connect(member).delete("/me").status_code == 204

    assert find_personal_values(context) == set()


def test_only_shared_records_refer_to_her_id(context, connect, member, past_orders):
    connect(member).delete("/me")

    referring_tables = {name for name, text in dump_tables(context).items() if member.id in text}

    assert referring_tables <= {
        "audit_entries",
        "claims",
        "messages",
        "orders",
        "payment_attempts",
        "photos",
        "reports",
        "shops",
        "threads",
        "users",
    }


def test_media_directory_keeps_only_her_photos_of_sold_items(context, connect, member, past_orders):
    uploaded_ids = set(context.session.scalars(select(Photo.id).filter_by(uploader_id=member.id)))
    _purchase, sale = past_orders

    connect(member).delete("/me")

    assert len(uploaded_ids) == 6
    assert list_stored_photo_ids(context) & uploaded_ids == set(sale.photo_ids)


def test_her_orders_still_open_for_the_other_member(connect, member, seller, past_orders):
    connect(member).delete("/me")

    for order in past_orders:
        response = connect(seller).get(f"/orders/{order.id}")
        assert response.status_code == 200
        assert "Former member" in response.text


def test_pending_request_leaves_the_queue_with_its_photos(context, connect, staff):
    applicant = create_user(context, verification=VerificationStatus.NONE)
    create_verification_request(context, applicant)

    connect(applicant).delete("/me")

    assert connect(staff).get("/staff/verification-requests").json["items"] == []
    assert list_stored_photo_ids(context) == set()


def test_her_listings_are_removed(context, connect, buyer, seller):
    listing = create_listing(context, seller)

    connect(seller).delete("/me")

    assert connect(buyer).get(f"/listings/{listing.id}").status_code == 404


def test_every_token_is_revoked(connect, buyer):
    second_client = connect(buyer)

    connect(buyer).delete("/me")

    assert second_client.get("/me").status_code == 401


@pytest.mark.parametrize("state", OPEN_STATES)
def test_open_order_blocks_both_members(context, connect, buyer, seller, state):
    create_order(context, buyer, seller, state)

    for user in (buyer, seller):
        assert connect(user).delete("/me").json["code"] == "deletion_blocked"
        assert user.deleted_at is None


def test_blockers_do_not_reveal_an_unpaid_order_to_the_seller(context, connect, buyer, seller):
    order = create_order(context, buyer, seller, OrderState.PENDING_PAYMENT)

    assert list_blockers(connect(buyer)) == [("open_order", order.id)]
    assert list_blockers(connect(seller)) == [("checkout_in_progress", None)]


def test_payout_blocks_the_seller_until_it_is_sent(context, connect, buyer, seller, advance_clock):
    order = create_order(context, buyer, seller, OrderState.COMPLETED)
    add_payout_account(context, order.shop)
    assert list_blockers(connect(seller)) == [("payout_pending", order.id)]

    advance_clock(days=1)

    assert connect(seller).delete("/me").status_code == 204


def test_failed_refund_blocks_the_buyer(context, connect, services, buyer, seller):
    services.payment_gateway.set_outcome("refund", GatewayOutcome.DECLINE)

    order = create_order(context, buyer, seller, OrderState.CANCELLED)

    assert list_blockers(connect(buyer)) == [("refund_pending", order.id)]


def test_deletion_and_a_concurrent_order_exclude_each_other(context, connect, buyer, seller):
    body = {
        "listingId": create_listing(context, seller).id,
        "quantity": 1,
        "deliveryAddressId": get_delivery_address(context, buyer).id,
    }
    buyer_client, seller_client = connect(buyer), connect(seller)

    with ThreadPoolExecutor(2) as executor:
        order = executor.submit(buyer_client.send_concurrent_request, "POST", "/orders", body)
        deletion = executor.submit(seller_client.send_concurrent_request, "DELETE", "/me")

    assert (order.result().status_code, deletion.result().status_code) in [(201, 409), (409, 204)]
